import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { Point } from '../../telemetry/geo';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';
import { turnedBy } from './turning';

export interface StartPlace {
  at: Point;
  headingDeg: number;
  /** From the middle of the track to either end of the bar. */
  edge: number;
}

/** The middle of the arrow, which corner numbers keep clear of. */
export function arrowPlace({ at, headingDeg, edge }: StartPlace): Point {
  // A canvas's `y` runs down, which reverses a turn.
  const beside = turnedBy(-headingDeg)({ x: -edge - space.sm, y: 0 });
  return { x: at.x + beside.x, y: at.y + beside.y };
}

/** A bar across the track, with an arrow beside it that points the way. */
export function StartMark({ at, headingDeg, edge }: StartPlace): ReactElement {
  const { colors } = useTheme();
  const bar = `M${-edge},0H${edge}`;
  const arrow = `M${-edge - space.sm},6v-12m-4,4l4,-4l4,4`;
  return (
    <G transform={`translate(${at.x} ${at.y}) rotate(${headingDeg})`}>
      <Path d={bar} stroke={colors.card} strokeWidth={6} />
      <Path d={bar} stroke={colors.text} strokeWidth={3} />
      <Path d={arrow} stroke={colors.card} strokeWidth={5} />
      <Path d={arrow} stroke={colors.text} strokeWidth={1.5} />
    </G>
  );
}
