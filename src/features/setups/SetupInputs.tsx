import type { ReactElement } from 'react';
import { NumberField, TextField, type SchemaForm } from '../../components/form';
import { GearingField } from './GearingField';
import { PressureField } from './PressureField';
import { fieldsIn, type SetupField, type SetupGroup, type SetupSheet } from './setupFields';
import { TyreSetField } from './TyreSetField';

interface FormProps {
  form: SchemaForm<SetupSheet>;
}

export function SetupInputs({ form, group }: FormProps & { group: SetupGroup }): ReactElement[] {
  return fieldsIn(group).map((field) => <SetupInput key={field.name} form={form} field={field} />);
}

function SetupInput({ form, field }: FormProps & { field: SetupField }): ReactElement {
  const { name, label } = field;
  switch (field.control) {
    case 'pressure':
      return <PressureField form={form} name={name} label={label} />;
    case 'gearing':
      return <GearingField form={form} label={label} />;
    case 'tyreSet':
      return <TyreSetField form={form} label={label} />;
    case 'number':
      return (
        <NumberField
          form={form}
          name={name}
          label={label}
          unit={field.unit}
          keypad={field.keypad}
        />
      );
    case 'text':
      return <TextField form={form} name={name} label={label} autoCorrect={false} />;
    case 'notes':
      return <TextField form={form} name={name} label={label} multiline />;
  }
}
