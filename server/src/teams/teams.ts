import { randomUUID } from 'node:crypto';
import { JOINABLE_ROLES, ROLES } from '../../../domain/roles';
import { INVITE_CODE_LENGTH, type Member, type Team } from '../../../domain/teams';
import { signedOut } from '../accounts/signIns';
import type { Database, Dependencies, Stores } from '../dependencies';
import { randomCode } from '../randomCode';
import { lockOwnedTeam } from './access';
import type { StoredTeam } from './teamStore';

function byRoleThenName(a: Member, b: Member): number {
  return (
    ROLES.indexOf(a.role) - ROLES.indexOf(b.role) || a.displayName.localeCompare(b.displayName)
  );
}

/** The team as this member sees it. */
export async function viewTeam({ teams }: Stores, team: StoredTeam, userId: string): Promise<Team> {
  const members = (await teams.listMembers(team.id)).sort(byRoleThenName);
  const owner = members.find(({ role }) => role === 'owner');
  const viewer = members.find((member) => member.userId === userId);
  if (!owner || !viewer) throw new Error(`Team ${team.id} lacks its owner or its viewer`);

  const inviteCode = viewer === owner ? team.inviteCode : null;
  return { ...team, inviteCode, ownerId: owner.userId, role: viewer.role, members };
}

export function listTeams(database: Database, userId: string): Promise<Team[]> {
  return database.snapshot(async (stores) => {
    const views: Team[] = [];
    for (const team of await stores.teams.listOf(userId)) {
      views.push(await viewTeam(stores, team, userId));
    }
    return views.sort((a, b) => a.name.localeCompare(b.name));
  });
}

export function newInviteCode(): string {
  return randomCode(INVITE_CODE_LENGTH);
}

export function createTeam(database: Database, userId: string, name: string): Promise<Team> {
  const id = randomUUID();
  const team = { id, name, inviteCode: newInviteCode(), inviteRoles: [...JOINABLE_ROLES] };

  return database.transaction(async (stores) => {
    if (!(await stores.accounts.lock(userId))) throw signedOut();
    await stores.teams.put(team);
    await stores.teams.putMember({ teamId: id, userId, role: 'owner', driverId: null });
    return viewTeam(stores, team, userId);
  });
}

export function changeTeam(
  database: Database,
  teamId: string,
  ownerId: string,
  change: Partial<Omit<StoredTeam, 'id'>>,
): Promise<Team> {
  return database.transaction(async (stores) => {
    const team = { ...(await lockOwnedTeam(stores, teamId, ownerId)), ...change };
    await stores.teams.put(team);
    return viewTeam(stores, team, ownerId);
  });
}

export async function deleteTeam(
  { database, files }: Dependencies,
  teamId: string,
  ownerId: string,
): Promise<void> {
  await database.transaction(async (stores) => {
    await lockOwnedTeam(stores, teamId, ownerId);
    await stores.teams.remove(teamId);
  });
  await files.removeAllOf(teamId);
}
