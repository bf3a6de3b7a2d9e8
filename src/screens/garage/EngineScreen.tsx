import type { ReactElement } from 'react';
import { Screen } from '../../features/shell/Screen';

export function EngineScreen(): ReactElement {
  return <Screen title="Engine">{null}</Screen>;
}
