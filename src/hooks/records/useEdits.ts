import { useMutation } from '@tanstack/react-query';
import type { RecordKey, RecordKind } from '../../../domain/records/kinds';
import { Failure } from '../../lib/errors';
import { isPersonal, type Draft } from '../../services/records/drafts';
import type { RecordBook } from '../../services/records/recordBook';
import type { Action } from '../core/action';
import { useUserState } from '../core/dataContext';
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
