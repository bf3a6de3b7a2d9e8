import { useMemo, type ReactElement } from 'react';
import { usePreferences } from '../../hooks/settings/usePreferences';
import { useCurrentView } from '../../hooks/views/useViews';
import { channelsOf } from '../charts/channelNames';
import { chartDataOf, deltaChartOf } from '../charts/chartData';
import { ChartStack } from '../charts/ChartStack';
import { standardCharts } from '../views/standardView';
import type { Bench } from './useWorkbench';

/** The delta, and under it the charts of the user's current view. */
export function LapCharts({ bench }: { bench: Bench }): ReactElement {
  const { analysis, traces, focus, zoom, cursor } = bench;
  const { speedUnit } = usePreferences();
  const view = useCurrentView();

  const charts = useMemo(() => {
    const chosen = view?.charts ?? standardCharts(channelsOf(traces));
    const channelCharts = chosen.map((chart) => chartDataOf(chart, traces, speedUnit));
    return traces.length > 1 ? [deltaChartOf(traces), ...channelCharts] : channelCharts;
  }, [view, traces, speedUnit]);

  return (
    <ChartStack
      charts={charts}
      focus={focus}
      stretches={analysis.stretches}
      lapM={analysis.lengthM}
      span={zoom.span}
      cursor={cursor}
      onZoom={zoom.toSpan}
      onTapCorner={zoom.toCorner}
    />
  );
}
