import type { ReactElement } from 'react';
import { G, Line, Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { areaPath, type DistanceAxis, type Scale } from './plotGeometry';

interface Props {
  values: Float64Array;
  axis: DistanceAxis;
  scale: Scale;
}

/** Tints where a lap is behind the reference and where it is ahead, and marks zero if in view. */
export function DeltaShading({ values, axis, scale }: Props): ReactElement {
  const { colors } = useTheme();
  const [lowest, highest] = scale.domain();
  return (
    <G fillOpacity={0.16}>
      <Path d={areaPath(values, axis, scale, 'above')} fill={colors.loss} />
      <Path d={areaPath(values, axis, scale, 'below')} fill={colors.gain} />
      {lowest <= 0 && highest >= 0 && (
        <Line x1={axis.left} x2={axis.right} y1={scale(0)} y2={scale(0)} stroke={colors.soft} />
      )}
    </G>
  );
}
