import type { ReactElement } from 'react';
import { Screen } from '../../features/shell/Screen';

export function SettingsScreen(): ReactElement {
  return <Screen title="Settings">{null}</Screen>;
}
