import type { ReactElement, ReactNode } from 'react';
import { SubmitButton } from '../../components/form';
import type { Submission } from '../../components/form/useSchemaForm';
import { ScrollBody } from '../../components/ui';
import { DiscardGuard } from './DiscardGuard';
import { Screen } from './Screen';

interface Props {
  title: string;
  subtitle?: string;
  form: Submission;
  submitLabel: string;
  /** Lesser actions, under the submit button. */
  below?: ReactNode;
  /** A card for each group of fields. */
  children: ReactNode;
}

export function FormScreen({
  title,
  subtitle,
  form,
  submitLabel,
  below,
  children,
}: Props): ReactElement {
  return (
    <Screen title={title} subtitle={subtitle}>
      <ScrollBody>
        {children}
        <SubmitButton form={form} label={submitLabel} />
        {below}
      </ScrollBody>
      <DiscardGuard when={form.hasUnsavedChanges} />
    </Screen>
  );
}
