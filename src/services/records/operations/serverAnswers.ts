import { RECORD_KINDS } from '../../../../domain/records/kinds';
import type { ChangePage } from '../../../../domain/sync';
import type { LayerStack } from '../layers/layerStack';
import { afterDeletions } from '../layers/localCopies';
import { importedSessionOf } from '../queuedEdit';
import { versionsIn } from '../tables/tables';
import { noticeFor } from './editWording';
import { writeReceipt } from './importReceipts';

export async function takePage(stack: LayerStack, page: ChangePage): Promise<void> {
  const { copies, server } = stack.layers;
  if (page.cursor === server.cursor && !server.isPartial) return;
  stack.hasUnshownPages ||= page.changes.length > 0 || server.isPartial;

  for (const copy of copies.items) {
    const rest = await afterDeletions(copy, page.changes);
    if (rest === copy) continue;
    await (rest ? copies.put(rest) : copies.remove(copy.id));
    await stack.releaseFiles(copy.records);
  }

  // A newer server may know kinds that this release doesn't.
  const changes = page.changes
    .filter(({ kind }) => RECORD_KINDS.includes(kind))
    .filter((change) => change.action === 'put' || server.tables[change.kind].get(change.id));
  const replaced = versionsIn(server.tables, changes);
  await server.take({ ...page, changes });
  await stack.releaseFiles(replaced);
}

/**
 * A server that was restored from a backup numbers its changes from further back. This reads them
 * all again and resends what was in doubt. Records that the server has lost stay on the phone.
 */
export async function rewind({ layers }: LayerStack): Promise<void> {
  for (const edit of layers.queue.items) await layers.queue.put({ ...edit, answer: null });
  await layers.server.take({ changes: [], cursor: 0, hasMore: true });
}

async function retireAnsweredEdits(stack: LayerStack): Promise<void> {
  const { queue, server } = stack.layers;
  for (const edit of queue.items) {
    const { answer } = edit;
    if (!answer || (answer.outcome !== 'refused' && answer.cursor > server.cursor)) continue;

    const session = importedSessionOf(edit);
    if (session) await writeReceipt(stack, session, edit, answer);
    const notice = noticeFor(edit, answer);
    if (notice) await stack.options.onNotice(notice);
    await stack.reduceEdit(edit, []);
  }
}

async function retireLocalCopies(stack: LayerStack): Promise<void> {
  const { copies, server } = stack.layers;
  for (const copy of copies.items.filter(({ id }) => server.tables.session.get(id))) {
    await copies.remove(copy.id);
    await stack.releaseFiles(copy.records);
  }
}

/** Drops the edits and local copies that the server's copy has caught up with, and shows it. */
export async function settle(stack: LayerStack): Promise<void> {
  if (!stack.hasUnshownPages && !stack.layers.queue.items.some((edit) => edit.answer)) return;

  await retireAnsweredEdits(stack);
  await retireLocalCopies(stack);
  await stack.showLayers();
}

export async function refuse(stack: LayerStack, editId: string, message: string): Promise<void> {
  await stack.amendEdit(editId, () => ({ answer: { outcome: 'refused', message } }));
  await settle(stack);
}
