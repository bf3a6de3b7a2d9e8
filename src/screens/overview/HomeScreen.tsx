import type { ReactElement } from 'react';
import { Screen } from '../../features/shell/Screen';

export function HomeScreen(): ReactElement {
  return <Screen title="Home">{null}</Screen>;
}
