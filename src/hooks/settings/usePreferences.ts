import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { NIL as NO_USER_ID } from 'uuid';
import { preferencesSchema, type Preferences } from '../../../domain/records/personal';
import type { Action } from '../core/action';
import { useUserState } from '../core/dataContext';
import { useWorkspace } from '../core/useWorkspace';

type Settings = Omit<Preferences, 'id'>;

const DEFAULTS: Settings = preferencesSchema.parse({ id: NO_USER_ID });

const neverChanges = () => (): void => undefined;

/** The defaults while nobody is signed in. Never loading, since the theme hangs on it. */
export function usePreferences(): Settings {
  const workspace = useUserState((state) => state.workspace);
  return useSyncExternalStore(
    workspace?.personal.state.subscribe ?? neverChanges,
    () => workspace?.personal.records().get('preferences', workspace.user.id) ?? DEFAULTS,
  );
}

export function useSetPreferences(): Action<Partial<Settings>> {
  const { personal, user } = useWorkspace();
  return useMutation({
    // One after the other, so that each change starts from the one before.
    scope: { id: 'preferences' },
    mutationFn(change) {
      const current = personal.records().get('preferences', user.id);
      const record = { ...current, ...change, id: user.id };
      return personal.save([{ kind: 'preferences', record }]);
    },
  });
}
