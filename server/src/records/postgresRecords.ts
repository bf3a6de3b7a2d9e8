import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { RecordKind } from '../../../domain/records/kinds';
import { insertedValues, isAnyOf } from '../database/sql';
import type { RecordStore } from './recordStores';
import { RECORD_TABLES } from './recordTables';
import { tagRecord } from './tagRecord';

interface Statements {
  select: { execute(values: { scopeId: string; ids: string[] }): Promise<object[]> };
  upsert: { execute(row: { scopeId: string }): Promise<unknown> };
}

function prepareStatements(db: NodePgDatabase, kind: RecordKind): Statements {
  const table = RECORD_TABLES[kind];
  const columns = getTableColumns(table);
  const { scopeId, ...recordFields } = columns;
  const placeholders = Object.keys(columns).map((field) => [field, sql.placeholder(field)]);

  return {
    select: db
      .select(recordFields)
      .from(table)
      .where(
        and(eq(scopeId, sql.placeholder('scopeId')), isAnyOf(table.id, sql.placeholder('ids'))),
      )
      .prepare(`select_${kind}`),
    upsert: db
      .insert(table)
      .values(Object.fromEntries(placeholders))
      .onConflictDoUpdate({ target: [scopeId, table.id], set: insertedValues(table) })
      .prepare(`upsert_${kind}`),
  };
}

export function postgresRecords(db: NodePgDatabase): RecordStore {
  const prepared: Partial<Record<RecordKind, Statements>> = {};
  const statementsFor = (kind: RecordKind): Statements =>
    (prepared[kind] ??= prepareStatements(db, kind));

  return {
    async get(scope, kind, ids) {
      const rows = await statementsFor(kind).select.execute({ scopeId: scope.id, ids });
      return rows.map((row) => tagRecord(kind, row));
    },
    async listHolding(scope, kind, field, values) {
      const table = RECORD_TABLES[kind];
      const column = getTableColumns(table)[field];
      return db
        .select({ id: sql<string>`${table.id}`, value: column })
        .from(table)
        .where(and(eq(table.scopeId, scope.id), isAnyOf(column, values)));
    },
    async put(scope, { kind, record }) {
      await statementsFor(kind).upsert.execute({ ...record, scopeId: scope.id });
    },
    async clearField(scope, { kind, id }, field) {
      const table = RECORD_TABLES[kind];
      await db
        .update(table)
        .set({ [field]: null })
        .where(and(eq(table.scopeId, scope.id), eq(table.id, id)));
    },
    async remove(scope, kind, ids) {
      const table = RECORD_TABLES[kind];
      await db.delete(table).where(and(eq(table.scopeId, scope.id), isAnyOf(table.id, ids)));
    },
  };
}
