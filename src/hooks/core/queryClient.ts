import { MutationCache, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { reportUnexpected } from '../../lib/errors';
import { queryKeys } from '../../lib/queryKeys';
import type { Workspace } from '../../services/account/workspace';
import type { RecordBook } from '../../services/records/recordBook';
import type { CrashReporter } from '../../services/services';

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  const onError = (error: unknown): void => reportUnexpected(crashReporter, error);

  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      // Queries read the phone, so they run offline. Comparing results would walk a whole season.
      queries: { networkMode: 'always', retry: false, structuralSharing: false },
      // A finished mutation holds its input, which can be a password.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Keeps the record queries equal to the workspace's books. */
export function mirrorRecords(queryClient: QueryClient, workspace: Workspace): void {
  function mirror(queryKey: QueryKey, book: RecordBook): void {
    book.state.subscribe(({ records }, before) => {
      if (records !== before.records) queryClient.setQueryData(queryKey, records);
    });
  }

  mirror(queryKeys.personalRecords(), workspace.personal);
  workspace.teams.onEachData(({ teamId, book, closed }) => {
    const queryKey = queryKeys.teamRecords(teamId);
    mirror(queryKey, book);
    closed.addEventListener('abort', () => queryClient.removeQueries({ queryKey }));
  });
}
