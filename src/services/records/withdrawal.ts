import type { RecordKey, RecordKind } from '../../../domain/records/kinds';
import { keyOf, recordsNamedBy } from './keys';
import type { Ledger } from './ledger';

/**
 * Edits to these kinds can wait long, for an upload or for a session. Nothing outlives such a
 * record, so deleting it can withdraw them without changing what the team ends up with.
 */
const WITHDRAWABLE_KINDS: readonly RecordKind[] = [
  'session',
  'fileAsset',
  'note',
  'lapValidity',
  'conditions',
];

export function isWithdrawable({ kind }: RecordKey): boolean {
  return WITHDRAWABLE_KINDS.includes(kind);
}

/** Takes back every queued save of these records, and of records that point at them. */
export async function withdrawSaves(ledger: Ledger, records: RecordKey[]): Promise<void> {
  const keys = new Set(records.map(keyOf));
  for (const edit of ledger.layers.queue.items) {
    const kept = edit.writes.filter(
      (write) =>
        write.action === 'remove' || !recordsNamedBy(write).some((named) => keys.has(keyOf(named))),
    );
    if (kept.length < edit.writes.length) await ledger.reduceEdit(edit, kept);
  }
}

/** Drops the queued edits that correct these records, which the server will never have as shown. */
export async function withdrawCorrections(ledger: Ledger, keys: string[]): Promise<void> {
  for (const edit of ledger.layers.queue.items) {
    const corrects = edit.writes.some(
      (write) => write.action === 'update' && keys.includes(keyOf(write)),
    );
    if (corrects && edit.answer === null) await ledger.reduceEdit(edit, []);
  }
}
