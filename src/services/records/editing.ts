import type { RecordKey, TaggedRecord } from '../../../domain/records/kinds';
import { Failure } from '../../lib/errors';
import { validated, writesFor, type Draft } from './drafts';
import { handedOverMessage, stillInUseMessage } from './editWording';
import { recordsIn, storageKeysOf } from './keys';
import type { Ledger } from './ledger';
import { copiesNeededBy } from './localCopies';
import { forgetReceipt } from './receipts';
import { removalFrom, versionsIn } from './tables';
import { isWithdrawable, withdrawSaves } from './withdrawal';

/** The files that these records bring with them, as against those that they already had. */
function newStorageKeys({ shown }: Ledger, records: TaggedRecord[]): string[] {
  const known = new Set(storageKeysOf(versionsIn(shown.tables, records)));
  return storageKeysOf(records).filter((storageKey) => !known.has(storageKey));
}

export async function saveDrafts(ledger: Ledger, drafts: readonly Draft[]): Promise<void> {
  if (drafts.length === 0) return;
  const { records } = ledger.shown;
  const writes = writesFor(drafts, records.withoutCopies());
  const copy = writes.flatMap((write) => copiesNeededBy(write, records)).at(0);
  if (copy) throw new Failure('refused', handedOverMessage(copy));

  const uploads = await Promise.all(
    newStorageKeys(ledger, recordsIn(writes)).map(async (storageKey) => {
      const sizeBytes = await ledger.options.files.sizeOf(storageKey);
      if (sizeBytes === null) throw new Failure('storage', 'Its file isn’t on this phone.');
      return { storageKey, sizeBytes };
    }),
  );
  await ledger.enqueue(writes, uploads);

  for (const write of writes) {
    if (write.action === 'create' && write.kind === 'session')
      await forgetReceipt(ledger, write.record.id);
  }
}

export async function removeRecord(ledger: Ledger, { kind, id }: RecordKey): Promise<void> {
  if (kind === 'session' && ledger.shown.records.isLocalCopy(kind, id))
    return discardLocalCopy(ledger, id);

  const { removed, blockedBy } = await removalFrom(ledger.shown.tables, { kind, id });
  if (blockedBy.length > 0)
    throw new Failure('refused', stillInUseMessage({ kind, id }, blockedBy));

  // Sent even for a record that was never confirmed: the reply may have been lost.
  await ledger.enqueue([{ action: 'remove', kind, id }]);
  if (isWithdrawable({ kind, id })) {
    await withdrawSaves(ledger, removed);
    await ledger.redraw();
  }
}

export async function addLocalCopy(
  ledger: Ledger,
  sessionId: string,
  drafts: readonly Draft[],
): Promise<void> {
  const records = drafts.map(validated);
  const shown = ledger.shown.records;
  // What this phone has made itself, and has yet to send, is no copy.
  const isOwn = ({ kind, record }: TaggedRecord): boolean =>
    shown.isPending(kind, record.id) && !shown.isLocalCopy(kind, record.id);

  if (!shown.get('session', sessionId)) {
    // Where the phone has a record already, even from another copy, that version stays.
    const copied = records
      .filter((tagged) => !isOwn(tagged))
      .map((tagged) => versionsIn(ledger.shown.tables, [tagged]).at(0) ?? tagged);
    await ledger.layers.copies.put({ id: sessionId, records: copied });
    await ledger.redraw();
  }
  // A deletion in the queue has taken the session along.
  if (!ledger.shown.records.get('session', sessionId)) await discardLocalCopy(ledger, sessionId);
  await ledger.releaseFiles(records);
}

export async function discardLocalCopy(ledger: Ledger, sessionId: string): Promise<void> {
  const { copies } = ledger.layers;
  const copy = copies.find(sessionId);
  if (!copy) return;

  await copies.remove(sessionId);
  await ledger.redraw();
  await ledger.releaseFiles(copy.records);
}
