import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_FILE_BYTES } from '../../../domain/files';
import { Button, FailureNotice, Notice } from '../../components/ui';
import { usePickAttachments, type FileSource } from '../../hooks/garage/useAttachments';
import type { OutsideFile } from '../../services/services';
import { space } from '../../theme/tokens';
import { tooLargeMessage } from './fileWording';

const SOURCES: { source: FileSource; label: string; spokenLabel: string }[] = [
  { source: 'documents', label: 'Document', spokenLabel: 'Add a document' },
  { source: 'photos', label: 'Photo', spokenLabel: 'Add a photo' },
];

const isTooLarge = ({ size }: OutsideFile): boolean => size > MAX_FILE_BYTES;

interface Props {
  /** Gets the picked files that are within the limit. The others are refused here, unread. */
  onPick: (files: OutsideFile[]) => void;
  busy?: boolean;
}

export function AddFileButtons({ onPick, busy = false }: Props): ReactElement {
  const picking = usePickAttachments();
  const refused = picking.data?.filter(isTooLarge) ?? [];
  const working = busy || picking.isPending;

  function pick(source: FileSource): void {
    picking.mutate(source, {
      onSuccess: (files) => onPick(files.filter((file) => !isTooLarge(file))),
    });
  }

  return (
    <>
      <View style={styles.buttons}>
        {SOURCES.map(({ source, ...labels }) => (
          <Button
            key={source}
            {...labels}
            icon="add"
            disabled={working}
            busy={working && picking.variables === source}
            onPress={() => pick(source)}
            style={styles.button}
          />
        ))}
      </View>
      {refused.length > 0 && <Notice tone="loss" message={tooLargeMessage(refused)} />}
      <FailureNotice error={picking.error} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
