import type { ReactElement } from 'react';
import { Screen } from '../../features/shell/Screen';

export function TeamScreen(): ReactElement {
  return <Screen title="Team">{null}</Screen>;
}
