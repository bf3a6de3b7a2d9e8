import type { TaggedRecord } from '../../../../domain/records/kinds';
import { validated, type Draft } from '../drafts';
import type { LayerStack } from '../layers/layerStack';
import { versionsIn } from '../tables/tables';

export async function addLocalCopy(
  stack: LayerStack,
  sessionId: string,
  drafts: readonly Draft[],
): Promise<void> {
  const records = drafts.map(validated);
  const shown = stack.shown.records;
  // What this phone has made itself, and has yet to send, is no copy.
  const isOwn = ({ kind, record }: TaggedRecord): boolean =>
    shown.isPending(kind, record.id) && !shown.isLocalCopy(kind, record.id);

  if (!shown.get('session', sessionId)) {
    // Where the phone has a record already, even from another copy, that version stays.
    const copied = records
      .filter((tagged) => !isOwn(tagged))
      .map((tagged) => versionsIn(stack.shown.tables, [tagged]).at(0) ?? tagged);
    await stack.layers.copies.put({ id: sessionId, records: copied });
    await stack.showLayers();
  }
  // A deletion in the queue has taken the session along.
  if (!stack.shown.records.get('session', sessionId)) await discardLocalCopy(stack, sessionId);
  await stack.releaseFiles(records);
}

export async function discardLocalCopy(stack: LayerStack, sessionId: string): Promise<void> {
  const { copies } = stack.layers;
  const copy = copies.find(sessionId);
  if (!copy) return;

  await copies.remove(sessionId);
  await stack.showLayers();
  await stack.releaseFiles(copy.records);
}
