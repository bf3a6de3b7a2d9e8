import type { RecordKey, TaggedRecord } from '../../../../domain/records/kinds';
import { storageKeysOf } from '../../../../domain/references';
import { Failure } from '../../../lib/errors';
import { writesFor, type Draft } from '../drafts';
import { recordsIn } from '../keys';
import type { LayerStack } from '../layers/layerStack';
import { copiesNeededBy } from '../layers/localCopies';
import { removalFrom, versionsIn } from '../tables/tables';
import { isCancellable, cancelSaves } from './cancelEdits';
import { handedOverMessage, stillInUseMessage } from './editWording';
import { discardLocalCopy } from './handedOver';
import { forgetReceipt } from './importReceipts';

/** The files that these records bring with them, as against those that they already had. */
function newStorageKeys({ shown }: LayerStack, records: TaggedRecord[]): string[] {
  const known = new Set(storageKeysOf(versionsIn(shown.tables, records)));
  return storageKeysOf(records).filter((storageKey) => !known.has(storageKey));
}

export async function saveDrafts(stack: LayerStack, drafts: readonly Draft[]): Promise<void> {
  if (drafts.length === 0) return;
  const { records } = stack.shown;
  const writes = writesFor(drafts, records.withoutCopies());
  const copy = writes.flatMap((write) => copiesNeededBy(write, records)).at(0);
  if (copy) throw new Failure('refused', handedOverMessage(copy));

  const uploads = await Promise.all(
    newStorageKeys(stack, recordsIn(writes)).map(async (storageKey) => {
      const sizeBytes = await stack.options.files.sizeOf(storageKey);
      if (sizeBytes === null) throw new Failure('storage', 'Its file isn’t on this phone.');
      return { storageKey, sizeBytes };
    }),
  );
  await stack.enqueue(writes, uploads);

  for (const write of writes) {
    if (write.action === 'create' && write.kind === 'session')
      await forgetReceipt(stack, write.record.id);
  }
}

export async function removeRecord(stack: LayerStack, { kind, id }: RecordKey): Promise<void> {
  if (kind === 'session' && stack.shown.records.isLocalCopy(kind, id))
    return discardLocalCopy(stack, id);

  const { removed, blockedBy } = await removalFrom(stack.shown.tables, { kind, id });
  if (blockedBy.length > 0)
    throw new Failure('refused', stillInUseMessage({ kind, id }, blockedBy));

  // Sent even for a record that was never confirmed: the reply may have been lost.
  await stack.enqueue([{ action: 'remove', kind, id }]);
  if (isCancellable({ kind, id })) {
    await cancelSaves(stack, removed);
    await stack.showLayers();
  }
}
