import type { ReactElement } from 'react';
import { Screen } from '../../features/shell/Screen';

export function DriverFormScreen(): ReactElement {
  return <Screen title="DriverForm">{null}</Screen>;
}
