import type { ScaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { G, Line } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';
import { AxisLabel } from './AxisLabel';

interface Props {
  scale: ScaleLinear<number, number>;
  /** Where the grid lines begin and end. The labels stand before `left`. */
  left: number;
  right: number;
  format: (value: number) => string;
  tickCount?: number;
}

export function ValueAxis({ scale, left, right, format, tickCount = 3 }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <G>
      {scale.ticks(tickCount).map((tick) => (
        <G key={tick}>
          <Line x1={left} x2={right} y1={scale(tick)} y2={scale(tick)} stroke={colors.hairline} />
          <AxisLabel x={left - space.xs} y={scale(tick)} anchor="end">
            {format(tick)}
          </AxisLabel>
        </G>
      ))}
    </G>
  );
}
