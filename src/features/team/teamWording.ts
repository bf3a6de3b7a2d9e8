import type { Role } from '../../../domain/roles';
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

export const ROLE_RIGHTS: Record<Role, string> = {
  owner: 'Can do everything, and manages members and drivers.',
  mechanic: 'Imports sessions, and edits karts, setups and service.',
  coach: 'Writes notes, and marks laps valid or invalid.',
  driver: 'Studies sessions and compares laps. Read only.',
  parent: 'Follows sessions and the garage. Read only.',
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
