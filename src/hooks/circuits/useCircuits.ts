import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import type { Loop } from '../../../domain/records/circuit';
import { bundledCircuits } from '../../circuits/bundledCircuits';
import type { Circuit } from '../../circuits/circuit';
import { prepareSearch } from '../../circuits/search';
import { circuitDetail, type CircuitDetail } from '../../services/circuits/circuitDetail';
import { outlineOf, ownCircuits, teamCircuits } from '../../services/circuits/teamCircuits';
import { pauseForScreen } from '../../services/pauseForScreen';
import { useTeamRecords, useTeamRecordsOfKinds } from '../records/useRecords';

/** The bundled circuits need no sync, so they are there before the team's own. */
export function useAllCircuits(): readonly Circuit[] {
  return useTeamRecordsOfKinds(['circuit', 'layout'], teamCircuits).data ?? bundledCircuits();
}

export function useOwnCircuits(): UseQueryResult<Circuit[]> {
  return useTeamRecordsOfKinds(['circuit', 'layout', 'session'], ownCircuits);
}

export function useOutline(circuit: Circuit): Loop | null {
  const { data } = useTeamRecords((records) => outlineOf(records, circuit));
  return data ?? circuit.shape()?.outline ?? null;
}

export function useCircuitDetail(circuitId: string): UseQueryResult<CircuitDetail | null> {
  return useTeamRecords(useCallback((records) => circuitDetail(records, circuitId), [circuitId]));
}

/** Builds the search index once the screen has been drawn. */
export function usePreparedSearch(): void {
  useEffect(() => {
    const timer = setTimeout(() => void prepareSearch(bundledCircuits(), pauseForScreen()));
    return () => clearTimeout(timer);
  }, []);
}
