import type { ReactElement } from 'react';
import { Screen } from '../../features/shell/Screen';

export function ImportScreen(): ReactElement {
  return <Screen title="Import">{null}</Screen>;
}
