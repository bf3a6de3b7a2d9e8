import type { ReactElement } from 'react';
import { Screen } from '../../features/shell/Screen';

export function SessionScreen(): ReactElement {
  return <Screen title="Session">{null}</Screen>;
}
