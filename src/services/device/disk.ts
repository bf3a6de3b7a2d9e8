import { randomUUID } from 'expo-crypto';
import { Directory, Paths, type File } from 'expo-file-system';
import { Failure } from '../../lib/errors';

/** Left free so that the records and the edit queue can still be saved. */
const SPARE_BYTES = 10 * 1024 * 1024;

/** Runs a change to the disk, and words its failure. */
export async function saving(change: () => void): Promise<void> {
  try {
    change();
  } catch (cause) {
    throw cause instanceof Failure ? cause : new Failure('storage', undefined, { cause });
  }
}

export function writeBytes(file: File, bytes: Uint8Array, { append = false } = {}): void {
  // Checked first, because on iOS appending to a full disk raises a native exception.
  if (Paths.availableDiskSpace < bytes.length + SPARE_BYTES) {
    throw new Failure('storage', 'The phone’s storage is full. Free up some space and try again.');
  }
  makeFolderOf(file);
  file.write(bytes, { append });
}

export function moveFile(file: File, target: File): void {
  makeFolderOf(target);
  file.moveSync(target, { overwrite: true });
}

function makeFolderOf(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

/** A folder of its own for one file on its way to or from another app. */
export function newPassingFolder(): Directory {
  return new Directory(passingFolders(), randomUUID());
}

/** For launch: until then another app may still be reading a file that was shared with it. */
export function removePassingFolders(): void {
  const folder = passingFolders();
  if (folder.exists) folder.delete();
}

function passingFolders(): Directory {
  return new Directory(Paths.cache, 'passing');
}
