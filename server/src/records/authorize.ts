import type { User } from '../../../domain/accounts';
import { TEAM_KINDS, type RecordKind, type TeamKind } from '../../../domain/records/kinds';
import { mayWrite, type Role } from '../../../domain/roles';
import type { Write } from '../../../domain/sync';
import type { Stores } from '../dependencies';
import { Refusal } from '../http/refusal';
import { requireRole } from '../teams/access';
import { KIND_NAMES } from './kindNames';
import type { Scope } from './recordStores';

export interface Author extends User {
  /** Null among the user's personal records. */
  role: Role | null;
}

function isTeamKind(kind: RecordKind): kind is TeamKind {
  return TEAM_KINDS.some((teamKind) => teamKind === kind);
}

/** The user with their role in the scope. Refuses a stranger. */
export async function authorIn(stores: Stores, scope: Scope, user: User): Promise<Author> {
  const role = scope.type === 'team' ? await requireRole(stores, scope.id, user.id) : null;
  return { ...user, role };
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
