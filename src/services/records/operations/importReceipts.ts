import type { RecordKey } from '../../../../domain/records/kinds';
import type { Session } from '../../../../domain/records/session';
import { keyOf, recordsIn } from '../keys';
import type { ImportReceipt } from '../layers/layers';
import type { LayerStack } from '../layers/layerStack';
import { importedSessionOf, type Answer, type QueuedEdit } from '../queuedEdit';
import { cancelCorrections, cancelSaves } from './cancelEdits';

const DELETED_MESSAGE = 'This run, or its driver, kart or circuit, was deleted in the meantime.';

function verdictOf(answer: Answer): Pick<ImportReceipt, 'outcome' | 'message'> {
  if (answer.outcome === 'refused') return { outcome: 'refused', message: answer.message };
  if (answer.outcome === 'applied' || answer.outcome === 'duplicate')
    return { outcome: answer.outcome, message: null };
  return { outcome: 'refused', message: DELETED_MESSAGE };
}

export async function writeReceipt(
  stack: LayerStack,
  { id, rawKey }: Session,
  edit: QueuedEdit,
  answer: Answer,
): Promise<void> {
  const laps = recordsIn(edit.writes).filter(({ kind }) => kind === 'lap');
  const receipt = { id, rawKey, lapIds: laps.map(({ record }) => record.id), ...verdictOf(answer) };
  await forgetReceipt(stack, id);
  await stack.layers.receipts.put(receipt);
  if (receipt.outcome === 'refused')
    await cancelCorrections(stack, [keyOf({ kind: 'session', id })]);
}

/** Drops a receipt, and with a refused one its recording, unless a new import has taken it on. */
export async function forgetReceipt(stack: LayerStack, sessionId: string): Promise<void> {
  const { queue, receipts, server } = stack.layers;
  const receipt = receipts.find(sessionId);
  if (!receipt) return;

  await receipts.remove(sessionId);
  stack.publish();
  const sessions = [server.tables.session.get(sessionId), ...queue.items.map(importedSessionOf)];
  const isTakenOn = sessions.some((session) => session?.rawKey === receipt.rawKey);
  if (receipt.outcome === 'refused' && !isTakenOn)
    await stack.options.files.remove([receipt.rawKey]);
}

/** Dismissing a refused import gives it up, so the notes that wait for it go too. */
export async function dismissReceipt(stack: LayerStack, sessionId: string): Promise<void> {
  const receipt = stack.layers.receipts.find(sessionId);
  if (receipt?.outcome === 'refused' && !stack.shown.records.get('session', sessionId)) {
    const laps = receipt.lapIds.map((id): RecordKey => ({ kind: 'lap', id }));
    await cancelSaves(stack, [{ kind: 'session', id: sessionId }, ...laps]);
    await stack.showLayers();
  }
  await forgetReceipt(stack, sessionId);
}
