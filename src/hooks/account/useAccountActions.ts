import { useMutation } from '@tanstack/react-query';
import type {
  PasswordChange,
  ResetConfirmation,
  ResetRequest,
  SignIn,
  SignUp,
} from '../../../domain/accounts';
import { changePassword } from '../../services/api/accountCalls';
import type { Action } from '../core/action';
import { useData } from '../core/dataContext';
import { useWorkspace } from '../core/useWorkspace';

export function useSignUp(): Action<SignUp, unknown> {
  return useMutation({ mutationFn: useData().account.signUp });
}

export function useSignIn(): Action<SignIn, unknown> {
  return useMutation({ mutationFn: useData().account.signIn });
}

export function useRequestReset(): Action<ResetRequest> {
  return useMutation({ mutationFn: useData().account.requestReset });
}

/** Sets the new password and signs in. */
export function useConfirmReset(): Action<ResetConfirmation, unknown> {
  return useMutation({ mutationFn: useData().account.confirmReset });
}

export function useChangePassword(): Action<PasswordChange> {
  const { api } = useWorkspace();
  return useMutation({ mutationFn: (change) => changePassword(api, change) });
}

/** Unsent edits are lost, so warn first when `useSyncStatus` counts any. */
export function useSignOut(): Action {
  return useMutation({ mutationFn: useData().account.signOut });
}

export function useDeleteAccount(): Action {
  return useMutation({ mutationFn: useData().account.deleteAccount });
}
