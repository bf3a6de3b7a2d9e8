import type { ReactElement } from 'react';
import { G, Line, Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import type { TraceLine } from './chartData';
import { areaPath, type DistanceAxis, type Scale } from './plotGeometry';

interface Props {
  line: TraceLine;
  axis: DistanceAxis;
  scale: Scale;
  /** A delta is tinted as loss and gain, and any other channel in its lap's colour. */
  isDelta: boolean;
}

/** Tints the ground between a line and zero, and marks zero if it is in view. */
export function Shading({ line: { trace, values }, axis, scale, isDelta }: Props): ReactElement {
  const { colors } = useTheme();
  const [lowest, highest] = scale.domain();
  return (
    <G fillOpacity={0.16}>
      <Path d={areaPath(values, axis, scale, 'above')} fill={isDelta ? colors.loss : trace.color} />
      <Path d={areaPath(values, axis, scale, 'below')} fill={isDelta ? colors.gain : trace.color} />
      {lowest <= 0 && highest >= 0 && (
        <Line x1={axis.left} x2={axis.right} y1={scale(0)} y2={scale(0)} stroke={colors.soft} />
      )}
    </G>
  );
}
