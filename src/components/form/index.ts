export { ChoiceField } from './ChoiceField';
export { NumberField } from './NumberField';
export { returnKey } from './returnKey';
export { SubmitButton } from './SubmitButton';
export { SwitchField } from './SwitchField';
export { TextField } from './TextField';
export { useSchemaForm, type FieldProps, type SchemaForm } from './useSchemaForm';
