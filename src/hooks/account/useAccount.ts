import { useShallow } from 'zustand/react/shallow';
import type { User } from '../../../domain/accounts';
import type { AccountStatus } from '../../services/account/account';
import { useUserState } from '../core/dataContext';
import { useWorkspace } from '../core/useWorkspace';

export function useAccount(): { status: AccountStatus; user: User | null } {
  return useUserState(
    useShallow(({ status, workspace }) => ({ status, user: workspace?.user ?? null })),
  );
}

/** For screens that only a signed-in user reaches. */
export function useUser(): User {
  return useWorkspace().user;
}
