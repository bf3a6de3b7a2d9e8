import type { ReactElement } from 'react';
import { Screen } from '../../features/shell/Screen';

export function NewCircuitScreen(): ReactElement {
  return <Screen title="NewCircuit">{null}</Screen>;
}
