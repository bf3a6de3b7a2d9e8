import type { ReactElement } from 'react';
import { Button, FailureNotice } from '../ui';
import type { Submission } from './useSchemaForm';

/** A form's one filled button, under the reason that its last try failed. */
export function SubmitButton({ form, label }: { form: Submission; label: string }): ReactElement {
  return (
    <>
      <FailureNotice error={form.failure} onRetry={form.submit} />
      <Button variant="filled" label={label} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
