import { range } from 'd3-array';
import { useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { Corner, Loop } from '../../../domain/records/circuit';
import { cornerMetres } from '../../telemetry/layouts/course';
import { pointAt, resampleLoop } from '../../telemetry/layouts/metrePath';
import { useTheme } from '../../theme/ThemeProvider';
import { mapPath } from './mapPath';
import type { Canvas } from './projection';
import { roadWidthOn } from './Road';

/** About from turn-in to exit. */
const REACH_M = 25;

interface Props {
  canvas: Canvas;
  loop: Loop;
  corners: Corner[];
}

/** Paints the road through these corners, since a number between two straights could mean either. */
export function CornerPaint({ canvas, loop, corners }: Props): ReactElement {
  const { colors } = useTheme();
  const path = useMemo(() => resampleLoop(loop), [loop]);
  const bends = cornerMetres(path, corners).map((cornerM) =>
    range(cornerM - REACH_M, cornerM + REACH_M).map((metre) => pointAt(path, metre)),
  );
  return (
    <Path
      d={bends.map((bend) => mapPath(canvas, bend)).join('')}
      stroke={colors.accent}
      strokeWidth={roadWidthOn(canvas) + 2}
    />
  );
}
