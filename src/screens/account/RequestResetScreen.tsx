import type { ReactElement } from 'react';
import { resetRequestSchema } from '../../../domain/accounts';
import { useSchemaForm } from '../../components/form';
import { Card, Text } from '../../components/ui';
import { EmailField } from '../../features/account/AccountFields';
import { FormScreen } from '../../features/shell/FormScreen';
import { useRequestReset } from '../../hooks/account/useAccountActions';
import type { ScreenProps } from '../../navigation/routes';

export function RequestResetScreen({
  route,
  navigation,
}: ScreenProps<'RequestReset'>): ReactElement {
  const requesting = useRequestReset();
  const form = useSchemaForm({
    schema: resetRequestSchema,
    defaultValues: { email: route.params.email },
    async onSubmit({ email }) {
      await requesting.mutateAsync({ email });
      navigation.navigate('ConfirmReset', { email });
    },
  });
  return (
    <FormScreen title="Reset your password" form={form} submitLabel="Send code">
      <Text color="soft">We’ll e-mail you a code that lets you choose a new password.</Text>
      <Card>
        <EmailField form={form} name="email" label="E-mail" autoFocus />
      </Card>
    </FormScreen>
  );
}
