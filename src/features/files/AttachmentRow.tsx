import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PendingPill, ProgressBar, Row } from '../../components/ui';
import { useUploadProgress } from '../../hooks/records/useUploadProgress';
import type { Attachment } from '../../services/garage/attachments';
import { space } from '../../theme/tokens';
import { AttachmentSheet } from './AttachmentSheet';
import { fileIcon, fileSummary } from './fileWording';

export function AttachmentRow({ asset, pending }: Attachment): ReactElement {
  const fractionSent = useUploadProgress(asset.id) ?? 0;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon={fileIcon(asset)}
        title={asset.name}
        subtitle={fileSummary(asset)}
        trailing={pending && <PendingPill />}
        onPress={() => setIsOpen(true)}
      />
      {pending && fractionSent > 0 && (
        <View style={styles.progress}>
          <ProgressBar label={`Uploading ${asset.name}`} fraction={fractionSent} />
        </View>
      )}
      {isOpen && <AttachmentSheet asset={asset} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
