import { RECORD_KINDS } from '../../../domain/records/kinds';
import type { ChangePage } from '../../../domain/sync';
import { noticeFor } from './editWording';
import type { Ledger } from './ledger';
import { afterDeletions } from './localCopies';
import { importedSessionOf } from './queuedEdit';
import { writeReceipt } from './receipts';
import { versionsIn } from './tables';

/** Stores a page of the server's changes. `settle` shows them. */
export async function takePage(ledger: Ledger, page: ChangePage): Promise<void> {
  const { copies, server } = ledger.layers;
  if (page.cursor === server.cursor && !server.isPartial) return;
  ledger.hasUnshownPages ||= page.changes.length > 0 || server.isPartial;

  for (const copy of copies.items) {
    const rest = await afterDeletions(copy, page.changes);
    if (rest === copy) continue;
    await (rest ? copies.put(rest) : copies.remove(copy.id));
    await ledger.releaseFiles(copy.records);
  }

  // A newer server may know kinds that this release doesn't.
  const changes = page.changes
    .filter(({ kind }) => RECORD_KINDS.includes(kind))
    .filter((change) => change.action === 'put' || server.tables[change.kind].get(change.id));
  const replaced = versionsIn(server.tables, changes);
  await server.take({ ...page, changes });
  await ledger.releaseFiles(replaced);
}

/**
 * A server that was restored from a backup numbers its changes from further back. This reads them
 * all again and resends what was in doubt. Records that the server has lost stay on the phone.
 */
export async function rewind({ layers }: Ledger): Promise<void> {
  for (const edit of layers.queue.items) await layers.queue.put({ ...edit, answer: null });
  await layers.server.take({ changes: [], cursor: 0, hasMore: true });
}

async function retireAnsweredEdits(ledger: Ledger): Promise<void> {
  const { queue, server } = ledger.layers;
  for (const edit of queue.items) {
    const { answer } = edit;
    if (!answer || (answer.outcome !== 'refused' && answer.cursor > server.cursor)) continue;

    const session = importedSessionOf(edit);
    if (session) await writeReceipt(ledger, session, edit, answer);
    const notice = noticeFor(edit, answer);
    if (notice) await ledger.options.onNotice(notice);
    await ledger.reduceEdit(edit, []);
  }
}

async function retireLocalCopies(ledger: Ledger): Promise<void> {
  const { copies, server } = ledger.layers;
  for (const copy of copies.items.filter(({ id }) => server.tables.session.get(id))) {
    await copies.remove(copy.id);
    await ledger.releaseFiles(copy.records);
  }
}

/** Drops the edits and local copies that the server's copy has caught up with, and shows it. */
export async function settle(ledger: Ledger): Promise<void> {
  if (!ledger.hasUnshownPages && !ledger.layers.queue.items.some((edit) => edit.answer)) return;

  await retireAnsweredEdits(ledger);
  await retireLocalCopies(ledger);
  await ledger.redraw();
}

export async function refuse(ledger: Ledger, editId: string, message: string): Promise<void> {
  await ledger.amendEdit(editId, () => ({ answer: { outcome: 'refused', message } }));
  await settle(ledger);
}
