import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import type { CornerStretch } from '../../telemetry/comparison/comparison';
import { space } from '../../theme/tokens';
import { AxisLabel } from './AxisLabel';
import type { ChartData } from './chartData';
import { DistanceGrid } from './DistanceGrid';
import { linePath, VALUE_TICK_COUNT, valueScale, type DistanceAxis } from './plotGeometry';
import { formatTick } from './readings';
import { Shading } from './Shading';
import { ValueAxis } from './ValueAxis';

/** Holds the corner numbers above the plot, and the metres below it. */
export const LABEL_ROW_DP = 22;

/** Sets a pair's scales apart. Without a gearbox, speed and rpm would be one line. */
export const STAGGER_DP = 48;

/** A lap keeps its colour and dashes in both channels of a pair, so the second is thinner. */
export const SERIES_LOOKS = [
  { place: 'on the left', thickness: 2 },
  { place: 'on the right, shaded', thickness: 1 },
];

interface Props {
  chart: ChartData;
  axis: DistanceAxis;
  stretches: CornerStretch[];
  /** The lap whose delta or paired channel is shaded. */
  focusId: string;
  /** Without the rows of labels. */
  height: number;
}

/** All of a chart that stands still. It knows nothing of the cursor. */
export const Plot = memo(function Plot({
  chart,
  axis,
  stretches,
  focusId,
  height,
}: Props): ReactElement {
  const top = LABEL_ROW_DP;
  const bottom = top + height;
  const stagger = chart.series.length > 1 ? STAGGER_DP : 0;
  const scales = chart.series.map(({ lines }, index) =>
    index === 0
      ? valueScale(lines, axis.span, top, bottom - stagger)
      : valueScale(lines, axis.span, top + stagger, bottom),
  );
  const pairedScale = scales.at(1);
  const shaded = chart.series
    .at(chart.isDelta ? 0 : 1)
    ?.lines.find(({ trace }) => trace.id === focusId);

  return (
    <Svg width={axis.width} height={bottom + LABEL_ROW_DP}>
      <DistanceGrid axis={axis} stretches={stretches} top={top} bottom={bottom} />
      <ValueAxis
        scale={scales[0]}
        left={axis.left}
        right={axis.right}
        tickCount={VALUE_TICK_COUNT}
        format={(value) => formatTick(value, chart.isDelta)}
      />
      {pairedScale?.ticks(VALUE_TICK_COUNT).map((tick) => (
        <AxisLabel key={tick} x={axis.right + space.xs} y={pairedScale(tick)} anchor="start">
          {formatTick(tick)}
        </AxisLabel>
      ))}
      {shaded && (
        <Shading
          line={shaded}
          axis={axis}
          scale={pairedScale ?? scales[0]}
          isDelta={chart.isDelta}
        />
      )}
      {chart.series.map(({ key, lines }, index) => (
        <G key={key} fill="none" strokeWidth={SERIES_LOOKS[index].thickness} strokeLinejoin="round">
          {lines.map(({ trace, values }) => (
            <Path
              key={trace.id}
              d={linePath(values, axis, scales[index])}
              stroke={trace.color}
              strokeDasharray={trace.dash}
            />
          ))}
        </G>
      ))}
    </Svg>
  );
});
