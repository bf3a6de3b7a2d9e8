import type { ReactElement } from 'react';
import { signInSchema } from '../../../domain/accounts';
import { SubmitButton, TextField, useSchemaForm } from '../../components/form';
import { Card, Text } from '../../components/ui';
import { NavyScreen } from '../../features/shell/NavyScreen';
import { useSignIn } from '../../hooks/account/useAccountActions';

export function SignInScreen(): ReactElement {
  const signIn = useSignIn();
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: signIn.mutateAsync,
  });
  return (
    <NavyScreen
      header={
        <Text variant="display" color="onHeader">
          Kerbline
        </Text>
      }
    >
      <Card>
        <TextField form={form} name="email" label="E-mail" />
        <TextField form={form} name="password" label="Password" secureTextEntry />
      </Card>
      <SubmitButton form={form} label="Sign in" />
    </NavyScreen>
  );
}
