import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from '../../../domain/files';
import { Failure, isFailure } from '../../lib/errors';
import type { ApiClient } from '../api/client';
import { downloadFile } from '../api/fileCalls';
import { pauseForScreen } from '../pauseForScreen';
import type { FileStorage } from '../services';
import { writeToPhone } from '../storage/jsonStore';

const NOT_HERE_MESSAGE = 'This isn’t on the phone yet. Connect to the internet to fetch it.';

/** The recordings, lap samples and attachments of one team's records, by storage key. */
export interface RecordFiles {
  /** From the phone, or else from the server, and then it is kept. */
  read(storageKey: string): Promise<Uint8Array>;
  /** Brings the file onto the phone, unless it is there. */
  fetch(storageKey: string): Promise<void>;
  /** Puts a file in place for a record that is about to be saved. */
  store(storageKey: string, bytes: Uint8Array): Promise<void>;
  /** Null when the file isn't on the phone. */
  sizeOf(storageKey: string): Promise<number | null>;
  remove(storageKeys: readonly string[]): Promise<void>;
  pathOf(storageKey: string): string;
}

export function createRecordFiles(
  files: FileStorage,
  api: ApiClient,
  folder: string,
  closed: AbortSignal,
): RecordFiles {
  const downloads = new Map<string, Promise<Uint8Array>>();
  const pathOf = (storageKey: string): string => `${folder}/${storageKey}`;
  const sizeOf = (storageKey: string): Promise<number | null> => files.sizeOf(pathOf(storageKey));

  async function store(storageKey: string, bytes: Uint8Array): Promise<void> {
    if (bytes.length > MAX_FILE_BYTES) throw new Failure('invalid', FILE_TOO_LARGE_MESSAGE);
    await writeToPhone(closed, () => files.write(pathOf(storageKey), bytes));
  }

  function download(storageKey: string): Promise<Uint8Array> {
    const underWay =
      downloads.get(storageKey) ??
      downloadFile(api, storageKey).finally(() => downloads.delete(storageKey));
    downloads.set(storageKey, underWay);
    return underWay;
  }

  return {
    pathOf,
    sizeOf,
    store,

    async read(storageKey) {
      if ((await sizeOf(storageKey)) !== null) return files.read(pathOf(storageKey));
      const bytes = await download(storageKey).catch((error: unknown) => {
        throw isFailure(error, 'offline') ? new Failure('offline', NOT_HERE_MESSAGE) : error;
      });
      // A full phone can still show what it has just fetched.
      await store(storageKey, bytes).catch(() => undefined);
      return bytes;
    },

    async fetch(storageKey) {
      if ((await sizeOf(storageKey)) === null) await store(storageKey, await download(storageKey));
    },

    async remove(storageKeys) {
      const pause = pauseForScreen();
      for (const [index, storageKey] of storageKeys.entries()) {
        await files.remove(pathOf(storageKey));
        await pause(index / storageKeys.length);
      }
    },
  };
}
