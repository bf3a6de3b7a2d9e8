import { linksOf } from '../../../domain/references';
import type { EditOutcome, Write } from '../../../domain/sync';
import { requireRightToWrite } from './authorize';
import type { EditContext } from './editContext';
import { putRecord } from './putRecord';
import { removeRecord } from './removeRecord';
import type { StampSheet } from './stampSheet';

function idsNamedBy(write: Write): string[] {
  if (write.action === 'remove') return [write.id];
  return [write.record.id, ...linksOf(write).map(({ target }) => target.id)];
}

function createsKnownSession(stamps: StampSheet, write: Write): boolean {
  if (write.action !== 'create' || write.kind !== 'session') return false;
  return stamps.stateOf({ kind: 'session', id: write.record.id }) === 'live';
}

/**
 * Applies the writes in the order sent. One that a newer edit has overtaken is skipped, which ends
 * as if this whole edit had arrived in time and the newer one after it.
 */
export async function applyWrites(context: EditContext, writes: Write[]): Promise<EditOutcome> {
  const { stores, scope, author, stamps, files } = context;
  for (const write of writes) requireRightToWrite(author, write);

  stamps.load(await stores.feed.getStamps(scope, [...new Set(writes.flatMap(idsNamedBy))]));
  if (writes.some((write) => createsKnownSession(stamps, write))) return 'duplicate';
  await files.claim(writes.filter((write) => write.action !== 'remove'));

  const outcomes: EditOutcome[] = [];
  for (const write of writes) {
    if (write.action === 'remove') await removeRecord(context, { kind: write.kind, id: write.id });
    else outcomes.push(await putRecord(context, write));
  }

  const changed = stamps.listChanged();
  await stores.feed.putStamps(scope, changed);
  return changed.length === 0 && outcomes.includes('superseded') ? 'superseded' : 'applied';
}
