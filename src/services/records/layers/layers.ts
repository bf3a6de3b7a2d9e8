import type { TaggedRecord } from '../../../../domain/records/kinds';
import { storageKeysOf } from '../../../../domain/references';
import type { Write } from '../../../../domain/sync';
import type { JsonStore } from '../../storage/jsonStore';
import { StoredList } from '../../storage/storedList';
import { keyOf, recordsIn, targetOf } from '../keys';
import type { QueuedEdit } from '../queuedEdit';
import type { Records } from '../records';
import { snapshotOf } from '../snapshot';
import { tablesOf, versionsIn, withRecords, withWrites, type Tables } from '../tables/tables';
import { localOnlyRecords, type LocalCopy } from './localCopies';
import { ServerCopy } from './serverCopy';

/** How an import ended. It is kept, across restarts, until it is dismissed. */
export interface ImportReceipt {
  /** The session's id. */
  id: string;
  outcome: 'applied' | 'duplicate' | 'refused';
  /** Why it was refused. */
  message: string | null;
  /** A refused import's recording stays on the phone under this key. */
  rawKey: string;
  lapIds: string[];
}

/** All that the phone stores of one set of records. */
export interface Layers {
  copies: StoredList<LocalCopy>;
  server: ServerCopy;
  queue: StoredList<QueuedEdit>;
  receipts: StoredList<ImportReceipt>;
}

/** The layers as one, which is what the screens show. */
export interface Shown {
  tables: Tables;
  records: Records;
}

export async function openLayers(jsonStore: JsonStore): Promise<Layers> {
  const [copies, server, queue, receipts] = await Promise.all([
    StoredList.open<LocalCopy>(jsonStore.within('copies')),
    ServerCopy.open(jsonStore.within('server')),
    StoredList.open<QueuedEdit>(jsonStore.within('queue')),
    StoredList.open<ImportReceipt>(jsonStore.within('receipts')),
  ]);
  return { copies, server, queue, receipts };
}

function shownOf(tables: Tables, { copies, server, queue }: Layers): Shown {
  const writes = queue.items.flatMap((edit) => edit.writes);
  // Two phones can make the same record, such as a kart's empty setup. This one's is then no copy.
  const created = new Set(writes.filter(({ action }) => action === 'create').map(keyOf));
  const localCopies = localOnlyRecords(copies.items, server.tables)
    .filter((tagged) => !created.has(keyOf(tagged)))
    .map(targetOf);
  return { tables, records: snapshotOf(tables, new Set(writes.map(keyOf)), localCopies) };
}

/** Lays the queue over the server's copy and the local ones. Unchanged kinds keep their table. */
export async function flatten(layers: Layers, before = layers.server.tables): Promise<Shown> {
  const { copies, server, queue } = layers;
  let tables = withRecords(server.tables, localOnlyRecords(copies.items, server.tables));
  for (const edit of queue.items) tables = await withWrites(tables, edit.writes);

  const reused = tablesOf((kind) => (before[kind].equals(tables[kind]) ? before : tables)[kind]);
  return shownOf(reused, layers);
}

/** `flatten` for the usual case, one more edit at the end of the queue. */
export async function flattenOnto(shown: Shown, writes: Write[], layers: Layers): Promise<Shown> {
  return shownOf(await withWrites(shown.tables, writes), layers);
}

/** The files of these records that no layer needs any more. */
export function unneededFiles(layers: Layers, records: readonly TaggedRecord[]): string[] {
  const { copies, server, queue, receipts } = layers;
  const held = [
    ...versionsIn(server.tables, records),
    ...copies.items.flatMap((copy) => copy.records),
    ...queue.items.flatMap((edit) => recordsIn(edit.writes)),
  ];
  const refused = receipts.items.filter(({ outcome }) => outcome === 'refused');
  const needed = new Set([...storageKeysOf(held), ...refused.map(({ rawKey }) => rawKey)]);
  return storageKeysOf(records).filter((storageKey) => !needed.has(storageKey));
}
