import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { users } from '../database/tables/accounts';
import { memberships } from '../database/tables/memberships';
import { teams } from '../database/tables/teams';
import type { TeamStore } from './teamStore';

const teamFields = {
  id: teams.id,
  name: teams.name,
  inviteCode: teams.inviteCode,
  inviteRoles: teams.inviteRoles,
};

const memberFields = {
  userId: memberships.userId,
  displayName: users.displayName,
  role: memberships.role,
  driverId: memberships.driverId,
};

function isMembership(teamId: string | Placeholder, userId: string | Placeholder): SQL | undefined {
  return and(eq(memberships.teamId, teamId), eq(memberships.userId, userId));
}

export function postgresTeams(db: NodePgDatabase): TeamStore {
  const selectRole = db
    .select({ role: memberships.role })
    .from(memberships)
    .where(isMembership(sql.placeholder('teamId'), sql.placeholder('userId')))
    .prepare('select_role');
  const selectTeams = db
    .select(teamFields)
    .from(teams)
    .innerJoin(memberships, eq(memberships.teamId, teams.id))
    .where(eq(memberships.userId, sql.placeholder('userId')))
    .prepare('select_teams');
  const selectMembers = db
    .select(memberFields)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.teamId, sql.placeholder('teamId')))
    .prepare('select_members');

  return {
    async lock(teamId) {
      const query = db.select(teamFields).from(teams).where(eq(teams.id, teamId));
      return (await query.for('update')).at(0);
    },
    async findByInviteCode(inviteCode) {
      const found = await db.select(teamFields).from(teams).where(eq(teams.inviteCode, inviteCode));
      return found.at(0);
    },
    listOf: (userId) => selectTeams.execute({ userId }),
    async put(team) {
      await db.insert(teams).values(team).onConflictDoUpdate({ target: teams.id, set: team });
    },
    async remove(teamId) {
      await db.delete(teams).where(eq(teams.id, teamId));
    },

    roleOf: async (teamId, userId) => (await selectRole.execute({ teamId, userId })).at(0)?.role,
    listMembers: (teamId) => selectMembers.execute({ teamId }),
    async putMember(membership) {
      await db
        .insert(memberships)
        .values(membership)
        .onConflictDoUpdate({ target: [memberships.teamId, memberships.userId], set: membership });
    },
    async removeMember(teamId, userId) {
      await db.delete(memberships).where(isMembership(teamId, userId));
    },
    async unlinkDriver(teamId, driverId) {
      await db
        .update(memberships)
        .set({ driverId: null })
        .where(and(eq(memberships.teamId, teamId), eq(memberships.driverId, driverId)));
    },
  };
}
