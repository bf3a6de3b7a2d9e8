import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { Point } from '../../telemetry/geo';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName } from '../../theme/tokens';
import { mapPath } from './mapPath';
import type { Canvas } from './projection';

/** A usual kart track. The true edges aren't known. */
const ROAD_WIDTH_M = 8;
const LEAST_WIDTH_DP = 3;

export function roadWidthOn({ dpPerM }: Canvas): number {
  return Math.max(LEAST_WIDTH_DP, ROAD_WIDTH_M * dpPerM);
}

interface Props {
  canvas: Canvas;
  points: Point[];
  color: ColorName;
}

export function Road({ canvas, points, color }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Path d={mapPath(canvas, points)} stroke={colors[color]} strokeWidth={roadWidthOn(canvas)} />
  );
}
