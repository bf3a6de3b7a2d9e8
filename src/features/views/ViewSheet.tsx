import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SavedView } from '../../../domain/records/personal';
import {
  Button,
  CheckRow,
  Confirmation,
  FailureNotice,
  IconButton,
  Sheet,
} from '../../components/ui';
import { useRemoveRecord } from '../../hooks/records/useEdits';
import { useSetPreferences } from '../../hooks/settings/usePreferences';
import { useCurrentView, useSavedViews } from '../../hooks/views/useViews';
import type { ChannelInfo } from '../../telemetry/channels';
import { space } from '../../theme/tokens';
import { STANDARD_VIEW_NAME } from './standardView';

interface Props {
  channels: ChannelInfo[];
  onClose: () => void;
}

/** The user's views, to apply, edit or delete. */
export function ViewSheet({ channels, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const views = useSavedViews();
  const current = useCurrentView();
  const setPreferences = useSetPreferences();
  const removeRecord = useRemoveRecord();
  const [doomed, setDoomed] = useState<SavedView | null>(null);

  function apply(lastViewId: string | null): void {
    setPreferences.mutate({ lastViewId }, { onSuccess: onClose });
  }

  function edit(view?: SavedView): void {
    onClose();
    navigation.navigate('ViewEditor', { viewId: view?.id, channels });
  }

  return (
    <>
      <Sheet title="Views" onClose={onClose}>
        <View style={styles.list}>
          <CheckRow
            role="radio"
            title={STANDARD_VIEW_NAME}
            checked={!current}
            onPress={() => apply(null)}
          />
          {views.map((view) => (
            <View key={view.id} style={styles.row}>
              <View style={styles.choice}>
                <CheckRow
                  role="radio"
                  title={view.name}
                  checked={view.id === current?.id}
                  onPress={() => apply(view.id)}
                />
              </View>
              <IconButton
                icon="create-outline"
                color="accent"
                label={`Edit ${view.name}`}
                onPress={() => edit(view)}
              />
              <IconButton
                icon="trash-outline"
                color="soft"
                label={`Delete ${view.name}`}
                onPress={() => setDoomed(view)}
              />
            </View>
          ))}
        </View>
        <FailureNotice error={setPreferences.error} />
        <Button icon="add" label="New view" onPress={() => edit()} />
      </Sheet>
      {doomed && (
        <Confirmation
          title={`Delete ${doomed.name}?`}
          message="The view goes from all your devices. No laps are deleted."
          confirmLabel="Delete view"
          onConfirm={() => removeRecord.mutateAsync({ kind: 'savedView', id: doomed.id })}
          onClose={() => setDoomed(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginLeft: -space.gutter, marginRight: -space.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  choice: { flex: 1 },
});
