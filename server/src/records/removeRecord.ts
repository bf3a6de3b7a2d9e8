import { RECORD_KINDS, type RecordKey } from '../../../domain/records/kinds';
import { planRemoval, type Removal } from '../../../domain/removal';
import { Refusal } from '../http/refusal';
import type { EditContext } from './editContext';
import { requireOwnNote } from './notes';
import { followsSession } from './putRecord';
import { setupIsFixed } from './setups';

function plan({ stores, scope }: EditContext, key: RecordKey): Promise<Removal> {
  return planRemoval(key, async ({ from, field }, targetIds) => {
    const pointing = await stores.records.listHolding(scope, from, field, targetIds);
    return pointing.map(({ id }) => id);
  });
}

async function clearLinks(
  { stores, scope, stamps }: EditContext,
  cleared: Removal['cleared'],
): Promise<void> {
  const ids = cleared.map(({ id }) => id);
  stamps.load(await stores.feed.getStamps(scope, ids));
  for (const { field, ...key } of cleared) {
    await stores.records.clearField(scope, key, field);
    stamps.markTouched(key);
  }
}

async function removeAll(context: EditContext, removed: RecordKey[]): Promise<void> {
  const { stores, scope, stamps, files } = context;
  // In reverse, a record goes before those that it points at.
  for (const kind of RECORD_KINDS.toReversed()) {
    const ids = removed.filter((key) => key.kind === kind).map(({ id }) => id);
    if (ids.length === 0) continue;
    await files.releaseStored(kind, ids);
    await stores.records.remove(scope, kind, ids);
  }
  for (const key of removed) stamps.markRemoved(key);
}

/** Still noted, since only a `create` made after a record's last deletion may bring it in. */
async function removeAbsent(context: EditContext, key: RecordKey): Promise<void> {
  const { stamps } = context;
  if (!stamps.hasNewerChange(key)) stamps.markRemoved(key);

  // A session that went with its driver or kart has left its run behind.
  const run: RecordKey = { kind: 'run', id: key.id };
  if (key.kind === 'session' && stamps.stateOf(run) === 'live') await removeAll(context, [run]);
}

/** Applies a `remove`. It beats every edit, however old it is. */
export async function removeRecord(context: EditContext, key: RecordKey): Promise<void> {
  const { stores, scope, stamps } = context;
  if (followsSession(stamps, key)) return;
  if (stamps.stateOf(key) !== 'live') return removeAbsent(context, key);

  if (key.kind === 'setup') throw setupIsFixed();
  if (key.kind === 'note') await requireOwnNote(context, key.id);
  const { removed, cleared, blockedBy } = await plan(context, key);
  if (blockedBy.length > 0) {
    throw new Refusal(409, 'Sessions still use this. Change or delete them first.');
  }

  if (key.kind === 'driver') await stores.teams.unlinkDriver(scope.id, key.id);
  await clearLinks(context, cleared);
  await removeAll(context, removed);
}
