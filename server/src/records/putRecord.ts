import type { RecordKey, TaggedRecord } from '../../../domain/records/kinds';
import { runOf, type Lap } from '../../../domain/records/session';
import type { Write } from '../../../domain/sync';
import { Refusal } from '../http/refusal';
import { EditStopped, type EditContext } from './editContext';
import { KIND_NAMES } from './kindNames';
import { mayArriveLater, resolveLinks } from './links';
import { signNote } from './notes';
import { numberSetup, repeatsStoredSetup, setupIsFixed } from './setups';
import type { StampSheet } from './stampSheet';

type Put = Exclude<Write, { action: 'remove' }>;

function keyOf({ kind, record }: TaggedRecord): RecordKey {
  return { kind, id: record.id };
}

/** While its session exists a run is made from it, whatever a phone sends. */
export function followsSession(stamps: StampSheet, { kind, id }: RecordKey): boolean {
  return kind === 'run' && stamps.stateOf({ kind: 'session', id }) === 'live';
}

/** The record with its links resolved, unless it is gone or has yet to arrive. */
function admit(stamps: StampSheet, write: Put): TaggedRecord {
  const key = keyOf(write);
  const state = stamps.stateOf(key);
  const isUpdate = write.action === 'update';
  if (state === 'removed' && (isUpdate || stamps.hasNewerChange(key))) {
    throw new EditStopped('deleted');
  }

  const isMissing = state === 'unknown' && isUpdate;
  if (isMissing && mayArriveLater(key.kind)) throw new EditStopped('waiting');
  // Links come first: a record is often missing because its session is deleted or still to come.
  const resolved = resolveLinks(stamps, write);
  if (isMissing) {
    throw new Refusal(404, `This changes ${KIND_NAMES[key.kind]} that was never saved.`, 'id');
  }
  return resolved;
}

/** A lap that moved would leave its notes behind in the other session. */
async function requireSameSession({ stores, scope }: EditContext, lap: Lap): Promise<void> {
  const [stored] = await stores.records.get(scope, 'lap', [lap.id]);
  if (stored.kind === 'lap' && stored.record.sessionId === lap.sessionId) return;
  throw new Refusal(400, 'A lap can’t move to another session.', 'sessionId');
}

/** Fills in the fields that the server decides. */
async function complete(context: EditContext, tagged: TaggedRecord): Promise<TaggedRecord> {
  const { kind, record } = tagged;
  if (kind === 'note') return { kind, record: await signNote(context, record) };
  if (kind === 'setup') return { kind, record: await numberSetup(context, record) };
  return tagged;
}

async function store(context: EditContext, tagged: TaggedRecord): Promise<void> {
  const { stores, scope, stamps, files } = context;
  const key = keyOf(tagged);
  files.requireUploaded(tagged);
  if (stamps.stateOf(key) === 'live') await files.releaseStored(key.kind, [key.id]);

  await stores.records.put(scope, tagged);
  stamps.markWritten(key);
  if (tagged.kind === 'session')
    await store(context, { kind: 'run', record: runOf(tagged.record) });
}

/** Applies a `create` or an `update`. */
export async function putRecord(
  context: EditContext,
  write: Put,
): Promise<'applied' | 'superseded'> {
  const { stamps, files } = context;
  const key = keyOf(write);
  const exists = stamps.stateOf(key) === 'live';
  if (followsSession(stamps, key)) return 'applied';
  if (exists && write.kind === 'lap') await requireSameSession(context, write.record);
  if (exists && write.kind === 'setup') {
    const isRepeat = write.action === 'create' && (await repeatsStoredSetup(context, write.record));
    if (!isRepeat) throw setupIsFixed();
    return 'applied';
  }

  const tagged = await complete(context, admit(stamps, write));
  if (stamps.hasNewerChange(key)) {
    files.release([tagged]);
    return 'superseded';
  }
  await store(context, tagged);
  return 'applied';
}
