import type { ReactElement } from 'react';
import { Screen } from '../../features/shell/Screen';

export function SessionsScreen(): ReactElement {
  return <Screen title="Sessions">{null}</Screen>;
}
