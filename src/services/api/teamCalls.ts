import type { JoinableRole } from '../../../domain/roles';
import type { Invitation, JoinRequest, MemberChange, Team, TeamName } from '../../../domain/teams';
import type { ApiClient } from './client';

export function listTeams(api: ApiClient): Promise<Team[]> {
  return api.call({ method: 'GET', path: '/teams' });
}

export function createTeam(api: ApiClient, body: TeamName): Promise<Team> {
  return api.call({ method: 'POST', path: '/teams', body });
}

export function lookUpInvitation(api: ApiClient, inviteCode: string): Promise<Invitation> {
  return api.call({ method: 'POST', path: '/teams/invitation', body: { inviteCode } });
}

export function joinTeam(api: ApiClient, body: JoinRequest): Promise<Team> {
  return api.call({ method: 'POST', path: '/teams/join', body });
}

export function renameTeam(api: ApiClient, teamId: string, body: TeamName): Promise<Team> {
  return api.call({ method: 'PATCH', path: `/teams/${teamId}`, body });
}

export function replaceInviteCode(api: ApiClient, teamId: string): Promise<Team> {
  return api.call({ method: 'POST', path: `/teams/${teamId}/invite` });
}

export function setInviteRoles(
  api: ApiClient,
  teamId: string,
  roles: JoinableRole[],
): Promise<Team> {
  return api.call({ method: 'PUT', path: `/teams/${teamId}/invite/roles`, body: { roles } });
}

export function changeMember(
  api: ApiClient,
  teamId: string,
  { userId, ...body }: MemberChange & { userId: string },
): Promise<Team> {
  return api.call({ method: 'PATCH', path: `/teams/${teamId}/members/${userId}`, body });
}

export function transferOwnership(api: ApiClient, teamId: string, userId: string): Promise<Team> {
  return api.call({ method: 'POST', path: `/teams/${teamId}/owner`, body: { userId } });
}

export function removeMember(api: ApiClient, teamId: string, userId: string): Promise<void> {
  return api.call({ method: 'DELETE', path: `/teams/${teamId}/members/${userId}` });
}

export function deleteTeam(api: ApiClient, teamId: string): Promise<void> {
  return api.call({ method: 'DELETE', path: `/teams/${teamId}` });
}
