import type {
  Credentials,
  PasswordChange,
  ResetConfirmation,
  ResetRequest,
  SignIn,
  SignUp,
} from '../../../domain/accounts';
import type { ApiClient } from './client';
import type { Transport } from './transport';

export function signUp(transport: Transport, body: SignUp): Promise<Credentials> {
  return transport.call({ method: 'POST', path: '/auth/signup', body });
}

export function signIn(transport: Transport, body: SignIn): Promise<Credentials> {
  return transport.call({ method: 'POST', path: '/auth/login', body });
}

export function refresh(transport: Transport, refreshToken: string): Promise<Credentials> {
  return transport.call({ method: 'POST', path: '/auth/refresh', body: { refreshToken } });
}

export function signOut(transport: Transport, refreshToken: string): Promise<void> {
  return transport.call({ method: 'POST', path: '/auth/logout', body: { refreshToken } });
}

export function requestReset(transport: Transport, body: ResetRequest): Promise<void> {
  return transport.call({ method: 'POST', path: '/auth/reset', body });
}

export function confirmReset(transport: Transport, body: ResetConfirmation): Promise<Credentials> {
  return transport.call({ method: 'POST', path: '/auth/reset/confirm', body });
}

export function changePassword(api: ApiClient, body: PasswordChange): Promise<void> {
  return api.call({ method: 'POST', path: '/auth/password', body });
}

export function deleteAccount(api: ApiClient): Promise<void> {
  return api.call({ method: 'DELETE', path: '/account' });
}
