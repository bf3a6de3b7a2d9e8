import { Unzip, UnzipInflate } from 'fflate';
import { Failure } from '../../../lib/errors';
import type { Pause } from '../../pause';
import { checkUnpackedSize } from '../limits';
import { feedInSlices, UnpackedBytes } from './unpacking';

/** A zip's last record starts with this mark, and has room for a comment after it. */
const END_MARK = 'PK\x05\x06';
const END_BYTES = 1024;

export interface ZipMember {
  folder: string;
  name: string;
  /** Empty for a member that wasn't wanted. */
  bytes: Uint8Array;
}

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 0x09;
}

export function damagedArchive(cause?: unknown): Failure {
  const message = 'This archive is damaged or incomplete. Export or copy it again.';
  return new Failure('invalid', message, { cause });
}

export function isCutOff(zip: Uint8Array): boolean {
  return !new TextDecoder().decode(zip.subarray(-END_BYTES)).includes(END_MARK);
}

/** Lists every member, and unpacks those whose name is wanted. One that is cut off is left out. */
export async function unzip(
  packed: Uint8Array,
  isWanted: (name: string) => boolean,
  pause: Pause,
): Promise<ZipMember[]> {
  const members: ZipMember[] = [];
  let totalBytes = 0;
  const archive = new Unzip((file) => {
    const nameAt = file.name.lastIndexOf('/') + 1;
    const [folder, name] = [file.name.slice(0, nameAt), file.name.slice(nameAt)];
    const unpacked = new UnpackedBytes(0);
    file.ondata = (error, chunk, isLastChunk) => {
      if (error) throw error;
      totalBytes += chunk.length;
      checkUnpackedSize(totalBytes);
      unpacked.add(chunk);
      if (isLastChunk) members.push({ folder, name, bytes: unpacked.bytes });
    };
    if (isWanted(name)) file.start();
    else members.push({ folder, name, bytes: unpacked.bytes });
  });
  archive.register(UnzipInflate);

  try {
    await feedInSlices(archive, packed, pause);
  } catch (error) {
    throw error instanceof Failure ? error : damagedArchive(error);
  }
  return members;
}
