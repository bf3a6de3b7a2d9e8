import type { TeamStore } from '../../server/src/teams/teamStore';
import type { MemoryTables } from '../../test/server/memoryTables';

export function memoryTeams(tables: MemoryTables): TeamStore {
  const { accounts, teams, memberships } = tables;

  return {
    lock: async (teamId) => teams.get(teamId),
    findByInviteCode: async (code) => teams.list().find(({ inviteCode }) => inviteCode === code),
    listOf: async (userId) => teams.list().filter(({ id }) => memberships.get(`${id}/${userId}`)),
    put: async (team) => teams.set(team.id, team),
    remove: async (teamId) => tables.removeOwner(teamId),

    roleOf: async (teamId, userId) => memberships.get(`${teamId}/${userId}`)?.role,
    listMembers: async (teamId) =>
      memberships.list(teamId).flatMap(({ userId, role, driverId }) => {
        const account = accounts.get(userId);
        return account ? [{ userId, displayName: account.displayName, role, driverId }] : [];
      }),
    putMember: async (member) => memberships.set(`${member.teamId}/${member.userId}`, member),
    removeMember: async (teamId, userId) => memberships.remove(`${teamId}/${userId}`),
    async unlinkDriver(teamId, driverId) {
      for (const member of memberships.list(teamId)) {
        if (member.driverId !== driverId) continue;
        memberships.set(`${teamId}/${member.userId}`, { ...member, driverId: null });
      }
    },
  };
}
