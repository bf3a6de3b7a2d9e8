import { curveStepAfter, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { TrendPoint } from '../../services/sessions/trends';
import { useTheme } from '../../theme/ThemeProvider';
import { isOffScale, type TrendGeometry } from './trendGeometry';

const DOT_RADIUS = { least: 1.5, most: 4 };
const RING_RADIUS = 9;

interface Props {
  points: TrendPoint[];
  geometry: TrendGeometry;
  selected: number;
}

/** A dot for each session, over the steps of the best lap so far. */
export function TrendLines({ points, geometry, selected }: Props): ReactElement {
  const { colors } = useTheme();
  const { x, y } = geometry;
  const radius = Math.max(DOT_RADIUS.least, Math.min(DOT_RADIUS.most, (x(1) - x(0)) / 3));
  const steps = line<TrendPoint>(
    (_, index) => x(index),
    ({ bestSoFarMs }) => y(bestSoFarMs),
  ).curve(curveStepAfter);

  return (
    <G>
      <Path d={steps(points) ?? ''} fill="none" stroke={colors.best} strokeWidth={2} />
      {points.map((point, index) => (
        <Circle
          key={point.session.id}
          cx={x(index)}
          cy={y(point.lap.timeMs)}
          r={radius}
          fill={isOffScale(geometry, point) ? colors.card : colors.accent}
          stroke={colors.accent}
        />
      ))}
      <Circle
        cx={x(selected)}
        cy={y(points[selected].lap.timeMs)}
        r={RING_RADIUS}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.5}
      />
    </G>
  );
}
