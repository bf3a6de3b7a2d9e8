import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Failure } from '../../lib/errors';
import type { FileStorage } from '../services';
import { moveFile, saving, writeBytes } from './disk';

/** iOS keeps things of its own in the documents folder, so the app's files have one inside it. */
const APP_FOLDER = 'kerbline';

function fileAt(path: string): File {
  return new File(Paths.document, APP_FOLDER, path);
}

function folderAt(path: string): Directory {
  return new Directory(Paths.document, APP_FOLDER, path);
}

function missingFile(cause?: unknown): Failure {
  return new Failure('storage', 'This file is no longer on the phone.', { cause });
}

export const files: FileStorage = {
  async read(path) {
    try {
      return await fileAt(path).bytes();
    } catch (cause) {
      throw missingFile(cause);
    }
  },

  write: (path, bytes) =>
    saving(() => {
      // Both steps are synchronous, so every write can use the same draft.
      const draft = new File(Paths.document, 'draft');
      writeBytes(draft, bytes);
      moveFile(draft, fileAt(path));
    }),

  append: (path, bytes) => saving(() => writeBytes(fileAt(path), bytes, { append: true })),

  async sizeOf(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },

  uriOf: async (path) => fileAt(path).uri,

  remove: (path) =>
    saving(() => {
      const folder = folderAt(path);
      const entry = folder.exists ? folder : fileAt(path.replace(/\/$/, ''));
      if (entry.exists) entry.delete();
    }),

  async upload(path, { url, headers, onProgress, signal }) {
    const file = fileAt(path);
    if (!file.exists) throw missingFile();
    try {
      return await file.upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
        // A background session on iOS waits for days for a network instead of failing.
        sessionType: 'foreground',
      });
    } catch (cause) {
      throw new Failure('offline', undefined, { cause });
    }
  },
};
