import type { FieldPath, FieldValues } from 'react-hook-form';
import type { InputProps } from '../ui';
import type { SchemaForm } from './useSchemaForm';

/** Makes the keyboard's return key move on to the `next` field or, without one, send the form. */
export function returnKey<Values extends FieldValues>(
  form: SchemaForm<Values>,
  next?: FieldPath<Values>,
): InputProps {
  if (next) {
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(next),
    };
  }
  return { enterKeyHint: 'done', onSubmitEditing: form.isSubmitting ? undefined : form.submit };
}
