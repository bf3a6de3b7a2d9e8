import type { ReactElement } from 'react';
import { Screen } from '../../features/shell/Screen';

export function LoggerSetupScreen(): ReactElement {
  return <Screen title="LoggerSetup">{null}</Screen>;
}
