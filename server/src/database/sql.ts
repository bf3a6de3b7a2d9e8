import { getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/** Unlike `inArray` it takes one parameter, so it can be prepared and has no limit on `values`. */
export function isAnyOf(column: PgColumn, values: string[] | Placeholder): SQL {
  return sql`${column} = any(${Array.isArray(values) ? sql.param(values) : values})`;
}

/** The `set` of an upsert that replaces the whole row. */
export function insertedValues(table: PgTable): Record<string, SQL> {
  return Object.fromEntries(
    Object.entries(getTableColumns(table)).map(([field, { name }]) => [
      field,
      sql`excluded.${sql.identifier(toSnakeCase(name))}`,
    ]),
  );
}
