import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { TeamKind } from '../../../domain/records/kinds';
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
    // A result with the same parts stays the same object, so an edit redraws only what it changed.
    structuralSharing: (before, after) => (shallow(before, after) ? before : after),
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

function onChangeOf<Selected>(kinds: TeamKind[], select: Select<Selected>): Select<Selected> {
  let last: { lists: unknown[]; selected: Selected } | undefined;
  return (records) => {
    const lists = kinds.map((kind) => records.list(kind));
    if (!last || !shallow(last.lists, lists)) last = { lists, selected: select(records) };
    return last.selected;
  };
}

/**
 * For a tab's long list, which stays mounted while hidden: an edit to another kind of record leaves
 * it alone. `select` must read only these kinds. Both arguments are read once.
 */
export function useTeamRecordsOfKinds<Selected>(
  kinds: TeamKind[],
  select: Select<Selected>,
): UseQueryResult<Selected> {
  const [selectOnChange] = useState(() => onChangeOf(kinds, select));
  return useTeamRecords(selectOnChange);
}

export function usePersonalRecords<Selected>(select: Select<Selected>): UseQueryResult<Selected> {
  return useBookRecords(queryKeys.personalRecords(), useWorkspace().personal, select);
}
