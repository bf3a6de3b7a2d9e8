import { and, eq, getTableColumns, gt, sql, type SQL } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { insertedValues, isAnyOf } from '../database/sql';
import { teamReplies, teamStamps, userReplies, userStamps } from '../database/tables/feeds';
import { postgresChangeNumbers } from './postgresChangeNumbers';
import type { FeedStore, Scope } from './recordStores';

const scopeId = sql.placeholder('scopeId');

function stampsOf(
  db: NodePgDatabase,
  type: Scope['type'],
): Pick<FeedStore, 'getStamps' | 'putStamps' | 'listStampsAfter'> {
  const table = type === 'team' ? teamStamps : userStamps;
  const { scopeId: scopeColumn, ...fields } = getTableColumns(table);
  const isLater = and(eq(scopeColumn, scopeId), gt(table.changeNumber, sql.placeholder('after')));
  const pageEnd = sql`(select max(change_number) from (
    select ${table.changeNumber} from ${table} where ${isLater}
    order by 1 limit ${sql.placeholder('count')}) as page)`;

  const selectPage = db
    .select(fields)
    .from(table)
    .where(and(isLater, sql`${table.changeNumber} <= ${pageEnd}`))
    .orderBy(table.changeNumber)
    .prepare(`select_${type}_page`);
  const select = db
    .select(fields)
    .from(table)
    .where(and(eq(scopeColumn, scopeId), isAnyOf(table.id, sql.placeholder('ids'))))
    .prepare(`select_${type}_stamps`);
  // As one JSON parameter, since a deletion can change more stamps than a query has parameters.
  const upsert = db
    .insert(table)
    .select(
      sql`select ${scopeId}::uuid, * from json_to_recordset(${sql.placeholder('json')}) as stamp(
        id uuid, kind text, "changeNumber" bigint, "editedAt" timestamptz, "senderId" uuid,
        removed boolean)`,
    )
    .onConflictDoUpdate({ target: [table.id, scopeColumn, table.kind], set: insertedValues(table) })
    .prepare(`upsert_${type}_stamps`);

  return {
    listStampsAfter: ({ id }, after, count) => selectPage.execute({ scopeId: id, after, count }),
    getStamps: ({ id }, ids) => select.execute({ scopeId: id, ids }),
    async putStamps({ id }, stamps) {
      await upsert.execute({ scopeId: id, json: JSON.stringify(stamps) });
    },
  };
}

function repliesOf(
  db: NodePgDatabase,
  type: Scope['type'],
): Pick<FeedStore, 'addReply' | 'replaceReply'> {
  const table = type === 'team' ? teamReplies : userReplies;
  const isReplyTo = (scope: Scope, editId: string): SQL | undefined =>
    and(eq(table.scopeId, scope.id), eq(table.id, editId));
  const insert = db
    .insert(table)
    .values({
      scopeId,
      id: sql.placeholder('editId'),
      outcome: sql.placeholder('outcome'),
      cursor: sql.placeholder('cursor'),
    })
    .onConflictDoNothing()
    .prepare(`insert_${type}_reply`);

  return {
    async addReply(scope, editId, reply) {
      const { rowCount } = await insert.execute({ scopeId: scope.id, editId, ...reply });
      if (rowCount === 1) return undefined;
      const fields = { outcome: table.outcome, cursor: table.cursor };
      return (await db.select(fields).from(table).where(isReplyTo(scope, editId))).at(0);
    },
    async replaceReply(scope, editId, reply) {
      await db.update(table).set(reply).where(isReplyTo(scope, editId));
    },
  };
}

/** Teams and users each have their own set of the same tables. */
export function postgresFeed(db: NodePgDatabase): FeedStore {
  const stamps = { team: stampsOf(db, 'team'), user: stampsOf(db, 'user') };
  const replies = { team: repliesOf(db, 'team'), user: repliesOf(db, 'user') };

  return {
    ...postgresChangeNumbers(db),
    getStamps: (scope, ids) => stamps[scope.type].getStamps(scope, ids),
    putStamps: (scope, changed) => stamps[scope.type].putStamps(scope, changed),
    listStampsAfter: (scope, after, count) =>
      stamps[scope.type].listStampsAfter(scope, after, count),
    addReply: (scope, editId, reply) => replies[scope.type].addReply(scope, editId, reply),
    replaceReply: (scope, editId, reply) => replies[scope.type].replaceReply(scope, editId, reply),
  };
}
