import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Button, ChoiceSheet, Select, Text, type Option } from '../ui';
import type { Action } from '../ui/Section';
import type { FieldProps } from './useSchemaForm';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  options: Option<string | null>[];
  /** Said in the picker when it has no options. */
  whenEmpty?: string;
  /** A button in the picker that adds an option. */
  add?: Action;
}

export function ChoiceField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  options,
  whenEmpty,
  add,
}: Props<Values>): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const [picking, setPicking] = useState(false);
  const chosen = options.find((option) => option.value === value);

  function startAdding(): void {
    setPicking(false);
    add?.onPress();
  }

  return (
    <>
      <Select
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        text={chosen?.label}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <ChoiceSheet
          title={label}
          options={options}
          value={chosen?.value}
          onChoose={onChange}
          onClose={() => setPicking(false)}
          footer={
            <>
              {options.length === 0 && <Text color="soft">{whenEmpty}</Text>}
              {add && <Button icon="add" label={add.label} onPress={startAdding} />}
            </>
          }
        />
      )}
    </>
  );
}
