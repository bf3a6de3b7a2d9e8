import type { ReactElement } from 'react';
import type { Circuit } from '../../circuits/circuit';
import { Card, ListBody, Prompt } from '../../components/ui';
import { usePullToRefresh } from '../../hooks/sync/useSync';
import { AddCircuitButton } from './AddCircuitButton';
import { CircuitRow } from './CircuitRow';
import { MapCredit } from './MapCredit';

interface Props {
  items: readonly { circuit: Circuit; whereabouts?: string }[];
  emptyMessage?: string;
}

/** A screen's body when it is a list of circuits. */
export function CircuitList({ items, emptyMessage }: Props): ReactElement {
  return (
    <>
      <ListBody
        items={items}
        keyOf={({ circuit }) => circuit.id}
        renderItem={(item) => (
          <Card flush>
            <CircuitRow {...item} />
          </Card>
        )}
        empty={<Prompt icon="search-outline" title="No circuit found" message={emptyMessage} />}
        footer={<AddCircuitButton />}
        refresh={usePullToRefresh()}
      />
      {items.length > 0 && <MapCredit />}
    </>
  );
}
