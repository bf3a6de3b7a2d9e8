import { useMemo, useState, type ReactElement } from 'react';
import type { Position } from '../../../../domain/records/circuit';
import { bundledCircuits } from '../../../circuits/bundledCircuits';
import type { Circuit, CircuitShape } from '../../../circuits/circuit';
import { circuitsByDistance } from '../../../circuits/nearby';
import { searchCircuits } from '../../../circuits/search';
import { ChoiceSheet, SearchInput, Text } from '../../../components/ui';
import { joinFacts } from '../../../helpers/format';
import { usePhonePosition } from '../../../hooks/location/usePhonePosition';
import { lengthOf, placeOf } from '../circuitFacts';

interface Props {
  near: Position | null;
  onChoose: (shape: CircuitShape) => void;
  onClose: () => void;
}

function mappedCircuits(nearestTo: Position | null): Circuit[] {
  const mapped = bundledCircuits().filter(({ lengthM }) => lengthM !== null);
  return nearestTo ? circuitsByDistance(mapped, nearestTo).map(({ circuit }) => circuit) : mapped;
}

export function OutlineSheet({ near, onChoose, onClose }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const { position } = usePhonePosition();
  const circuits = useMemo(() => mappedCircuits(near ?? position), [near, position]);
  const options = searchCircuits(circuits, query).map((circuit) => ({
    value: circuit,
    label: circuit.name,
    detail: joinFacts(placeOf(circuit), lengthOf(circuit)),
  }));

  function choose(circuit: Circuit): void {
    const shape = circuit.shape();
    if (shape) onChoose(shape);
  }

  return (
    <ChoiceSheet
      title="Listed circuit"
      options={options}
      value={undefined}
      onChoose={choose}
      onClose={onClose}
      search={<SearchInput label="Search circuits" value={query} onChange={setQuery} />}
      footer={options.length === 0 && <Text color="soft">No circuit with an outline matches.</Text>}
    />
  );
}
