import type { ReactElement } from 'react';
import { signUpSchema } from '../../../domain/accounts';
import { returnKey, TextField, useSchemaForm } from '../../components/form';
import { Card } from '../../components/ui';
import { EmailField, PasswordField } from '../../features/account/AccountFields';
import { FormScreen } from '../../features/shell/FormScreen';
import { useSignUp } from '../../hooks/account/useAccountActions';
import type { ScreenProps } from '../../navigation/routes';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactElement {
  const form = useSchemaForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: route.params.email, password: '' },
    onSubmit: useSignUp().mutateAsync,
  });
  return (
    <FormScreen title="Create an account" form={form} submitLabel="Sign up">
      <Card>
        <TextField
          {...returnKey(form, 'email')}
          form={form}
          name="displayName"
          label="Your name"
          hint="As your team will see it."
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="name"
          autoFocus
        />
        <EmailField form={form} name="email" label="E-mail" next="password" />
        <PasswordField form={form} name="password" label="Password" isNew />
      </Card>
    </FormScreen>
  );
}
