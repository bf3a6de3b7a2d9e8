import { z } from 'zod';
import { idSchema } from '../../../domain/fields';
import type { Role } from '../../../domain/roles';
import type { Stores } from '../dependencies';
import { Refusal } from '../http/refusal';
import type { StoredTeam } from './teamStore';

export const teamParamsSchema = z.object({ teamId: idSchema });

// A stranger isn't told whether the team exists.
export function notInTeam(): Refusal {
  return new Refusal(404, 'You are not a member of this team.');
}

export async function requireRole(
  { teams }: Stores,
  teamId: string,
  userId: string,
): Promise<Role> {
  const role = await teams.roleOf(teamId, userId);
  if (!role) throw notInTeam();
  return role;
}

export async function lockOwnedTeam(
  stores: Stores,
  teamId: string,
  userId: string,
): Promise<StoredTeam> {
  const team = await stores.teams.lock(teamId);
  if (!team) throw notInTeam();
  const role = await requireRole(stores, teamId, userId);
  if (role !== 'owner') throw new Refusal(403, 'Only the team’s owner can do this.');
  return team;
}
