import { useMutation } from '@tanstack/react-query';
import type { JoinableRole } from '../../../domain/roles';
import type { Invitation, JoinRequest, MemberChange, Team, TeamName } from '../../../domain/teams';
import type { ApiClient } from '../../services/api/client';
import * as calls from '../../services/api/teamCalls';
import type { Action } from '../core/action';
import { useWorkspace } from '../core/useWorkspace';
import { useTeam } from './useTeam';

/** Takes a team's id, or null for none. */
export function useSelectTeam(): Action<string | null> {
  return useMutation({ mutationFn: useWorkspace().teams.select });
}

/** The new team becomes the current one. */
export function useCreateTeam(): Action<TeamName, Team> {
  const { api, teams } = useWorkspace();
  return useMutation({ mutationFn: (form) => calls.createTeam(api, form).then(teams.enter) });
}

/** Takes an invite code, and tells which team and roles it offers. */
export function useLookUpInvitation(): Action<string, Invitation> {
  const { api } = useWorkspace();
  return useMutation({ mutationFn: (inviteCode) => calls.lookUpInvitation(api, inviteCode) });
}

/** The joined team becomes the current one. */
export function useJoinTeam(): Action<JoinRequest, Team> {
  const { api, teams } = useWorkspace();
  return useMutation({ mutationFn: (form) => calls.joinTeam(api, form).then(teams.enter) });
}

function useTeamChange<Input>(
  call: (api: ApiClient, teamId: string, input: Input) => Promise<Team>,
): Action<Input, Team> {
  const { api, teams } = useWorkspace();
  const { id } = useTeam();
  return useMutation({ mutationFn: (input) => call(api, id, input).then(teams.put) });
}

export function useRenameTeam(): Action<TeamName, Team> {
  return useTeamChange(calls.renameTeam);
}

export function useReplaceInviteCode(): Action<void, Team> {
  return useTeamChange<void>(calls.replaceInviteCode);
}

export function useSetInviteRoles(): Action<JoinableRole[], Team> {
  return useTeamChange(calls.setInviteRoles);
}

export function useChangeMember(): Action<MemberChange & { userId: string }, Team> {
  return useTeamChange(calls.changeMember);
}

/** Takes the new owner's user id. */
export function useTransferOwnership(teamId: string): Action<string, Team> {
  const { api, teams } = useWorkspace();
  return useMutation({
    mutationFn: (userId) => calls.transferOwnership(api, teamId, userId).then(teams.put),
  });
}

/** Takes the member's user id. */
export function useRemoveMember(): Action<string> {
  const { api, teams, sync } = useWorkspace();
  const team = useTeam();
  return useMutation({
    async mutationFn(userId) {
      await calls.removeMember(api, team.id, userId);
      await teams.put({ ...team, members: team.members.filter((m) => m.userId !== userId) });
      // The server has also replaced the invite code.
      sync.request();
    },
  });
}

export function useLeaveTeam(): Action {
  const { api, teams, user } = useWorkspace();
  const { id } = useTeam();
  return useMutation({
    mutationFn: () => calls.removeMember(api, id, user.id).then(() => teams.drop(id)),
  });
}

export function useDeleteTeam(teamId: string): Action {
  const { api, teams } = useWorkspace();
  return useMutation({
    mutationFn: () => calls.deleteTeam(api, teamId).then(() => teams.drop(teamId)),
  });
}
