import { z } from 'zod';
import { requiredText, text } from './fields';

const emailSchema = text(254).toLowerCase().pipe(z.email('Enter a valid e-mail address'));

const MAX_PASSWORD_LENGTH = 200;
const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);
const knownPasswordSchema = passwordSchema.min(1, 'Enter your password');
const newPasswordSchema = passwordSchema.min(8, 'Use at least 8 characters');

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: requiredText(60, 'Enter your name'),
});
export type SignUp = z.infer<typeof signUpSchema>;

export const signInSchema = z.object({ email: emailSchema, password: knownPasswordSchema });
export type SignIn = z.infer<typeof signInSchema>;

export const refreshSchema = z.object({
  refreshToken: requiredText(500, 'Send the refresh token'),
});

export const passwordChangeSchema = z.object({
  currentPassword: knownPasswordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const resetRequestSchema = z.object({ email: emailSchema });
export type ResetRequest = z.infer<typeof resetRequestSchema>;

export const resetConfirmationSchema = z.object({
  email: emailSchema,
  code: requiredText(20, 'Enter the code from the e-mail').toUpperCase(),
  newPassword: newPasswordSchema,
});
export type ResetConfirmation = z.infer<typeof resetConfirmationSchema>;

export interface User {
  id: string;
  email: string;
  displayName: string;
}

/** The answer to sign-up, sign-in, refresh and a confirmed reset. */
export interface Credentials {
  token: string;
  refreshToken: string;
  user: User;
}
