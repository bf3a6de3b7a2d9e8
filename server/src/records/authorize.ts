import type { User } from '../../../domain/accounts';
import { TEAM_KINDS, type RecordKind, type TeamKind } from '../../../domain/records/kinds';
import { mayWrite, type Role } from '../../../domain/roles';
import type { Write } from '../../../domain/sync';
import { signedOut } from '../accounts/signIns';
import { Refusal } from '../http/refusal';
import { notInTeam } from '../teams/access';
import { KIND_NAMES } from './kindNames';
import type { Scope } from './recordStores';

export interface Author extends User {
  /** Null among the user's personal records. */
  role: Role | null;
}

function isTeamKind(kind: RecordKind): kind is TeamKind {
  return TEAM_KINDS.some((teamKind) => teamKind === kind);
}

/** For a user who isn't in the team, or whose account has just been deleted. */
export function notInScope({ type }: Scope): Refusal {
  return type === 'team' ? notInTeam() : signedOut();
}

export function requireRightToWrite({ role }: Author, { kind }: Write): void {
  if (role === null) {
    if (isTeamKind(kind)) throw new Refusal(400, 'This record belongs to a team.', 'kind');
    return;
  }
  if (!isTeamKind(kind)) throw new Refusal(400, 'This record belongs to an account.', 'kind');
  if (!mayWrite(role, kind)) {
    throw new Refusal(403, `As a ${role} you can’t add, change or delete ${KIND_NAMES[kind]}.`);
  }
}
