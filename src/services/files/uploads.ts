import { sum } from 'd3-array';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Failure, isFailure } from '../../lib/errors';
import type { ApiClient } from '../api/client';
import { uploadFile } from '../api/fileCalls';
import { recordsIn } from '../records/keys';
import { needsUpload, type QueuedEdit } from '../records/queuedEdit';
import type { RecordBook } from '../records/recordBook';
import { coalesce } from '../turns';
import type { RecordFiles } from './recordFiles';

/** By the id of a session or file asset that is still queued: how much has been sent, 0 to 1. */
type UploadProgress = Readonly<Record<string, number | undefined>>;

export interface Uploads {
  progress: StoreApi<UploadProgress>;
  /** Sends the files that queued edits wait for, one at a time. */
  sendAll(): Promise<void>;
}

interface UploadsOptions {
  teamId: string;
  api: ApiClient;
  book: RecordBook;
  files: RecordFiles;
}

interface Sending {
  storageKey: string;
  fraction: number;
}

function fractionSent({ uploads, uploadedCount }: QueuedEdit, sending: Sending | null): number {
  if (uploadedCount === uploads.length) return 1;
  const next = uploads[uploadedCount];
  const sentBytes =
    sum(uploads.slice(0, uploadedCount), (upload) => upload.sizeBytes) +
    (sending?.storageKey === next.storageKey ? sending.fraction * next.sizeBytes : 0);
  return sentBytes && sentBytes / sum(uploads, (upload) => upload.sizeBytes);
}

function progressOf(queue: readonly QueuedEdit[], sending: Sending | null): UploadProgress {
  const progress: Record<string, number> = {};
  for (const edit of queue.filter(({ uploads }) => uploads.length > 0)) {
    for (const { kind, record } of recordsIn(edit.writes)) {
      if (kind === 'session' || kind === 'fileAsset')
        progress[record.id] = fractionSent(edit, sending);
    }
  }
  return progress;
}

export function createUploads({ teamId, api, book, files }: UploadsOptions): Uploads {
  const queue = (): readonly QueuedEdit[] => book.state.getState().queue;
  let sending: Sending | null = null;
  const progress = createStore(() => progressOf(queue(), sending));

  function showProgress(now: Sending | null): void {
    sending = now;
    progress.setState(progressOf(queue(), sending), true);
  }
  book.state.subscribe(() => showProgress(sending));

  async function sendNextFile({ id, uploads, uploadedCount }: QueuedEdit): Promise<void> {
    const { storageKey } = uploads[uploadedCount];
    if ((await files.sizeOf(storageKey)) === null)
      throw new Failure('refused', 'One of its files is no longer on this phone.');

    const file = { teamId, storageKey, filePath: files.pathOf(storageKey) };
    await uploadFile(api, file, (fraction) => showProgress({ storageKey, fraction }));
    // A deletion may have taken files out of the edit meanwhile, which restarts its count.
    await book.amend(id, (now) =>
      now.uploads === uploads ? { uploadedCount: uploadedCount + 1 } : {},
    );
  }

  async function rollBack(edit: QueuedEdit, message: string): Promise<void> {
    await book.amend(edit.id, () => ({ answer: { outcome: 'refused', message } }));
    await book.settle();
  }

  async function sendAll(): Promise<void> {
    // A file that the server chokes on must not hold up the others.
    const setAside = new Map<string, Failure>();
    const nextEdit = (): QueuedEdit | undefined =>
      queue().find((edit) => needsUpload(edit) && !setAside.has(edit.id));

    for (let edit = nextEdit(); edit; edit = nextEdit()) {
      try {
        await sendNextFile(edit);
      } catch (error) {
        if (isFailure(error, 'refused')) await rollBack(edit, error.message);
        else if (isFailure(error, 'server')) setAside.set(edit.id, error);
        else throw error;
      } finally {
        showProgress(null);
      }
    }

    const [failure] = setAside.values();
    if (failure) throw failure;
  }

  return { progress, sendAll: coalesce(sendAll) };
}
