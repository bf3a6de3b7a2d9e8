import type { Team } from '../../../domain/teams';
import type { QueryState } from '../../components/ui';
import { Failure } from '../../lib/errors';
import type { SyncStatus } from '../../services/sync/sync';
import { usePullToRefresh, useSyncStatus } from '../sync/useSync';
import { useTeams } from './useTeam';

function failureOfSync({ syncing, offline, problem }: SyncStatus): Failure | null {
  if (syncing) return null;
  if (offline) return new Failure('offline');
  return problem === null ? null : new Failure('server', problem);
}

/** The user's teams or, until the phone has heard of them, why they are missing. */
export function useTeamList(): QueryState<readonly Team[]> {
  return {
    data: useTeams() ?? undefined,
    error: failureOfSync(useSyncStatus()),
    refetch: usePullToRefresh().onRefresh,
  };
}
