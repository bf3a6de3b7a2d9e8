import { useState, type ReactElement } from 'react';
import type { FileAsset } from '../../../domain/records/fileAsset';
import { Button, Confirmation, Sheet, Text } from '../../components/ui';
import { useRemoveRecord } from '../../hooks/records/useEdits';
import { useMayWrite } from '../../hooks/teams/useTeam';
import { fileSummary, isPhoto } from './fileWording';
import { OpenFileButtons } from './OpenFileButtons';
import { Photo } from './Photo';

interface Props {
  asset: FileAsset;
  onClose: () => void;
}

export function AttachmentSheet({ asset, onClose }: Props): ReactElement {
  const mayWrite = useMayWrite('fileAsset');
  const removing = useRemoveRecord();
  const [confirming, setConfirming] = useState(false);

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
      {isPhoto(asset) && <Photo asset={asset} />}
      <Text color="soft">{fileSummary(asset)}</Text>
      <OpenFileButtons asset={asset} />
      {mayWrite && (
        <Button
          variant="danger"
          icon="trash-outline"
          label="Delete"
          onPress={() => setConfirming(true)}
        />
      )}
    </Sheet>
  );
}
