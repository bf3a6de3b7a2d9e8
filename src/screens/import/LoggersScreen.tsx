import type { ReactElement } from 'react';
import { Screen } from '../../features/shell/Screen';

export function LoggersScreen(): ReactElement {
  return <Screen title="Loggers">{null}</Screen>;
}
