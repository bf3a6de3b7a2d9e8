import type { ReactElement } from 'react';
import { passwordChangeSchema } from '../../../domain/accounts';
import { useSchemaForm } from '../../components/form';
import { Card, Text } from '../../components/ui';
import { useChangePassword } from '../../hooks/account/useAccountActions';
import { FormScreen } from '../shell/FormScreen';
import { PasswordField } from './AccountFields';

export function PasswordChangeForm({ onDone }: { onDone: () => void }): ReactElement {
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: useChangePassword().mutateAsync,
    onDone,
  });
  return (
    <FormScreen title="Change password" form={form} submitLabel="Save password">
      <Text color="soft">You stay signed in here. Your other devices will be signed out.</Text>
      <Card>
        <PasswordField
          form={form}
          name="currentPassword"
          label="Current password"
          next="newPassword"
          autoFocus
        />
        <PasswordField form={form} name="newPassword" label="New password" isNew />
      </Card>
    </FormScreen>
  );
}
