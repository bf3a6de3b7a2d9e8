import { sum } from 'd3-array';
import { Failure } from '../../lib/errors';

/** The letters "KLAP". Like every number in the file, it is little-endian, as all phones are. */
const SIGNATURE = 0x50414c4b;
const VERSION = 1;

const WORD_BYTES = 4;
const WORD = { signature: 0, version: 1, checksum: 2, headerBytes: 3 };
const PREFIX_BYTES = 4 * WORD_BYTES;

const NEWER_MESSAGE = 'This lap was saved by a newer Kerbline. Update the app to open it.';

export function damagedLapFile(cause?: unknown): Failure {
  const message = 'This lap’s data is damaged. Delete the session and import it again.';
  return new Failure('invalid', message, { cause });
}

/** Covers all that follows the checksum. Any one changed word changes it. */
function checksumOf(words: Uint32Array): number {
  let checksum = 0;
  for (let index = WORD.checksum + 1, count = words.length; index < count; index++) {
    checksum = (checksum * 31 + words[index]) >>> 0;
  }
  return checksum;
}

/** Four words, the header and the columns, padded with zeros to a whole word. */
export function frame(header: Uint8Array, columns: Uint8Array[]): Uint8Array {
  const parts = [header, ...columns];
  const size = PREFIX_BYTES + sum(parts, (part) => part.length);
  const words = new Uint32Array(Math.ceil(size / WORD_BYTES));
  const bytes = new Uint8Array(words.buffer);
  let offset = PREFIX_BYTES;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  words[WORD.signature] = SIGNATURE;
  words[WORD.version] = VERSION;
  words[WORD.headerBytes] = header.length;
  words[WORD.checksum] = checksumOf(words);
  return bytes;
}

export function unframe(bytes: Uint8Array): { header: Uint8Array; columns: Uint8Array } {
  const words = new Uint32Array(
    new Uint8Array(bytes).buffer,
    0,
    Math.floor(bytes.length / WORD_BYTES),
  );
  if (bytes.length < PREFIX_BYTES || words[WORD.signature] !== SIGNATURE) throw damagedLapFile();
  if (words[WORD.version] > VERSION) throw new Failure('invalid', NEWER_MESSAGE);
  if (words[WORD.version] !== VERSION || words[WORD.checksum] !== checksumOf(words)) {
    throw damagedLapFile();
  }
  const headerEnd = PREFIX_BYTES + words[WORD.headerBytes];
  return { header: bytes.subarray(PREFIX_BYTES, headerEnd), columns: bytes.subarray(headerEnd) };
}
