import type { RecordKey, RecordKind, RecordOf, TaggedRecord } from '../../../domain/records/kinds';
import { keyOf } from './keys';
import type { Records } from './records';
import { emptyTables, withRecords, withRemoval, type Tables } from './tables/tables';

export function snapshotOf(
  tables: Tables,
  pendingKeys: ReadonlySet<string>,
  localCopies: RecordKey[],
): Records {
  const localCopyKeys = new Set(localCopies.map(keyOf));
  let withoutCopies: Records | undefined;
  return {
    list: <Kind extends RecordKind>(kind: Kind) => tables[kind].list() as RecordOf<Kind>[],
    get: <Kind extends RecordKind>(kind: Kind, id: string | null) =>
      id === null ? undefined : (tables[kind].get(id) as RecordOf<Kind> | undefined),
    where: <Kind extends RecordKind>(kind: Kind, field: string, value: string) =>
      tables[kind].where(field, value) as RecordOf<Kind>[],
    isPending: (kind, id) => pendingKeys.has(keyOf({ kind, id })),
    isLocalCopy: (kind, id) => localCopyKeys.has(keyOf({ kind, id })),
    withoutCopies() {
      const removal = { removed: localCopies, cleared: [], blockedBy: [] };
      withoutCopies ??= snapshotOf(withRemoval(tables, removal), pendingKeys, []);
      return withoutCopies;
    },
  };
}

/** Exactly these records, with nothing pending. */
export function recordsOf(records: readonly TaggedRecord[]): Records {
  return snapshotOf(withRecords(emptyTables(), records), new Set(), []);
}
