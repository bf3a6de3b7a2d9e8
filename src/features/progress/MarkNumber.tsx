import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { AxisLabel } from '../charts/AxisLabel';
import { MARK_RADIUS } from './trendGeometry';

/** A setup change's number in a disc, at the top of an `<Svg>`. */
export function MarkNumber({ x, number }: { x: number; number: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <G>
      <Circle cx={x} cy={MARK_RADIUS} r={MARK_RADIUS} fill={colors.soft} />
      <AxisLabel x={x} y={MARK_RADIUS} color="card">
        {number}
      </AxisLabel>
    </G>
  );
}
