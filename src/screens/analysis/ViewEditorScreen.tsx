import type { ReactElement } from 'react';
import { DiscardGuard } from '../../features/shell/DiscardGuard';
import { Screen } from '../../features/shell/Screen';
import { useViewForm } from '../../features/views/useViewForm';
import { ViewEditor } from '../../features/views/ViewEditor';
import { useSavedViews } from '../../hooks/views/useViews';
import type { ScreenProps } from '../../navigation/routes';

export function ViewEditorScreen({ route }: ScreenProps<'ViewEditor'>): ReactElement {
  const { viewId, channels } = route.params;
  const view = useSavedViews().find(({ id }) => id === viewId);
  const form = useViewForm(view);
  return (
    <Screen title={view ? 'Edit view' : 'New view'}>
      <ViewEditor form={form} available={channels} />
      <DiscardGuard when={form.hasUnsavedChanges} />
    </Screen>
  );
}
