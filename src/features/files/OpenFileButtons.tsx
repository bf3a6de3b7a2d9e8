import type { ReactElement } from 'react';
import type { FileAsset } from '../../../domain/records/fileAsset';
import { Button, FailureNotice } from '../../components/ui';
import { useShareAttachment, useViewAttachment } from '../../hooks/garage/useAttachments';

export function OpenFileButtons({ asset }: { asset: FileAsset }): ReactElement {
  const viewing = useViewAttachment();
  const sharing = useShareAttachment();
  return (
    <>
      <FailureNotice error={sharing.error ?? viewing?.error} />
      {viewing && (
        <Button
          variant="filled"
          icon="open-outline"
          label="Open"
          busy={viewing.isPending}
          onPress={() => viewing.mutate(asset)}
        />
      )}
      <Button
        variant={viewing ? 'quiet' : 'filled'}
        icon="share-outline"
        label={viewing ? 'Share' : 'Open or share'}
        busy={sharing.isPending}
        onPress={() => sharing.mutate(asset)}
      />
    </>
  );
}
