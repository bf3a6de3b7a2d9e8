import type { RecordKey } from '../../../domain/records/kinds';
import { storageKeysOf } from '../../../domain/references';
import type { EditReply } from '../../../domain/sync';
import { Failure, isFailure } from '../../lib/errors';
import { recordsIn, recordsNamedBy } from '../records/keys';
import { needsUpload, type QueuedEdit } from '../records/queuedEdit';
import type { RecordBook } from '../records/recordBook';
import type { Records } from '../records/records';
import type { SyncedBook } from '../records/syncedBook';
import { HeldEdits } from './heldEdits';
import { withoutMissingLaps } from './missingLaps';

const FILE_FIELDS = ['rawKey', 'sampleKey', 'storageKey'];
// A server that keeps losing a file must not use up the phone's data plan.
const MAX_UPLOAD_ROUNDS = 5;
// No screen shows an edit whose session has left the phone, so nobody else could end its wait.
const MAX_WAIT_FOR_SESSION_MS = 30 * 24 * 60 * 60_000;

/** The server sweeps files that no record has claimed, as after weeks offline in mid-import. */
function lacksFile({ status, field = '' }: Failure): boolean {
  return status === 409 && FILE_FIELDS.includes(field);
}

function toUploadAgain({ writes, uploads, uploadRounds }: QueuedEdit): Partial<QueuedEdit> {
  const sizesBytes = new Map(uploads.map((upload) => [upload.storageKey, upload.sizeBytes]));
  return {
    uploads: storageKeysOf(recordsIn(writes)).map((storageKey) => ({
      storageKey,
      sizeBytes: sizesBytes.get(storageKey) ?? 0,
    })),
    uploadedCount: 0,
    uploadRounds: uploadRounds + 1,
  };
}

function afterReply(edit: QueuedEdit, reply: EditReply, records: Records): Partial<QueuedEdit> {
  const { outcome, cursor } = reply;
  if (outcome !== 'waiting') return { answer: { outcome, cursor } };
  const writes = withoutMissingLaps(edit.writes, records);
  return writes.length > 0 ? { writes } : { answer: { outcome: 'deleted', cursor } };
}

/** Whether the edit names a handed-over record, or the session of an import that was refused. */
function needsRecordToCome(book: RecordBook, { writes }: QueuedEdit): boolean {
  const { records, receipts } = book.state.getState();
  const isRefusedImport = ({ kind, id }: RecordKey): boolean =>
    !records.get(kind, id) &&
    receipts.some((r) => r.outcome === 'refused' && [r.id, ...r.lapIds].includes(id));

  return writes
    .filter((write) => write.action !== 'remove')
    .flatMap(recordsNamedBy)
    .some((named) => records.isLocalCopy(named.kind, named.id) || isRefusedImport(named));
}

/** Resolves with whether the server has had its last word on the edit. */
async function sendEdit({ book, calls, nowMs }: SyncedBook, edit: QueuedEdit): Promise<boolean> {
  const { id, writes, madeAtMs } = edit;
  try {
    const ageMs = Math.max(0, nowMs() - madeAtMs);
    const reply = await calls.sendEdit({ id, ageMs, writes });
    if (reply.outcome === 'waiting' && ageMs > MAX_WAIT_FOR_SESSION_MS)
      throw new Failure('refused', 'Its session never reached the team.');
    await book.amend(id, (now) => afterReply(now, reply, book.records()));
    return reply.outcome !== 'waiting';
  } catch (error) {
    if (!isFailure(error, 'refused')) throw error;
    if (lacksFile(error) && edit.uploadRounds < MAX_UPLOAD_ROUNDS) {
      await book.amend(id, toUploadAgain);
      return false;
    }
    await book.refuse(id, error.message);
    return true;
  }
}

/** Sends the queued edits in order, passing over those that must wait. */
export async function sendQueue(synced: SyncedBook): Promise<void> {
  const { book } = synced;
  const held = new HeldEdits();

  for (const { id } of book.queue()) {
    // Read afresh, since the user may have cancelled it while the one before was on its way.
    const edit = book.queue().find((queued) => queued.id === id);
    if (!edit || edit.answer) continue;

    const mustWait = needsUpload(edit) || held.holdsUp(edit) || needsRecordToCome(book, edit);
    if (mustWait || !(await sendEdit(synced, edit))) held.add(edit);
  }
}
