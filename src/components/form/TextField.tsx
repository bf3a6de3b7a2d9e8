import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Input, Labelled, type InputProps } from '../ui';
import type { FieldProps } from './useSchemaForm';

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  ...input
}: FieldProps<Values> & InputProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        {...input}
        aria-label={label}
        inputRef={ref}
        value={value ?? ''}
        onChangeText={onChange}
        invalid={fieldState.invalid}
      />
    </Labelled>
  );
}
