import type { RecordKey, RecordKind, TaggedRecord } from '../../../../domain/records/kinds';
import type { Change, Write } from '../../../../domain/sync';
import { keyOf, recordsNamedBy } from '../keys';
import type { Records } from '../records';
import {
  emptyTables,
  removalFrom,
  versionsIn,
  withRecords,
  withRemoval,
  type Tables,
} from '../tables/tables';

/** A session that a team-mate handed over, with the records that it needs. Never uploaded. */
export interface LocalCopy {
  /** The session's id. */
  id: string;
  records: TaggedRecord[];
}

/** The copies' records that the server doesn't have. Where it has one, its own is shown. */
export function localOnlyRecords(copies: readonly LocalCopy[], server: Tables): TaggedRecord[] {
  return copies
    .flatMap((copy) => copy.records)
    .filter(({ kind, record }) => !server[kind].get(record.id));
}

/** The server lets these wait for their session. It refuses any other link to a record it lacks. */
const KINDS_THAT_WAIT: readonly RecordKind[] = ['note', 'lapValidity', 'conditions'];

/** The local copies that this write changes or points at, and so can't be sent without. */
export function copiesNeededBy(write: Write, records: Records): RecordKey[] {
  if (KINDS_THAT_WAIT.includes(write.kind)) return [];
  const [written, ...linked] = recordsNamedBy(write);
  // A setup is never changed, so one with a copy's id has been made on this phone too.
  const needed = write.kind === 'setup' ? linked : [written, ...linked];
  return needed.filter(({ kind, id }) => records.isLocalCopy(kind, id));
}

/** The copy after the team's deletions among `changes`. Null when its session goes with them. */
export async function afterDeletions(
  copy: LocalCopy,
  changes: readonly Change[],
): Promise<LocalCopy | null> {
  const keys = new Set(copy.records.map(keyOf));
  const deletions = changes
    .filter((change) => change.action === 'remove')
    .filter((change) => keys.has(keyOf(change)));
  if (deletions.length === 0) return copy;

  let tables = withRecords(emptyTables(), copy.records);
  for (const key of deletions) tables = withRemoval(tables, await removalFrom(tables, key));
  if (!tables.session.get(copy.id)) return null;
  return { ...copy, records: versionsIn(tables, copy.records) };
}
