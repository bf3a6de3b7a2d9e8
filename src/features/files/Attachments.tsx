import type { ReactElement } from 'react';
import { CappedRows, EmptyRow, FailureNotice, QueryView } from '../../components/ui';
import { useAttachFiles, useAttachments } from '../../hooks/garage/useAttachments';
import { useMayWrite } from '../../hooks/teams/useTeam';
import type { FileOwner } from '../../services/garage/attachments';
import { AddFileButtons } from './AddFileButtons';
import { AttachmentRow } from './AttachmentRow';

/** A record's files, and the buttons that add more. It goes in a Section or a ScrollBody. */
export function Attachments({ ownerType, ownerId }: FileOwner): ReactElement {
  const query = useAttachments(ownerId);
  const attaching = useAttachFiles({ ownerType, ownerId });
  const mayWrite = useMayWrite('fileAsset');
  const whenEmpty = mayWrite
    ? 'Add a document or a photo for the whole team to see.'
    : 'Documents and photos show here once the owner or a mechanic adds them.';

  return (
    <QueryView query={query}>
      {(attachments) => (
        <>
          {attachments.length === 0 ? (
            <EmptyRow icon="attach" title="No files yet" subtitle={whenEmpty} />
          ) : (
            <CappedRows
              items={attachments}
              keyOf={({ asset }) => asset.id}
              renderRow={(attachment) => <AttachmentRow {...attachment} />}
            />
          )}
          {mayWrite && <AddFileButtons busy={attaching.isPending} onPick={attaching.mutate} />}
          <FailureNotice error={attaching.error} />
        </>
      )}
    </QueryView>
  );
}
