import { useState, type ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { returnKey, TextField, type FieldProps } from '../../components/form';
import { IconButton } from '../../components/ui';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  /** The field that the return key moves to. The last field has none, and sends the form. */
  next?: FieldPath<Values>;
  autoFocus?: boolean;
}

export function EmailField<Values extends FieldValues>({
  next,
  ...field
}: Props<Values>): ReactElement {
  return (
    <TextField
      {...field}
      {...returnKey(field.form, next)}
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS saves and offers a password under the field that is marked as the user name.
      textContentType="username"
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  next,
  isNew,
  ...field
}: Props<Values> & { isNew?: boolean }): ReactElement {
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      hint={isNew ? 'At least 8 characters.' : undefined}
      {...field}
      {...returnKey(field.form, next)}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          color="soft"
          label={`${isShown ? 'Hide' : 'Show'} ${field.label.toLowerCase()}`}
          onPress={() => setIsShown(!isShown)}
        />
      }
    />
  );
}

export function CodeField<Values extends FieldValues>({
  next,
  ...field
}: Props<Values> & { autoComplete: 'one-time-code' | 'off' }): ReactElement {
  return (
    <TextField
      {...field}
      {...returnKey(field.form, next)}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
