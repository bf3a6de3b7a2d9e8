import { useState, type ReactElement } from 'react';
import type { FileAsset } from '../../../domain/records/fileAsset';
import { Button, Confirmation, FailureNotice, Sheet, Text } from '../../components/ui';
import { useShareAttachment } from '../../hooks/files/useAttachments';
import { useRemoveRecord } from '../../hooks/records/useEdits';
import { useMayWrite } from '../../hooks/teams/useTeam';
import { fileSummary } from './fileWording';

interface Props {
  asset: FileAsset;
  onClose: () => void;
}

export function AttachmentSheet({ asset, onClose }: Props): ReactElement {
  const mayWrite = useMayWrite('fileAsset');
  const sharing = useShareAttachment();
  const removing = useRemoveRecord();
  const [confirming, setConfirming] = useState(false);
  const share = (): void => sharing.mutate(asset);

  if (confirming) {
    return (
      <Confirmation
        title={`Delete ${asset.name}?`}
        message="The file is deleted for the whole team."
        confirmLabel="Delete file"
        onConfirm={() => removing.mutateAsync({ kind: 'fileAsset', id: asset.id })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={asset.name} onClose={onClose}>
      <Text color="soft">{fileSummary(asset)}</Text>
      <FailureNotice error={sharing.error} onRetry={share} />
      <Button
        variant="filled"
        icon="share-outline"
        label="Open or share"
        busy={sharing.isPending}
        onPress={share}
      />
      {mayWrite && <Button variant="danger" label="Delete" onPress={() => setConfirming(true)} />}
    </Sheet>
  );
}
