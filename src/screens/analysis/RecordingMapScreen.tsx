import type { ReactElement } from 'react';
import { Screen } from '../../features/shell/Screen';

export function RecordingMapScreen(): ReactElement {
  return <Screen title="RecordingMap">{null}</Screen>;
}
