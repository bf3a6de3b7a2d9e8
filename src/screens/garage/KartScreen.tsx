import type { ReactElement } from 'react';
import { Screen } from '../../features/shell/Screen';

export function KartScreen(): ReactElement {
  return <Screen title="Kart">{null}</Screen>;
}
