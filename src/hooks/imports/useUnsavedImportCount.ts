import { sum } from 'd3-array';
import { useCallback, useSyncExternalStore } from 'react';
import { isUnsaved } from '../../services/imports/importJob';
import { useWorkspace } from '../core/useWorkspace';

/** The runs, in all of the user's teams, that are no session yet, so sync doesn't count them. */
export function useUnsavedImportCount(): number {
  const { teams } = useWorkspace();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = teams.allData().map(({ imports }) => imports.state.subscribe(onChange));
      return () => stops.forEach((stop) => stop());
    },
    [teams],
  );
  return useSyncExternalStore(subscribe, () =>
    sum(teams.allData(), ({ imports }) => imports.state.getState().filter(isUnsaved).length),
  );
}
