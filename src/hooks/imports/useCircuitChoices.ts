import { useCallback } from 'react';
import type { Position } from '../../../domain/records/circuit';
import type { Circuit } from '../../circuits/circuit';
import { searchCircuits } from '../../circuits/search';
import { circuitName, teamCircuits } from '../../services/circuits/teamCircuits';
import { suggestCircuits, type CircuitSuggestion } from '../../services/imports/circuitSuggestions';
import { circuitAtAll, circuitExists } from '../../services/imports/runCircuit';
import type { Records } from '../../services/records/records';
import { useFavoriteIds } from '../circuits/useFavorites';
import { useTeamRecords } from '../records/useRecords';

function choosableCircuits(records: Records): Circuit[] {
  return teamCircuits(records.withoutCopies());
}

/** Null too for a circuit that the user set out to add, and didn't. */
export function useChosenCircuitName(circuitId: string | null): string | null {
  const { data } = useTeamRecords((records) =>
    circuitExists(records, circuitId) ? circuitName(records, circuitId) : null,
  );
  return data ?? null;
}

/** The one circuit that all of these positions are at, if there is one. */
export function useCircuitAt(positions: (Position | null)[]): Circuit | null {
  return useTeamRecords((records) => circuitAtAll(records, positions)).data ?? null;
}

export function useCircuitSuggestions(position: Position | null): CircuitSuggestion[] {
  const favoriteIds = useFavoriteIds();
  const select = useCallback(
    (records: Records) => suggestCircuits(records.withoutCopies(), favoriteIds, position),
    [favoriteIds, position],
  );
  return useTeamRecords(select).data ?? [];
}

export function useCircuitSearch(query: string): Circuit[] {
  const circuits = useTeamRecords(choosableCircuits).data ?? [];
  return query === '' ? [] : searchCircuits(circuits, query);
}
