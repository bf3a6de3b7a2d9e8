import { strFromU8 } from 'fflate';
import { MAX_FILE_BYTES } from '../../../domain/files';
import { sessionIdOf } from '../../../domain/ids';
import { storageKeysOf } from '../../../domain/references';
import { Failure } from '../../lib/errors';
import { decodeLapSamples } from '../../telemetry/laps/lapFile';
import type { Pause } from '../../telemetry/pause';
import type { Cryptography } from '../services';
import { decodeManifest, encodeManifest, type Manifest } from './manifest';
import type { Parcel } from './parcel';
import { damagedHandover } from './refusals';
import { hasSeal, isIntact, unzipMembers, zipAndSeal, type Members } from './sealedZip';

export const HANDOVER_EXTENSION = '.kerbline';

/** The largest recording, with its laps' samples and those of a reference session as long. */
export const MAX_HANDOVER_BYTES = 80 * 1024 * 1024;
const TOO_LARGE_MESSAGE =
  'This session is too large to hand over. Share its original file instead.';

const MANIFEST_NAME = 'kerbline.json';
/** Two sessions with the most laps that a recording can have. */
const MAX_MANIFEST_BYTES = 4 * 1024 * 1024;
/** Where a zip has the name of its first member. */
const FIRST_NAME_AT = 30;

export interface Handover extends Manifest {
  /** Recordings and lap samples, by storage key. One that the sender lacks is left out. */
  files: Members;
}

/** Any one sign will do, so that a damaged hand-over is still refused as one. */
export function isHandover({ name, bytes }: { name: string; bytes: Uint8Array }): boolean {
  const firstName = bytes.subarray(FIRST_NAME_AT, FIRST_NAME_AT + MANIFEST_NAME.length);
  return (
    strFromU8(firstName, true) === MANIFEST_NAME ||
    hasSeal(bytes) ||
    name.toLowerCase().endsWith(HANDOVER_EXTENSION)
  );
}

export async function encodeHandover(
  handover: Handover,
  crypto: Cryptography,
  pause: Pause,
): Promise<Uint8Array> {
  const members = new Map([[MANIFEST_NAME, encodeManifest(handover)], ...handover.files]);
  const bytes = await zipAndSeal(members, crypto, pause);
  if (bytes.length > MAX_HANDOVER_BYTES) throw new Failure('invalid', TOO_LARGE_MESSAGE);
  return bytes;
}

function checkLapFile(bytes: Uint8Array): void {
  try {
    decodeLapSamples(bytes);
  } catch (error) {
    throw damagedHandover(error);
  }
}

async function checkFiles(
  { teamId, files }: Handover,
  { session, records }: Parcel,
  crypto: Cryptography,
  pause: Pause,
): Promise<void> {
  for (const [index, storageKey] of storageKeysOf(records).entries()) {
    await pause(index / records.length);
    const bytes = files.get(storageKey);
    if (!bytes) continue;
    if (storageKey !== session.rawKey) checkLapFile(bytes);
    else if (session.id !== sessionIdOf(teamId, await crypto.sha256(bytes)))
      throw damagedHandover();
  }
}

/** Trusts nothing in the file. It rejects with a `Failure` for a damaged or newer one. */
export async function decodeHandover(
  bytes: Uint8Array,
  crypto: Cryptography,
  pause: Pause,
): Promise<Handover> {
  if (!(await isIntact(bytes, crypto))) throw damagedHandover();
  await pause(0);
  const [json] = unzipMembers(bytes, new Set([MANIFEST_NAME]), MAX_MANIFEST_BYTES).values();
  if (!json) throw damagedHandover();
  const manifest = await decodeManifest(json, pause);

  const parcels = [manifest.main, manifest.reference].filter((parcel) => parcel !== null);
  const storageKeys = parcels.flatMap(({ records }) => storageKeysOf(records));
  const names = new Set(storageKeys);
  if (names.size < storageKeys.length) throw damagedHandover();

  const handover = { ...manifest, files: unzipMembers(bytes, names, MAX_FILE_BYTES) };
  for (const parcel of parcels) await checkFiles(handover, parcel, crypto, pause);
  return handover;
}
