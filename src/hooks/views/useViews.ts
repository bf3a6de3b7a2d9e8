import { useMutation } from '@tanstack/react-query';
import type { SavedView } from '../../../domain/records/personal';
import { inNameOrder } from '../../lib/order';
import type { Records } from '../../services/records/records';
import type { Action } from '../core/action';
import { useSaveRecords } from '../records/useEdits';
import { usePersonalRecords } from '../records/useRecords';
import { usePreferences, useSetPreferences } from '../settings/usePreferences';

function viewsByName(records: Records): SavedView[] {
  return inNameOrder(records.list('savedView'));
}

export function useSavedViews(): SavedView[] {
  return usePersonalRecords(viewsByName).data ?? [];
}

/** The view that the user had last. Null stands for the standard one. */
export function useCurrentView(): SavedView | null {
  const { lastViewId } = usePreferences();
  return useSavedViews().find(({ id }) => id === lastViewId) ?? null;
}

/** The saved view becomes the current one. */
export function useSaveView(): Action<SavedView> {
  const saveRecords = useSaveRecords();
  const setPreferences = useSetPreferences();
  return useMutation({
    async mutationFn(view) {
      await saveRecords.mutateAsync([{ kind: 'savedView', record: view }]);
      await setPreferences.mutateAsync({ lastViewId: view.id });
    },
  });
}
