import { isFailure, type Failure } from '../../lib/errors';
import type { RecordCalls } from '../api/recordCalls';
import { recordsNamedBy } from '../records/keys';
import { needsUpload, type QueuedEdit } from '../records/queuedEdit';
import type { RecordBook } from '../records/recordBook';
import { HeldEdits } from './heldEdits';

const FILE_FIELD = /(rawKey|sampleKey|storageKey)$/;
// A server that keeps losing a file must not use up the phone's data plan.
const MAX_UPLOAD_ROUNDS = 5;

/** A record book and its counterpart on the server. */
export interface Link {
  book: RecordBook;
  calls: RecordCalls;
  nowMs: () => number;
}

/** The server sweeps files that no record has claimed, as after days offline in mid-import. */
function lacksFile({ status, field }: Failure): boolean {
  return status === 409 && FILE_FIELD.test(field ?? '');
}

function needsHandedOverRecord({ book }: Link, { writes }: QueuedEdit): boolean {
  return writes
    .flatMap(recordsNamedBy)
    .some(({ kind, id }) => book.records().isLocalCopy(kind, id));
}

/** Resolves with whether the server has had its last word on the edit. */
async function sendEdit({ book, calls, nowMs }: Link, edit: QueuedEdit): Promise<boolean> {
  const { id, writes, madeAtMs } = edit;
  try {
    const ageMs = Math.max(0, nowMs() - madeAtMs);
    const { outcome, cursor } = await calls.sendEdit({ id, ageMs, writes });
    if (outcome === 'waiting') return false;
    await book.amend(id, () => ({ answer: { outcome, cursor } }));
  } catch (error) {
    if (!isFailure(error, 'refused')) throw error;
    if (lacksFile(error) && edit.uploads.length > 0 && edit.uploadRounds < MAX_UPLOAD_ROUNDS) {
      await book.amend(id, () => ({ uploadedCount: 0, uploadRounds: edit.uploadRounds + 1 }));
      return false;
    }
    await book.amend(id, () => ({ answer: { outcome: 'refused', message: error.message } }));
    await book.settle();
  }
  return true;
}

async function sendQueue(link: Link): Promise<void> {
  const queue = (): readonly QueuedEdit[] => link.book.state.getState().queue;
  const held = new HeldEdits();

  for (const { id } of queue()) {
    // Read afresh, since the user may have withdrawn it while the one before was on its way.
    const edit = queue().find((queued) => queued.id === id);
    if (!edit || edit.answer) continue;

    const mustWait = needsUpload(edit) || held.holdsUp(edit) || needsHandedOverRecord(link, edit);
    if (mustWait || !(await sendEdit(link, edit))) held.add(edit);
  }
}

/** Resolves with whether anything was new. */
async function pullChanges({ book, calls }: Link): Promise<boolean> {
  const cursorBefore = book.cursor();
  let hasMore = true;
  while (hasMore) {
    const page = await calls.changesAfter(book.cursor());
    await book.takePage(page);
    hasMore = page.hasMore;
  }
  await book.settle();
  return book.cursor() !== cursorBefore;
}

/** Sends the queue in order, then reads the server's changes. */
export async function exchange(link: Link): Promise<void> {
  try {
    await sendQueue(link);
  } catch (error) {
    // An edit that the server chokes on must not hide the team's work.
    if (isFailure(error, 'server')) await pullChanges(link);
    throw error;
  }

  // What has just arrived may be what a held edit was waiting for.
  const hasNews = await pullChanges(link);
  if (hasNews && link.book.state.getState().queue.some((edit) => !needsUpload(edit)))
    await exchange(link);
}
