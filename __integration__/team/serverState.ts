import { listTeams } from '../../src/services/api/teamCalls';
import { loginOf } from '../../test/startTeam';

export async function teamOnServer(team) {
  return (await listTeams(team.owner.api)).find(({ id }) => id === team.id);
}

/** The member who joined with this role, whichever they have now. */
export async function memberOnServer(team, joinedAs) {
  const { members } = await teamOnServer(team);
  return members.find(({ displayName }) => displayName === loginOf(joinedAs).displayName);
}
