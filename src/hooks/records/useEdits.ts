import { skipToken, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RecordKey, RecordKind } from '../../../domain/records/kinds';
import type { Removal } from '../../../domain/removal';
import { Failure } from '../../lib/errors';
import { queryKeys } from '../../lib/queryKeys';
import { isPersonal, type Draft } from '../../services/records/drafts';
import type { RecordBook } from '../../services/records/recordBook';
import type { Action } from '../core/action';
import { useUserState } from '../core/dataContext';
import { useTeamData } from '../core/useTeamData';
import { useWorkspace } from '../core/useWorkspace';

function useBookFor(): (items: readonly { kind: RecordKind }[]) => RecordBook {
  const { personal, teams } = useWorkspace();
  const teamId = useUserState((state) => state.currentTeam?.id);
  return (items) => {
    if (items.every(isPersonal)) return personal;
    if (items.some(isPersonal)) throw new Error('An edit is either personal or the team’s.');
    if (!teamId) throw new Failure('refused', 'Choose a team first.');
    return teams.dataOf(teamId).book;
  };
}

/** Saves the records as one edit. It succeeds once the phone has stored it, online or not. */
export function useSaveRecords(): Action<readonly Draft[]> {
  const bookFor = useBookFor();
  return useMutation({ mutationFn: (drafts) => bookFor(drafts).save(drafts) });
}

export function useRemoveRecord(): Action<RecordKey> {
  const bookFor = useBookFor();
  return useMutation({ mutationFn: (target) => bookFor([target]).remove(target) });
}

/** What deleting a record would take with it. Pass null until the question is on the screen. */
export function useRemovalPreview(target: RecordKey | null): UseQueryResult<Removal> {
  const { book } = useTeamData();
  return useQuery({
    queryKey: queryKeys.removal(target),
    queryFn: target ? () => book.previewRemoval(target) : skipToken,
    gcTime: 0,
  });
}
