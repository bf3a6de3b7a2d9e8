import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { insertedValues, isAnyOf } from '../database/sql';
import { users } from '../database/tables/accounts';
import { teamReplies, teamStamps, userReplies, userStamps } from '../database/tables/feeds';
import { teams } from '../database/tables/teams';
import type { FeedStore, Scope } from './recordStores';

const scopeId = sql.placeholder('scopeId');

function counterOf(
  db: NodePgDatabase,
  type: Scope['type'],
): Pick<FeedStore, 'takeNumber' | 'lastNumber'> {
  const table = type === 'team' ? teams : users;
  const fields = { number: table.lastChangeNumber };
  const select = db
    .select(fields)
    .from(table)
    .where(eq(table.id, scopeId))
    .prepare(`select_${type}_number`);
  const raise = db
    .update(table)
    .set({ lastChangeNumber: sql`${table.lastChangeNumber} + 1` })
    .where(eq(table.id, scopeId))
    .returning(fields)
    .prepare(`raise_${type}_number`);

  return {
    takeNumber: async ({ id }) => (await raise.execute({ scopeId: id })).at(0)?.number,
    lastNumber: async ({ id }) => (await select.execute({ scopeId: id })).at(0)?.number ?? 0,
  };
}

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
): Pick<FeedStore, 'getReply' | 'putReply'> {
  const table = type === 'team' ? teamReplies : userReplies;
  const id = sql.placeholder('editId');
  const select = db
    .select({ outcome: table.outcome, cursor: table.cursor })
    .from(table)
    .where(and(eq(table.scopeId, scopeId), eq(table.id, id)))
    .prepare(`select_${type}_reply`);
  const insert = db
    .insert(table)
    .values({ scopeId, id, outcome: sql.placeholder('outcome'), cursor: sql.placeholder('cursor') })
    .prepare(`insert_${type}_reply`);

  return {
    getReply: async (scope, editId) => (await select.execute({ scopeId: scope.id, editId })).at(0),
    async putReply(scope, editId, reply) {
      await insert.execute({ scopeId: scope.id, editId, ...reply });
    },
  };
}

/** Teams and users each have their own set of the same tables. */
export function postgresFeed(db: NodePgDatabase): FeedStore {
  const feedOf = (type: Scope['type']): FeedStore => ({
    ...counterOf(db, type),
    ...stampsOf(db, type),
    ...repliesOf(db, type),
  });
  const feeds = { team: feedOf('team'), user: feedOf('user') };

  return {
    takeNumber: (scope) => feeds[scope.type].takeNumber(scope),
    lastNumber: (scope) => feeds[scope.type].lastNumber(scope),
    getStamps: (scope, ids) => feeds[scope.type].getStamps(scope, ids),
    putStamps: (scope, stamps) => feeds[scope.type].putStamps(scope, stamps),
    listStampsAfter: (scope, after, count) =>
      feeds[scope.type].listStampsAfter(scope, after, count),
    getReply: (scope, editId) => feeds[scope.type].getReply(scope, editId),
    putReply: (scope, editId, reply) => feeds[scope.type].putReply(scope, editId, reply),
  };
}
