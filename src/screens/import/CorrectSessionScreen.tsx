import type { ReactElement } from 'react';
import { Screen } from '../../features/shell/Screen';

export function CorrectSessionScreen(): ReactElement {
  return <Screen title="CorrectSession">{null}</Screen>;
}
