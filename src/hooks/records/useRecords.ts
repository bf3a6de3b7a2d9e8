import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '../../lib/queryKeys';
import type { RecordBook } from '../../services/records/recordBook';
import type { Records } from '../../services/records/records';
import { useTeamData } from '../core/useTeamData';
import { useWorkspace } from '../core/useWorkspace';

/** It runs again whenever it is a new function, so keep a costly one stable. */
type Select<Selected> = (records: Records) => Selected;

/** Has its data at once. Only records that have never been synced can be loading, or fail. */
function useBookRecords<Selected>(
  queryKey: QueryKey,
  book: RecordBook,
  select: Select<Selected>,
): UseQueryResult<Selected> {
  const { sync } = useWorkspace();
  return useQuery({
    queryKey,
    select,
    staleTime: Infinity,
    initialData: () => (book.isBlank() ? undefined : book.records()),
    async queryFn() {
      await sync.refresh().catch((error: unknown) => {
        if (book.isBlank()) throw error;
      });
      return book.records();
    },
  });
}

export function useTeamRecords<Selected>(select: Select<Selected>): UseQueryResult<Selected> {
  const { teamId, book } = useTeamData();
  return useBookRecords(queryKeys.teamRecords(teamId), book, select);
}

export function usePersonalRecords<Selected>(select: Select<Selected>): UseQueryResult<Selected> {
  return useBookRecords(queryKeys.personalRecords(), useWorkspace().personal, select);
}
