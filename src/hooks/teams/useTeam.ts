import type { TeamKind } from '../../../domain/records/kinds';
import { mayWrite } from '../../../domain/roles';
import type { Team } from '../../../domain/teams';
import { useUserState } from '../core/dataContext';

/** Null while the phone has never heard from the server which teams there are. */
export function useTeams(): readonly Team[] | null {
  return useUserState((state) => state.teams);
}

export function useCurrentTeam(): Team | null {
  return useUserState((state) => state.currentTeam);
}

/** For screens inside a team. */
export function useTeam(): Team {
  const team = useUserState((state) => state.lastTeam?.team);
  if (!team) throw new Error('This hook needs a current team.');
  return team;
}

export function useMayWrite(kind: TeamKind): boolean {
  return useUserState(
    ({ currentTeam }) => currentTeam !== null && mayWrite(currentTeam.role, kind),
  );
}
