import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Card } from '../../components/ui';
import type { CornerStretch, Span } from '../../telemetry/comparison/comparison';
import { useTheme } from '../../theme/ThemeProvider';
import { size, space } from '../../theme/tokens';
import type { ChartData } from './chartData';
import type { Cursor } from './cursor';
import { DeltaKey } from './DeltaKey';
import { DistanceChart } from './DistanceChart';
import { Readouts } from './Readouts';
import type { Trace } from './trace';
import { useChartGestures } from './useChartGestures';
import { useSize } from './useSize';

/** Holds a label such as "−0.25". */
const SCALE_MARGIN_DP = 42;

interface Props {
  charts: ChartData[];
  focus: Trace;
  stretches: CornerStretch[];
  lapM: number;
  span: Span;
  cursor: Cursor;
  onZoom: (span: Span) => void;
  onTapCorner: (n: number) => void;
}

/** Charts above each other on one distance axis, with one cursor. */
export function ChartStack({
  charts,
  focus,
  stretches,
  lapM,
  span,
  cursor,
  onZoom,
  onTapCorner,
}: Props): ReactElement {
  const { colors } = useTheme();
  const [measured, measure] = useSize();
  // Deferred, so that React draws one chart at a time and lets touches through in between.
  const width = useDeferredValue(measured?.width ?? 0);
  const rightMargin = charts.some(({ series }) => series.length > 1) ? SCALE_MARGIN_DP : space.md;
  const axis = useMemo(
    () => ({ span, width, left: SCALE_MARGIN_DP, right: width - rightMargin }),
    [span, width, rightMargin],
  );
  const gesture = useChartGestures({ axis, lapM, cursor, onZoom });

  return (
    <Card flush>
      <GestureDetector gesture={gesture}>
        <View testID="charts" onLayout={measure}>
          {charts.map((chart, index) => (
            <View
              key={index}
              style={[styles.chart, index > 0 && styles.divided, { borderColor: colors.hairline }]}
            >
              <Readouts chart={chart} cursorM={cursor.metre} />
              {chart.isDelta && <DeltaKey trace={focus} />}
              {width > 0 && chart.series.length > 0 && (
                <DistanceChart
                  chart={chart}
                  axis={axis}
                  stretches={stretches}
                  focusId={focus.id}
                  cursor={cursor}
                  onTapCorner={onTapCorner}
                />
              )}
            </View>
          ))}
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { paddingVertical: space.sm },
  divided: { borderTopWidth: size.hairline },
});
