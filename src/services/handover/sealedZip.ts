import { sum } from 'd3-array';
import { strFromU8, strToU8, unzipSync, Zip, ZipPassThrough, type UnzipFileInfo } from 'fflate';
import { joinBytes } from '../../lib/joinBytes';
import type { Pause } from '../../telemetry/pause';
import type { Cryptography } from '../services';
import { damagedHandover } from './refusals';

/** The seal is the zip's comment: this label, then the SHA-256 in hex of all that precedes it. */
const SEAL_LABEL = 'kerbline-sha256:';
const SEAL_BYTES = SEAL_LABEL.length + 64;

/** A phone takes a few milliseconds over the CRC of this much. */
const SLICE_BYTES = 64 * 1024;

/** A zip can't hold a date before 1980, which a phone's clock can show. */
const MEMBER_DATE = new Date(2000, 0, 1);

export type Members = Map<string, Uint8Array>;

/** Nothing is compressed: on a phone that would take longer than sending the extra bytes. */
export async function zipAndSeal(
  members: Members,
  crypto: Cryptography,
  pause: Pause,
): Promise<Uint8Array> {
  const totalBytes = sum(members.values(), (bytes) => bytes.length);
  const parts: Uint8Array[] = [];
  let writtenBytes = 0;
  const zip = new Zip((error, part) => {
    if (error) throw error;
    parts.push(part);
    writtenBytes += part.length;
  });

  for (const [name, bytes] of members) {
    const member = new ZipPassThrough(name);
    member.mtime = MEMBER_DATE;
    zip.add(member);
    for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
      member.push(bytes.subarray(at, at + SLICE_BYTES));
      await pause(writtenBytes / totalBytes);
    }
    member.push(new Uint8Array(0), true);
  }
  zip.end();
  return seal(parts, crypto);
}

async function seal(zipParts: Uint8Array[], crypto: Cryptography): Promise<Uint8Array> {
  const sealed = joinBytes([...zipParts, new Uint8Array(SEAL_BYTES)]);
  const zip = sealed.subarray(0, -SEAL_BYTES);
  // A zip ends with its comment's length, in two bytes. fflate writes no comment of its own.
  zip[zip.length - 2] = SEAL_BYTES;
  sealed.set(strToU8(SEAL_LABEL + (await crypto.sha256(zip))), zip.length);
  return sealed;
}

function sealOf(bytes: Uint8Array): string {
  return strFromU8(bytes.subarray(-SEAL_BYTES), true);
}

export function hasSeal(bytes: Uint8Array): boolean {
  return sealOf(bytes).startsWith(SEAL_LABEL);
}

export async function isIntact(bytes: Uint8Array, crypto: Cryptography): Promise<boolean> {
  if (!hasSeal(bytes)) return false;
  return sealOf(bytes) === SEAL_LABEL + (await crypto.sha256(bytes.subarray(0, -SEAL_BYTES)));
}

/** Far more than the laps of two sessions. A zip's directory can claim billions. */
const MAX_MEMBERS = 12_000;

/** Unpacks the members with these names, and never more bytes in all than the zip itself has. */
export function unzipMembers(
  zip: Uint8Array,
  names: ReadonlySet<string>,
  maxMemberBytes: number,
): Members {
  let [memberCount, unpackedBytes] = [0, 0];

  function filter({ name, size, compression }: UnzipFileInfo): boolean {
    if (++memberCount > MAX_MEMBERS) throw new Error('Too many members');
    if (!names.has(name)) return false;
    unpackedBytes += size;
    if (compression !== 0) throw new Error(`${name} is compressed`);
    if (size > maxMemberBytes || unpackedBytes > zip.length)
      throw new Error(`${name} is too large`);
    return true;
  }

  try {
    return new Map(Object.entries(unzipSync(zip, { filter })));
  } catch (error) {
    throw damagedHandover(error);
  }
}
