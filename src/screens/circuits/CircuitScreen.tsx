import type { ReactElement } from 'react';
import { Screen } from '../../features/shell/Screen';

export function CircuitScreen(): ReactElement {
  return <Screen title="Circuit">{null}</Screen>;
}
