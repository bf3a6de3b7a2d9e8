import type { ReactElement } from 'react';
import { Screen } from '../../features/shell/Screen';

export function GarageScreen(): ReactElement {
  return <Screen title="Garage">{null}</Screen>;
}
