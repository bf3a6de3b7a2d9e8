import type { MemberChange, Team } from '../../../domain/teams';
import type { Database, Stores } from '../dependencies';
import { Refusal } from '../http/refusal';
import { lockOwnedTeam, requireRole } from './access';
import { newInviteCode, viewTeam } from './teams';
import type { Membership } from './teamStore';

type MemberKey = Pick<Membership, 'teamId' | 'userId'>;

/** Locks the member's account, so that it can't be deleted while the membership changes. */
async function lockMember(stores: Stores, { teamId, userId }: MemberKey): Promise<Membership> {
  const members = await stores.teams.listMembers(teamId);
  const member = members.find((candidate) => candidate.userId === userId);
  if (!member || !(await stores.accounts.lock(userId))) {
    throw new Refusal(404, 'That person is no longer in the team.', 'userId');
  }
  return { teamId, userId, role: member.role, driverId: member.driverId };
}

async function requireDriver({ records }: Stores, teamId: string, driverId: string): Promise<void> {
  const [driver] = await records.get({ type: 'team', id: teamId }, 'driver', [driverId]);
  if (!driver) throw new Refusal(400, 'The team has no such driver.', 'driverId');
}

export function changeMember(
  database: Database,
  ownerId: string,
  key: MemberKey,
  change: MemberChange,
): Promise<Team> {
  return database.transaction(async (stores) => {
    const team = await lockOwnedTeam(stores, key.teamId, ownerId);
    const member = await lockMember(stores, key);
    if (change.role && member.role === 'owner') {
      throw new Refusal(409, 'Transfer ownership before you take another role.', 'role');
    }
    if (change.driverId) await requireDriver(stores, team.id, change.driverId);

    await stores.teams.putMember({ ...member, ...change });
    return viewTeam(stores, team, ownerId);
  });
}

/** The former owner stays as a mechanic, the role with the most rights left. */
export function transferOwnership(
  database: Database,
  ownerId: string,
  key: MemberKey,
): Promise<Team> {
  return database.transaction(async (stores) => {
    const team = await lockOwnedTeam(stores, key.teamId, ownerId);
    const formerOwner = await lockMember(stores, { teamId: team.id, userId: ownerId });
    const newOwner = await lockMember(stores, key);

    await stores.teams.putMember({ ...formerOwner, role: 'mechanic' });
    await stores.teams.putMember({ ...newOwner, role: 'owner' });
    return viewTeam(stores, team, ownerId);
  });
}

/** Also replaces the invite code, which the removed member may still have. */
export function removeMember(database: Database, ownerId: string, key: MemberKey): Promise<void> {
  return database.transaction(async (stores) => {
    const team = await lockOwnedTeam(stores, key.teamId, ownerId);
    const { userId } = await lockMember(stores, key);
    await stores.teams.removeMember(team.id, userId);
    await stores.teams.put({ ...team, inviteCode: newInviteCode() });
  });
}

export function leaveTeam(database: Database, { teamId, userId }: MemberKey): Promise<void> {
  return database.transaction(async (stores) => {
    await stores.teams.lock(teamId);
    if ((await requireRole(stores, teamId, userId)) === 'owner') {
      throw new Refusal(409, 'Transfer ownership or delete the team before you leave it.');
    }
    await stores.teams.removeMember(teamId, userId);
  });
}
