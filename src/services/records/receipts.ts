import type { RecordKey } from '../../../domain/records/kinds';
import type { Session } from '../../../domain/records/session';
import { keyOf, recordsIn } from './keys';
import type { ImportReceipt } from './layers';
import type { Ledger } from './ledger';
import { importedSessionOf, type Answer, type QueuedEdit } from './queuedEdit';
import { withdrawCorrections, withdrawSaves } from './withdrawal';

const DELETED_MESSAGE = 'This run, or its driver, kart or circuit, was deleted in the meantime.';

function verdictOf(answer: Answer): Pick<ImportReceipt, 'outcome' | 'message'> {
  if (answer.outcome === 'refused') return { outcome: 'refused', message: answer.message };
  if (answer.outcome === 'applied' || answer.outcome === 'duplicate')
    return { outcome: answer.outcome, message: null };
  return { outcome: 'refused', message: DELETED_MESSAGE };
}

export async function writeReceipt(
  ledger: Ledger,
  { id, rawKey }: Session,
  edit: QueuedEdit,
  answer: Answer,
): Promise<void> {
  const laps = recordsIn(edit.writes).filter(({ kind }) => kind === 'lap');
  const receipt = { id, rawKey, lapIds: laps.map(({ record }) => record.id), ...verdictOf(answer) };
  await forgetReceipt(ledger, id);
  await ledger.layers.receipts.put(receipt);
  if (receipt.outcome === 'refused')
    await withdrawCorrections(ledger, [keyOf({ kind: 'session', id })]);
}

/** Drops a receipt, and with a refused one its recording, unless a new import has taken it on. */
export async function forgetReceipt(ledger: Ledger, sessionId: string): Promise<void> {
  const { queue, receipts, server } = ledger.layers;
  const receipt = receipts.find(sessionId);
  if (!receipt) return;

  await receipts.remove(sessionId);
  ledger.publish();
  const sessions = [server.tables.session.get(sessionId), ...queue.items.map(importedSessionOf)];
  const isTakenOn = sessions.some((session) => session?.rawKey === receipt.rawKey);
  if (receipt.outcome === 'refused' && !isTakenOn)
    await ledger.options.files.remove([receipt.rawKey]);
}

/** Dismissing a refused import gives it up, so the notes that wait for it go too. */
export async function dismissReceipt(ledger: Ledger, sessionId: string): Promise<void> {
  const receipt = ledger.layers.receipts.find(sessionId);
  if (receipt?.outcome === 'refused' && !ledger.shown.records.get('session', sessionId)) {
    const laps = receipt.lapIds.map((id): RecordKey => ({ kind: 'lap', id }));
    await withdrawSaves(ledger, [{ kind: 'session', id: sessionId }, ...laps]);
    await ledger.redraw();
  }
  await forgetReceipt(ledger, sessionId);
}
