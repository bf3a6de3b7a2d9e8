import type { ReactElement } from 'react';
import { Screen } from '../../features/shell/Screen';

export function DriverScreen(): ReactElement {
  return <Screen title="Driver">{null}</Screen>;
}
