import type { ReactElement } from 'react';
import { resetConfirmationSchema } from '../../../domain/accounts';
import { useSchemaForm } from '../../components/form';
import { Card, Text } from '../../components/ui';
import { CodeField, PasswordField } from '../../features/account/AccountFields';
import { ResendCode } from '../../features/account/ResendCode';
import { FormScreen } from '../../features/shell/FormScreen';
import { useConfirmReset } from '../../hooks/account/useAccountActions';
import type { ScreenProps } from '../../navigation/routes';

const schema = resetConfirmationSchema.omit({ email: true });

export function ConfirmResetScreen({ route }: ScreenProps<'ConfirmReset'>): ReactElement {
  const { email } = route.params;
  const confirming = useConfirmReset();
  const form = useSchemaForm({
    schema,
    defaultValues: { code: '', newPassword: '' },
    onSubmit: (fields) => confirming.mutateAsync({ ...fields, email }),
  });
  return (
    <FormScreen
      title="Check your e-mail"
      form={form}
      submitLabel="Save and sign in"
      below={<ResendCode email={email} />}
    >
      <Text color="soft">
        If {email} has an account, a code is on its way there. Look in your spam folder too.
      </Text>
      <Card>
        <CodeField
          form={form}
          name="code"
          label="Code"
          next="newPassword"
          autoComplete="one-time-code"
          autoFocus
        />
        <PasswordField form={form} name="newPassword" label="New password" isNew />
      </Card>
    </FormScreen>
  );
}
