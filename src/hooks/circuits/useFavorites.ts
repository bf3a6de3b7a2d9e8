import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { favoriteIdOf } from '../../../domain/ids';
import type { Circuit } from '../../circuits/circuit';
import { findCircuits } from '../../services/circuits/teamCircuits';
import type { Records } from '../../services/records/records';
import type { Action } from '../core/action';
import { useWorkspace } from '../core/useWorkspace';
import { usePersonalRecords, useTeamRecords } from '../records/useRecords';

const NONE: string[] = [];

function favoriteIdsOf(records: Records): string[] {
  return records.list('favorite').map(({ circuitId }) => circuitId);
}

export function useFavoriteIds(): string[] {
  return usePersonalRecords(favoriteIdsOf).data ?? NONE;
}

/** Favourites are the user's, so another team's custom circuits can be among them. They don't show. */
export function useFavoriteCircuits(): UseQueryResult<Circuit[]> {
  const ids = useFavoriteIds();
  return useTeamRecords(useCallback((records) => findCircuits(records, ids), [ids]));
}

export function useToggleFavorite(): Action<string> {
  const { personal, user } = useWorkspace();
  return useMutation({
    // One after the other, so that a second tap undoes the first.
    scope: { id: 'favorites' },
    mutationFn(circuitId) {
      const id = favoriteIdOf(user.id, circuitId);
      return personal.records().get('favorite', id)
        ? personal.remove({ kind: 'favorite', id })
        : personal.save([{ kind: 'favorite', record: { id, circuitId } }]);
    },
  });
}
