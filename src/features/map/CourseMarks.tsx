import { least, range } from 'd3-array';
import { useMemo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { Corner, Loop, StartLine } from '../../../domain/records/circuit';
import { toPoint, type Point } from '../../telemetry/geo';
import { pointAt, resampleLoop } from '../../telemetry/layouts/metrePath';
import { useTheme } from '../../theme/ThemeProvider';
import { size, space } from '../../theme/tokens';
import { AxisLabel } from '../charts/AxisLabel';
import { gapBetween, labelPlaces } from './cornerLabels';
import { onCanvas, planeOf, type Canvas } from './projection';
import { roadWidthOn } from './Road';

const BADGE_RADIUS = 10;

/** Enough points of the track for a label to keep clear of it. */
const TRACK_POINTS = 250;

export interface Marks {
  loop: Loop;
  startLine?: StartLine | null;
  corners?: readonly Corner[];
  /** The numbers of the corners that stand out. */
  highlighted?: readonly number[];
}

/** The corner that a finger meant, if it came down near one. */
export function cornerNear(
  { loop, corners = [] }: Marks,
  tap: Point,
  dpPerM: number,
): Corner | undefined {
  const gapDp = (corner: Corner): number =>
    gapBetween(tap, toPoint(planeOf(loop), corner)) * dpPerM;
  return least(
    corners.filter((corner) => gapDp(corner) <= size.target),
    gapDp,
  );
}

/** The start line and the corner numbers. */
export function CourseMarks({
  canvas,
  loop,
  startLine,
  corners = [],
  highlighted = [],
}: Marks & { canvas: Canvas }): ReactElement {
  const { colors } = useTheme();
  const path = useMemo(() => resampleLoop(loop), [loop]);
  const edge = roadWidthOn(canvas) / 2 + space.xs;
  const places = labelPlaces(
    corners.map((corner) => onCanvas(canvas, toPoint(path.plane, corner))),
    range(0, path.lengthM, path.lengthM / TRACK_POINTS).map((m) =>
      onCanvas(canvas, pointAt(path, m)),
    ),
    edge + BADGE_RADIUS,
  );

  return (
    <G>
      {startLine && (
        <StartMark
          at={onCanvas(canvas, toPoint(path.plane, startLine))}
          headingDeg={startLine.heading}
          edge={edge}
        />
      )}
      {corners.map(({ n }, index) => {
        const { x, y } = places[index];
        const standsOut = highlighted.includes(n);
        return (
          <G key={n}>
            {standsOut && <Circle cx={x} cy={y} r={BADGE_RADIUS} fill={colors.accent} />}
            <AxisLabel x={x} y={y} color={standsOut ? 'onAccent' : 'text'}>
              {n}
            </AxisLabel>
          </G>
        );
      })}
    </G>
  );
}

/** A bar across the track, with an arrow beside it that points the way. */
function StartMark({
  at,
  headingDeg,
  edge,
}: {
  at: Point;
  headingDeg: number;
  edge: number;
}): ReactElement {
  const { colors } = useTheme();
  const bar = `M${-edge},0H${edge}`;
  return (
    <G transform={`translate(${at.x} ${at.y}) rotate(${headingDeg})`}>
      <Path d={bar} stroke={colors.card} strokeWidth={6} />
      <Path d={bar} stroke={colors.text} strokeWidth={3} />
      <Path d={`M${-edge - space.sm},6v-12m-4,4l4,-4l4,4`} stroke={colors.text} strokeWidth={1.5} />
    </G>
  );
}
