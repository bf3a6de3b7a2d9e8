import type { TaggedRecord } from '../../../domain/records/kinds';
import { storageKeyOf, storageKeysOf } from '../../../domain/references';
import type { Pause } from '../../telemetry/pause';
import type { Records } from '../records/records';
import type { TeamContext } from '../teamContext';
import type { Parcel } from './parcel';
import type { Members } from './sealedZip';

/** Those of the keys that the team's records have, whether or not their files are on the phone. */
function keysInUse(records: Records, storageKeys: string[]): Set<string | null> {
  const asked = new Set<string | null>(storageKeys);
  const known = [
    records.list('session').map(({ rawKey }) => rawKey),
    records.list('lap').map(({ sampleKey }) => sampleKey),
    records.list('fileAsset').map(({ storageKey }) => storageKey),
  ];
  return new Set(known.flatMap((keys) => keys.filter((key) => asked.has(key))));
}

function withStorageKey(tagged: TaggedRecord, key: string): TaggedRecord {
  const { kind, record } = tagged;
  if (kind === 'session') return { kind, record: { ...record, rawKey: key } };
  return kind === 'lap' ? { kind, record: { ...record, sampleKey: key } } : tagged;
}

/**
 * A file keeps the sender's key, so that nothing is downloaded again once the server has the
 * session. Where that key means something on this phone already, it gets a new one.
 */
async function addCopy(
  { book, files, services }: TeamContext,
  { session, records }: Parcel,
  members: Members,
  pause: Pause,
): Promise<void> {
  const inUse = keysInUse(book.records(), storageKeysOf(records));
  const copy: TaggedRecord[] = [];

  async function withFileStored(tagged: TaggedRecord): Promise<TaggedRecord> {
    const sentKey = storageKeyOf(tagged);
    if (sentKey === null) return tagged;
    const isFree = !inUse.has(sentKey) && (await files.sizeOf(sentKey)) === null;
    const key = isFree ? sentKey : services.crypto.newId();
    const bytes = members.get(sentKey);
    if (bytes) await files.store(key, bytes);
    return withStorageKey(tagged, key);
  }

  try {
    for (const tagged of records) {
      await pause(copy.length / records.length);
      copy.push(await withFileStored(tagged));
    }
    await book.addLocalCopy(session.id, copy);
  } catch (error) {
    await files.remove(storageKeysOf(copy));
    throw error;
  }
}

function keyOnPhone(records: Records, { kind, record }: TaggedRecord): string | null | undefined {
  if (kind === 'session') return records.get(kind, record.id)?.rawKey;
  return kind === 'lap' ? records.get(kind, record.id)?.sampleKey : null;
}

/** A phone can have synced a session's records, and not yet fetched its files. */
async function addMissingFiles(
  { book, files }: TeamContext,
  { records }: Parcel,
  members: Members,
  pause: Pause,
): Promise<void> {
  for (const [index, tagged] of records.entries()) {
    const key = storageKeyOf(tagged);
    if (key === null || key !== keyOnPhone(book.records(), tagged)) continue;
    const bytes = members.get(key);
    if (bytes && (await files.sizeOf(key)) === null) await files.store(key, bytes);
    await pause(index / records.length);
  }
}

/** Adds what the phone lacks of a session, and changes nothing that it has. */
export function receiveParcel(
  context: TeamContext,
  parcel: Parcel,
  members: Members,
  pause: Pause,
): Promise<void> {
  return context.book.records().get('session', parcel.session.id)
    ? addMissingFiles(context, parcel, members, pause)
    : addCopy(context, parcel, members, pause);
}
