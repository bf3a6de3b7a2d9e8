import type { Invitation, JoinRequest, Team } from '../../../domain/teams';
import type { Caller } from '../accounts/requireSignIn';
import { signedOut } from '../accounts/signIns';
import { guessAllowances } from '../attempts/allowances';
import { limitGuess } from '../attempts/limitAttempts';
import type { Dependencies } from '../dependencies';
import { Refusal } from '../http/refusal';
import { viewTeam } from './teams';
import type { StoredTeam } from './teamStore';

function unknownCode(): Refusal {
  return new Refusal(
    404,
    'No team has this code. Ask its owner for the current one.',
    'inviteCode',
  );
}

async function findInvitingTeam(
  dependencies: Dependencies,
  caller: Caller,
  inviteCode: string,
): Promise<StoredTeam> {
  const allowances = guessAllowances('invite code', caller.id, caller.address);
  const team = await limitGuess(dependencies, allowances, () =>
    dependencies.database.teams.findByInviteCode(inviteCode),
  );
  if (!team) throw unknownCode();
  return team;
}

export async function readInvitation(
  dependencies: Dependencies,
  caller: Caller,
  inviteCode: string,
): Promise<Invitation> {
  const { name, inviteRoles } = await findInvitingTeam(dependencies, caller, inviteCode);
  return { teamName: name, roles: inviteRoles };
}

/** Joining again changes nothing, so a member can't use the code to take another role. */
export async function joinTeam(
  dependencies: Dependencies,
  caller: Caller,
  { inviteCode, role }: JoinRequest,
): Promise<Team> {
  const { id: teamId } = await findInvitingTeam(dependencies, caller, inviteCode);

  return dependencies.database.transaction(async (stores) => {
    const team = await stores.teams.lock(teamId);
    if (team?.inviteCode !== inviteCode) throw unknownCode();
    if (!(await stores.accounts.lock(caller.id))) throw signedOut();
    if (await stores.teams.roleOf(teamId, caller.id)) return viewTeam(stores, team, caller.id);

    if (!team.inviteRoles.includes(role)) {
      throw new Refusal(403, 'This invite doesn’t offer that role.', 'role');
    }
    await stores.teams.putMember({ teamId, userId: caller.id, role, driverId: null });
    return viewTeam(stores, team, caller.id);
  });
}
