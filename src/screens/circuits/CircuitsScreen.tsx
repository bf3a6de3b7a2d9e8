import type { ReactElement } from 'react';
import { AddCircuitButton } from '../../features/circuits/AddCircuitButton';
import { CircuitFinder } from '../../features/circuits/CircuitFinder';
import { Screen } from '../../features/shell/Screen';

export function CircuitsScreen(): ReactElement {
  return (
    <Screen title="Circuits" actions={<AddCircuitButton inTitleBar />}>
      <CircuitFinder />
    </Screen>
  );
}
