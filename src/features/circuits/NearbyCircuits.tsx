import { useMemo, type ReactElement } from 'react';
import type { Position } from '../../../domain/records/circuit';
import { circuitsByDistance } from '../../circuits/nearby';
import { useAllCircuits } from '../../hooks/circuits/useCircuits';
import { usePreferences } from '../../hooks/settings/usePreferences';
import { distanceAway } from './circuitFacts';
import { CircuitList } from './CircuitList';

const NEAREST_COUNT = 20;

export function NearbyCircuits({ position }: { position: Position }): ReactElement {
  const circuits = useAllCircuits();
  const { speedUnit } = usePreferences();
  const byDistance = useMemo(() => circuitsByDistance(circuits, position), [circuits, position]);
  const items = byDistance.slice(0, NEAREST_COUNT).map(({ circuit, distanceM }) => ({
    circuit,
    whereabouts: distanceAway(distanceM, speedUnit),
  }));
  return <CircuitList items={items} />;
}
