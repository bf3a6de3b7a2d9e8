import { getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import {
  foreignKey,
  index,
  primaryKey,
  uuid,
  type ExtraConfigColumn,
  type PgColumn,
  type PgTable,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { teams } from './teams';

// Both call the owner's column `scopeId`, so that one store serves team and personal records.
export const teamKey = {
  scopeId: uuid('team_id')
    .notNull()
    .references(() => teams.id, { onDelete: 'cascade' }),
  id: uuid().notNull(),
};

export const userKey = {
  scopeId: uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  id: uuid().notNull(),
};

interface KeyColumns {
  scopeId: PgColumn;
  id: PgColumn;
}

export type RecordTable = PgTable & KeyColumns;

/** Phones make the ids, so an id means something only within its team or account. */
export function keyOf({ scopeId, id }: KeyColumns): PgTableExtraConfigValue {
  return primaryKey({ columns: [scopeId, id] });
}

function nameOf(column: ExtraConfigColumn): string {
  return `${getTableName(column.table)}_${toSnakeCase(column.name)}`;
}

/** A foreign key that can't leave the team, with the index that deleting its target needs. */
export function link(
  { scopeId }: KeyColumns,
  column: ExtraConfigColumn,
  target: KeyColumns,
): PgTableExtraConfigValue[] {
  return [
    foreignKey({
      name: `${nameOf(column)}_fk`,
      columns: [scopeId, column],
      foreignColumns: [target.scopeId, target.id],
    }),
    index(nameOf(column)).on(column),
  ];
}
