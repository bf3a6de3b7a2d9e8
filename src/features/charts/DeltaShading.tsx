import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { areaPath, type DistanceAxis, type Scale } from './plotGeometry';

interface Props {
  values: Float64Array;
  axis: DistanceAxis;
  scale: Scale;
}

/** Tints where a lap is behind the reference, and where it is ahead. */
export function DeltaShading({ values, axis, scale }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <G fillOpacity={0.16}>
      <Path d={areaPath(values, axis, scale, 'above')} fill={colors.loss} />
      <Path d={areaPath(values, axis, scale, 'below')} fill={colors.gain} />
    </G>
  );
}
