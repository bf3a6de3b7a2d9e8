import type { RecordKey, RecordKind } from '../../../../domain/records/kinds';
import { keyOf, recordsNamedBy } from '../keys';
import type { LayerStack } from '../layers/layerStack';

/**
 * Edits to these kinds can wait long, for an upload or for a session. Nothing outlives such a
 * record, so deleting it can cancel them without changing what the team ends up with.
 */
const CANCELLABLE_KINDS: readonly RecordKind[] = [
  'session',
  'fileAsset',
  'note',
  'lapValidity',
  'conditions',
];

export function isCancellable({ kind }: RecordKey): boolean {
  return CANCELLABLE_KINDS.includes(kind);
}

/** Takes back every queued save of these records, and of records that point at them. */
export async function cancelSaves(stack: LayerStack, records: RecordKey[]): Promise<void> {
  const keys = new Set(records.map(keyOf));
  for (const edit of stack.layers.queue.items) {
    const kept = edit.writes.filter(
      (write) =>
        write.action === 'remove' || !recordsNamedBy(write).some((named) => keys.has(keyOf(named))),
    );
    if (kept.length < edit.writes.length) await stack.reduceEdit(edit, kept);
  }
}

/** Drops the queued edits that correct these records, which the server will never have as shown. */
export async function cancelCorrections(stack: LayerStack, keys: string[]): Promise<void> {
  for (const edit of stack.layers.queue.items) {
    const corrects = edit.writes.some(
      (write) => write.action === 'update' && keys.includes(keyOf(write)),
    );
    if (corrects && edit.answer === null) await stack.reduceEdit(edit, []);
  }
}
