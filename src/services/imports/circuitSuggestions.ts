import { descending, max, rollups, sort } from 'd3-array';
import type { Position } from '../../../domain/records/circuit';
import type { Circuit } from '../../circuits/circuit';
import { circuitsByDistance } from '../../circuits/nearby';
import { findCircuit, teamCircuits } from '../circuits/teamCircuits';
import type { Records } from '../records/records';

/** With these many of each, the suggestions fit on a phone without scrolling. */
const MOST_OF_A_KIND = 3;
const NEARBY_M = 50_000;

export type CircuitSuggestion =
  | { circuit: Circuit; reason: 'nearby'; distanceM: number }
  | { circuit: Circuit; reason: 'favorite' | 'recent' | 'custom' };

function recentCircuitIds(records: Records): string[] {
  const lastVisits = rollups(
    records.list('session'),
    (sessions) => max(sessions, ({ startedAt }) => startedAt),
    ({ circuitId }) => circuitId,
  );
  return sort(lastVisits, ([, a], [, b]) => descending(a, b)).map(([circuitId]) => circuitId);
}

/** The circuits that a run is most likely from, each once: nearby, favorite, recent, the team's own. */
export function suggestCircuits(
  records: Records,
  favoriteIds: readonly string[],
  position: Position | null,
): CircuitSuggestion[] {
  function listed(
    circuitIds: readonly string[],
    reason: 'favorite' | 'recent' | 'custom',
  ): CircuitSuggestion[] {
    const circuits = circuitIds.flatMap((circuitId) => findCircuit(records, circuitId) ?? []);
    return circuits.map((circuit) => ({ circuit, reason }));
  }

  const nearby = (position ? circuitsByDistance(teamCircuits(records), position) : [])
    .slice(0, MOST_OF_A_KIND)
    .filter(({ distanceM }) => distanceM <= NEARBY_M)
    .map((near): CircuitSuggestion => ({ ...near, reason: 'nearby' }));
  const customIds = records.list('circuit').map(({ id }) => id);
  const all = [
    ...nearby,
    ...listed(favoriteIds, 'favorite'),
    ...listed(recentCircuitIds(records).slice(0, MOST_OF_A_KIND), 'recent'),
    ...listed(customIds, 'custom'),
  ];
  return all.filter((one) => all.find(({ circuit }) => circuit.id === one.circuit.id) === one);
}
