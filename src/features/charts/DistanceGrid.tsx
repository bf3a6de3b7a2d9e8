import { ticks } from 'd3-array';
import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';
import type { CornerStretch } from '../../telemetry/comparison/comparison';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';
import { AxisLabel } from './AxisLabel';
import { cornerTicks } from './cornerTicks';
import { xOfMetre, type DistanceAxis } from './plotGeometry';

const TICK_SPACING_DP = 80;
const HALF_TICK_LABEL_DP = 22;

interface Props {
  axis: DistanceAxis;
  stretches: CornerStretch[];
  top: number;
  bottom: number;
}

/** Every other corner shaded, with the corner numbers above and the metres below. */
export function DistanceGrid({ axis, stretches, top, bottom }: Props): ReactElement {
  const { colors } = useTheme();
  const { span, left, right, width } = axis;
  const ticksM = ticks(span.fromM, span.toM, (right - left) / TICK_SPACING_DP).filter(
    (metre) => xOfMetre(axis, metre) + HALF_TICK_LABEL_DP <= width,
  );

  return (
    <G>
      {stretches.map(({ n, fromM, toM }) => {
        const from = Math.max(left, xOfMetre(axis, fromM));
        const to = Math.min(right, xOfMetre(axis, toM));
        const isShaded = n % 2 === 1 && to > from;
        return (
          isShaded && (
            <Rect
              key={n}
              x={from}
              y={top}
              width={to - from}
              height={bottom - top}
              fill={colors.field}
              opacity={0.6}
            />
          )
        );
      })}
      {cornerTicks(stretches, axis).map(({ n, x }) => (
        <AxisLabel key={n} x={x} y={top - space.sm} color="text">
          {n}
        </AxisLabel>
      ))}
      {ticksM.map((metre) => (
        <AxisLabel key={metre} x={xOfMetre(axis, metre)} y={bottom + space.md}>
          {`${metre} m`}
        </AxisLabel>
      ))}
    </G>
  );
}
