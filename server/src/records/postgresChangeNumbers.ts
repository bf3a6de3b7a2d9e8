import { and, eq, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { users } from '../database/tables/accounts';
import { memberships } from '../database/tables/memberships';
import { teams } from '../database/tables/teams';
import type { FeedStore } from './recordStores';

const isUsersTeam = and(
  eq(teams.id, sql.placeholder('scopeId')),
  eq(memberships.teamId, teams.id),
  eq(memberships.userId, sql.placeholder('userId')),
);

const isUsersAccount = and(
  eq(users.id, sql.placeholder('scopeId')),
  eq(users.id, sql.placeholder('userId')),
);

/** The last number is kept in the team's or user's own row, so raising it locks that row. */
export function postgresChangeNumbers(
  db: NodePgDatabase,
): Pick<FeedStore, 'takeNumber' | 'lastNumber'> {
  const select = {
    team: db
      .select({ number: teams.lastChangeNumber })
      .from(teams)
      .innerJoin(memberships, isUsersTeam)
      .prepare('select_team_number'),
    user: db
      .select({ number: users.lastChangeNumber })
      .from(users)
      .where(isUsersAccount)
      .prepare('select_user_number'),
  };
  const raise = {
    team: db
      .update(teams)
      .set({ lastChangeNumber: sql`${teams.lastChangeNumber} + 1` })
      .from(memberships)
      .where(isUsersTeam)
      .returning({ number: teams.lastChangeNumber, role: memberships.role })
      .prepare('raise_team_number'),
    user: db
      .update(users)
      .set({ lastChangeNumber: sql`${users.lastChangeNumber} + 1` })
      .where(isUsersAccount)
      .returning({ number: users.lastChangeNumber, role: sql<null>`null` })
      .prepare('raise_user_number'),
  };

  return {
    takeNumber: async ({ type, id }, userId) =>
      (await raise[type].execute({ scopeId: id, userId })).at(0),
    lastNumber: async ({ type, id }, userId) =>
      (await select[type].execute({ scopeId: id, userId })).at(0)?.number,
  };
}
