import type { TeamData } from '../../services/teams/teamData';
import { useUserState } from './dataContext';

/** The current team's records and files, for hooks that only screens inside a team use. */
export function useTeamData(): TeamData {
  const data = useUserState((state) => state.lastTeam?.data);
  if (!data) throw new Error('This hook needs a current team.');
  return data;
}
