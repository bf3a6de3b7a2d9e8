import { sum } from 'd3-array';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { coalesce } from '../../lib/concurrency';
import { Failure, isFailure } from '../../lib/errors';
import type { ApiClient } from '../api/client';
import { uploadFile } from '../api/fileCalls';
import { recordsIn } from '../records/keys';
import { needsUpload, type QueuedEdit } from '../records/queuedEdit';
import type { RecordBook } from '../records/recordBook';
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

/** The file that is on its way: its place among an edit's uploads, and how much of it has gone. */
interface Sending {
  uploads: QueuedEdit['uploads'];
  index: number;
  fraction: number;
}

function fractionSent({ uploads, uploadedCount }: QueuedEdit, sending: Sending | null): number {
  const { index, fraction } =
    sending?.uploads === uploads ? sending : { index: uploadedCount, fraction: 0 };
  if (index === uploads.length) return 1;
  const sizesBytes = uploads.map((upload) => upload.sizeBytes);
  const sentBytes = sum(sizesBytes.slice(0, index)) + fraction * sizesBytes[index];
  return sentBytes / Math.max(sum(sizesBytes), 1);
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
  const { queue } = book;
  let sending: Sending | null = null;
  const progress = createStore(() => progressOf(queue(), sending));

  function showProgress(now: Sending | null): void {
    sending = now;
    progress.setState(progressOf(queue(), sending), true);
  }
  book.state.subscribe(() => showProgress(sending));

  async function sendFile(uploads: QueuedEdit['uploads'], index: number): Promise<void> {
    const { storageKey } = uploads[index];
    if ((await files.sizeOf(storageKey)) === null)
      throw new Failure('refused', 'One of its files is no longer on this phone.');

    const file = { teamId, storageKey, filePath: files.pathOf(storageKey) };
    await uploadFile(api, file, (fraction) => showProgress({ uploads, index, fraction }));
  }

  async function sendFilesOf({ id, uploads, uploadedCount }: QueuedEdit): Promise<void> {
    // A deletion can take files out of the edit, or the edit out of the queue, at any moment.
    const isUnchanged = (edit: QueuedEdit): boolean => edit.uploads === uploads;
    let count = uploadedCount;
    try {
      while (count < uploads.length && queue().some(isUnchanged)) {
        await sendFile(uploads, count);
        count += 1;
      }
    } finally {
      if (count > uploadedCount)
        await book.amend(id, (edit) => (isUnchanged(edit) ? { uploadedCount: count } : {}));
      showProgress(null);
    }
  }

  async function sendAll(): Promise<void> {
    // A file that the server chokes on must not hold up the others.
    const setAside = new Map<string, Failure>();
    const nextEdit = (): QueuedEdit | undefined =>
      queue().find((edit) => needsUpload(edit) && !setAside.has(edit.id));

    for (let edit = nextEdit(); edit; edit = nextEdit()) {
      try {
        await sendFilesOf(edit);
      } catch (error) {
        if (isFailure(error, 'refused')) await book.refuse(edit.id, error.message);
        else if (isFailure(error, 'server')) setAside.set(edit.id, error);
        else throw error;
      }
    }

    const [failure] = setAside.values();
    if (failure) throw failure;
  }

  return { progress, sendAll: coalesce(sendAll) };
}
