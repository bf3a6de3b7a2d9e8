import type { ReactElement } from 'react';
import { Screen } from '../../features/shell/Screen';

export function AnalysisScreen(): ReactElement {
  return <Screen title="Analysis">{null}</Screen>;
}
