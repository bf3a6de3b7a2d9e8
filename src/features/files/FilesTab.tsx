import type { ReactElement } from 'react';
import type { FileOwner } from '../../services/garage/attachments';
import { SyncedBody } from '../shell/SyncedBody';
import { Attachments } from './Attachments';

export function FilesTab(owner: FileOwner): ReactElement {
  return (
    <SyncedBody>
      <Attachments {...owner} />
    </SyncedBody>
  );
}
