import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Labelled, NumberInput, type Keypad } from '../ui';
import type { FieldProps } from './useSchemaForm';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  keypad: Keypad;
  unit?: string;
}

export function NumberField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  ...input
}: Props<Values>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <NumberInput
        {...input}
        label={label}
        inputRef={ref}
        value={value ?? null}
        onChange={onChange}
        invalid={fieldState.invalid}
      />
    </Labelled>
  );
}
