import {
  RECORD_KINDS,
  type RecordKey,
  type RecordKind,
  type TaggedRecord,
} from '../../../../domain/records/kinds';
import { planRemoval, type Removal } from '../../../../domain/removal';
import type { Change, Write } from '../../../../domain/sync';
import { recordsIn, targetOf } from '../keys';
import { Table, type RowChanges } from './table';

/** A record of any kind. Tables hold only what has passed its kind's schema. */
export type Row = { id: string } & Record<string, unknown>;

export type Tables = Readonly<Record<RecordKind, Table<Row>>>;

export function tablesOf(tableOf: (kind: RecordKind) => Table<Row>): Tables {
  return Object.fromEntries(RECORD_KINDS.map((kind) => [kind, tableOf(kind)])) as Tables;
}

export function emptyTables(): Tables {
  return tablesOf(() => Table.of(new Map()));
}

/** These records as the tables have them, leaving out those that they lack. */
export function versionsIn(
  tables: Tables,
  items: readonly (RecordKey | TaggedRecord)[],
): TaggedRecord[] {
  return items.map(targetOf).flatMap(({ kind, id }) => {
    const record = tables[kind].get(id);
    return record ? [{ kind, record } as TaggedRecord] : [];
  });
}

export function changesByKind(changes: readonly Change[]): Map<RecordKind, RowChanges<Row>> {
  const byKind = new Map<RecordKind, Map<string, Row | null>>();
  for (const change of changes) {
    const rows = byKind.get(change.kind) ?? new Map<string, Row | null>();
    byKind.set(change.kind, rows);
    if (change.action === 'put') rows.set(change.record.id, change.record);
    else rows.set(change.id, null);
  }
  return byKind;
}

export function withChanges(tables: Tables, changes: readonly Change[]): Tables {
  const changed = { ...tables };
  for (const [kind, rows] of changesByKind(changes)) changed[kind] = tables[kind].with(rows);
  return changed;
}

export function withRecords(tables: Tables, records: readonly TaggedRecord[]): Tables {
  const puts = records.map((tagged): Change => ({ ...tagged, action: 'put' }));
  return withChanges(tables, puts);
}

export function removalFrom(tables: Tables, target: RecordKey): Promise<Removal> {
  return planRemoval(target, async ({ from, field }, targetIds) =>
    field === 'id'
      ? targetIds.filter((id) => tables[from].get(id))
      : targetIds.flatMap((id) => tables[from].where(field, id).map((row) => row.id)),
  );
}

export function withRemoval(tables: Tables, { removed, cleared }: Removal): Tables {
  const removals = removed.map((key): Change => ({ ...key, action: 'remove' }));
  const changed = { ...withChanges(tables, removals) };
  for (const { kind, id, field } of cleared) {
    const row = changed[kind].get(id);
    if (row) changed[kind] = changed[kind].with(new Map([[id, { ...row, [field]: null }]]));
  }
  return changed;
}

/** What the tables will hold once the server has taken this edit. */
export async function withWrites(tables: Tables, writes: readonly Write[]): Promise<Tables> {
  // A deletion beats every edit, so an update never brings a record back.
  const puts = writes.filter(
    (write) => write.action !== 'update' || tables[write.kind].get(write.record.id),
  );
  let result = withRecords(tables, recordsIn(puts));

  for (const write of writes) {
    if (write.action !== 'remove') continue;
    const removal = await removalFrom(result, write);
    if (removal.blockedBy.length === 0) result = withRemoval(result, removal);
  }
  return result;
}
