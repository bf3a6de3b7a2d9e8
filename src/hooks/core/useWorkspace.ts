import type { Workspace } from '../../services/account/workspace';
import { useUserState } from './dataContext';

/** For hooks that only signed-in screens use. */
export function useWorkspace(): Workspace {
  const workspace = useUserState((state) => state.lastWorkspace);
  if (!workspace) throw new Error('This hook needs a signed-in user.');
  return workspace;
}
