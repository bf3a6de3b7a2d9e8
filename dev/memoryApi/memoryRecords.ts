import { RECORD_KINDS, type TaggedRecord } from '../../domain/records/kinds';
import type { Role } from '../../domain/roles';
import type { FeedStore, RecordStore, Scope } from '../../server/src/records/recordStores';
import { tagRecord } from '../../server/src/records/tagRecord';
import type { MemoryTables } from '../../test/server/memoryTables';

function fieldOf({ record }: TaggedRecord, field: string): unknown {
  const fields: Record<string, unknown> = record;
  return fields[field];
}

export function memoryRecords({ records }: MemoryTables): RecordStore {
  return {
    get: async (scope, kind, ids) =>
      ids.flatMap((id) => records.get(`${scope.id}/${kind}/${id}`) ?? []),
    async listHolding(scope, kind, field, values) {
      const wanted = new Set<unknown>(values);
      return records
        .list(`${scope.id}/${kind}/`)
        .map((tagged) => ({ id: tagged.record.id, value: fieldOf(tagged, field) }))
        .filter(({ value }) => wanted.has(value));
    },
    put: async (scope, tagged) =>
      records.set(`${scope.id}/${tagged.kind}/${tagged.record.id}`, tagged),
    async clearField(scope, { kind, id }, field) {
      const key = `${scope.id}/${kind}/${id}`;
      const stored = records.get(key);
      if (stored) records.set(key, tagRecord(kind, { ...stored.record, [field]: null }));
    },
    async remove(scope, kind, ids) {
      for (const id of ids) records.remove(`${scope.id}/${kind}/${id}`);
    },
  };
}

export function memoryFeed(tables: MemoryTables): FeedStore {
  const { lastNumbers, stamps, replies } = tables;

  /** Null in the user's own scope, and undefined where the user doesn't belong. */
  function roleIn({ type, id }: Scope, userId: string): Role | null | undefined {
    if (type === 'team') return tables.memberships.get(`${id}/${userId}`)?.role;
    return id === userId && tables.accounts.get(id) ? null : undefined;
  }

  return {
    async takeNumber(scope, userId) {
      const role = roleIn(scope, userId);
      if (role === undefined) return undefined;
      const number = (lastNumbers.get(scope.id) ?? 0) + 1;
      lastNumbers.set(scope.id, number);
      return { number, role };
    },
    lastNumber: async (scope, userId) =>
      roleIn(scope, userId) === undefined ? undefined : (lastNumbers.get(scope.id) ?? 0),

    getStamps: async (scope, ids) =>
      ids.flatMap((id) =>
        RECORD_KINDS.flatMap((kind) => stamps.get(`${scope.id}/${kind}/${id}`) ?? []),
      ),
    async putStamps(scope, changed) {
      for (const stamp of changed) stamps.set(`${scope.id}/${stamp.kind}/${stamp.id}`, stamp);
    },
    async listStampsAfter(scope, after, count) {
      const later = stamps
        .list(scope.id)
        .filter(({ changeNumber }) => changeNumber > after)
        .sort((a, b) => a.changeNumber - b.changeNumber);
      const pageEnd = later.at(count - 1)?.changeNumber ?? Infinity;
      return later.filter(({ changeNumber }) => changeNumber <= pageEnd);
    },

    async addReply(scope, editId, reply) {
      const first = replies.get(`${scope.id}/${editId}`);
      if (!first) replies.set(`${scope.id}/${editId}`, reply);
      return first;
    },
    replaceReply: async (scope, editId, reply) => replies.set(`${scope.id}/${editId}`, reply),
  };
}
