import type { JoinableRole, Role } from '../../../domain/roles';
import type { Team } from '../../../domain/teams';
import { formatCount, joinFacts } from '../../helpers/format';
import { inviteLink } from '../account/inviteLink';

export const ROLE_NAMES: Record<Role, string> = {
  owner: 'Owner',
  mechanic: 'Mechanic',
  coach: 'Coach',
  driver: 'Driver',
  parent: 'Parent',
};

export const ROLE_RIGHTS: Record<JoinableRole, string> = {
  mechanic: 'Imports sessions, edits the garage',
  coach: 'Writes notes, marks invalid laps',
  driver: 'Studies laps, can’t edit',
  parent: 'Follows a driver, can’t edit',
};

export function teamFacts({ role, members }: Team): string {
  return joinFacts(ROLE_NAMES[role], formatCount(members.length, 'member'));
}

/** "mechanic, coach or driver". */
export function roleChoices(roles: readonly Role[]): string {
  const names = roles.map((role) => ROLE_NAMES[role].toLowerCase());
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' or ');
}

/** It has the code as well as the link, since many chat apps don't make such a link tappable. */
export function inviteMessage(teamName: string, inviteCode: string): string {
  return [
    `Join ${teamName} on Kerbline with the invite code ${inviteCode}, or open this link:`,
    inviteLink(inviteCode),
  ].join('\n');
}
