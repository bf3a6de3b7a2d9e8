import type { TaggedRecord } from '../../../domain/records/kinds';
import type { Change } from '../../../domain/sync';
import { keyOf } from './keys';
import {
  emptyTables,
  removalFrom,
  versionsIn,
  withRecords,
  withRemoval,
  type Tables,
} from './tables';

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
