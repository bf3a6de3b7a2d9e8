import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { signInSchema } from '../../../domain/accounts';
import { SubmitButton, useSchemaForm } from '../../components/form';
import { Button, Card } from '../../components/ui';
import { useSignIn } from '../../hooks/account/useAccountActions';
import { EmailField, PasswordField } from './AccountFields';

export function SignInForm(): ReactElement {
  const navigation = useNavigation();
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: useSignIn().mutateAsync,
  });
  const typedSoFar = (): { email: string } => ({ email: form.getValues('email') });

  return (
    <>
      <Card>
        <EmailField form={form} name="email" label="E-mail" next="password" />
        <PasswordField form={form} name="password" label="Password" />
      </Card>
      <SubmitButton form={form} label="Sign in" />
      <Button
        label="Create an account"
        onPress={() => navigation.navigate('SignUp', typedSoFar())}
      />
      <Button
        variant="plain"
        label="Forgot your password?"
        onPress={() => navigation.navigate('RequestReset', typedSoFar())}
      />
    </>
  );
}
