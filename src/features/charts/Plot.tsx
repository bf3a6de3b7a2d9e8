import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import type { CornerStretch } from '../../telemetry/comparison/comparison';
import { space } from '../../theme/tokens';
import { AxisLabel } from './AxisLabel';
import type { ChartData } from './chartData';
import { DeltaShading } from './DeltaShading';
import { DistanceGrid } from './DistanceGrid';
import { linePath, VALUE_TICK_COUNT, valueScale, type DistanceAxis } from './plotGeometry';
import { formatTick } from './readings';
import { ValueAxis } from './ValueAxis';

export const PLOT_TOP = 22;
export const PLOT_BOTTOM = 126;
const HEIGHT = 148;

/** Sets a pair's scales apart. Without a gearbox, speed and rpm would be one line. */
const STAGGER_DP = 24;

/** A lap keeps its colour and dashes in both channels of a pair, so the second is the fainter. */
export const SERIES_LOOKS = [
  { side: 'left', thickness: 2, opacity: 1 },
  { side: 'right', thickness: 1, opacity: 0.75 },
];

interface Props {
  chart: ChartData;
  axis: DistanceAxis;
  stretches: CornerStretch[];
  /** The lap whose delta is shaded. */
  focusId: string;
}

/** All of a chart that stands still. It knows nothing of the cursor. */
export const Plot = memo(function Plot({ chart, axis, stretches, focusId }: Props): ReactElement {
  const stagger = chart.series.length > 1 ? STAGGER_DP : 0;
  const scales = chart.series.map(({ lines }, index) =>
    index === 0
      ? valueScale(lines, axis.span, PLOT_TOP, PLOT_BOTTOM - stagger)
      : valueScale(lines, axis.span, PLOT_TOP + stagger, PLOT_BOTTOM),
  );
  const pairedScale = scales.at(1);
  const shaded = chart.isDelta && chart.series[0].lines.find(({ trace }) => trace.id === focusId);

  return (
    <Svg width={axis.width} height={HEIGHT}>
      <DistanceGrid axis={axis} stretches={stretches} top={PLOT_TOP} bottom={PLOT_BOTTOM} />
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
      {shaded && <DeltaShading values={shaded.values} axis={axis} scale={scales[0]} />}
      {chart.series.map(({ lines }, index) => {
        const { side, thickness, opacity } = SERIES_LOOKS[index];
        return (
          <G
            key={side}
            fill="none"
            strokeWidth={thickness}
            strokeOpacity={opacity}
            strokeLinejoin="round"
          >
            {lines.map(({ trace, values }) => (
              <Path
                key={trace.id}
                d={linePath(values, axis, scales[index])}
                stroke={trace.color}
                strokeDasharray={trace.dash}
              />
            ))}
          </G>
        );
      })}
    </Svg>
  );
});
