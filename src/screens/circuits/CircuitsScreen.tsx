import type { ReactElement } from 'react';
import { Screen } from '../../features/shell/Screen';

export function CircuitsScreen(): ReactElement {
  return <Screen title="Circuits">{null}</Screen>;
}
