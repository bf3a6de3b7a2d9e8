import { least, range } from 'd3-array';
import { useMemo, type ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';
import type { Corner, Loop, StartLine } from '../../../domain/records/circuit';
import { toPoint, type Point } from '../../telemetry/geo';
import { pointAt, resampleLoop } from '../../telemetry/layouts/metrePath';
import { useTheme } from '../../theme/ThemeProvider';
import { size, space } from '../../theme/tokens';
import { BADGE_DP, labelPlaces } from './cornerLabels';
import { CornerNumber } from './CornerNumber';
import { onCanvas, planeOf, type Canvas } from './projection';
import { roadWidthOn } from './Road';
import { arrowPlace, StartMark, type StartPlace } from './StartMark';
import { turnedBy } from './turning';

/** Enough points of the track for a label to keep clear of it. */
const TRACK_POINTS = 250;

export interface Marks {
  loop: Loop;
  /** Null where it isn't known. Corners are then dots, since their numbers count from the line. */
  startLine?: StartLine | null;
  corners?: readonly Corner[];
  /** The numbers of the corners that stand out. */
  highlighted?: readonly number[];
  /** How far the map is turned clockwise from north up. */
  turnDeg?: number;
}

/** The corner that a finger meant, if it came down near one. */
export function cornerNear(
  { loop, corners = [], turnDeg = 0 }: Marks,
  tap: Point,
  dpPerM: number,
): Corner | undefined {
  function gapDp(corner: Corner): number {
    const { x, y } = turnedBy(turnDeg)(toPoint(planeOf(loop), corner));
    return Math.hypot(x - tap.x, y - tap.y) * dpPerM;
  }
  return least(
    corners.filter((corner) => gapDp(corner) <= size.target),
    gapDp,
  );
}

interface PlacedMarks {
  start: StartPlace | undefined;
  cornerPoints: Point[];
  labels: Point[];
}

function placeMarks(
  canvas: Canvas,
  { loop, startLine, corners = [], turnDeg = 0 }: Marks,
): PlacedMarks {
  const path = resampleLoop(loop);
  const turn = turnedBy(turnDeg);
  const drawnAt = (point: Point): Point => onCanvas(canvas, turn(point));
  const cornerPoints = corners.map((corner) => drawnAt(toPoint(path.plane, corner)));
  const trackMetres = range(0, path.lengthM, path.lengthM / TRACK_POINTS);
  const track = trackMetres.map((metre) => drawnAt(pointAt(path, metre)));
  const start = startLine
    ? {
        at: drawnAt(toPoint(path.plane, startLine)),
        headingDeg: startLine.heading + turnDeg,
        edge: roadWidthOn(canvas) / 2 + space.xs,
      }
    : undefined;
  const taken = start ? [...track, arrowPlace(start)] : track;
  const reach = (roadWidthOn(canvas) + space.xs + BADGE_DP) / 2;
  return { start, cornerPoints, labels: labelPlaces(cornerPoints, taken, reach) };
}

/** The start line and the corner numbers. */
export function CourseMarks({
  canvas,
  loop,
  startLine,
  corners,
  highlighted = [],
  turnDeg,
}: Marks & { canvas: Canvas }): ReactElement {
  const { colors } = useTheme();
  const { start, cornerPoints, labels } = useMemo(
    () => placeMarks(canvas, { loop, startLine, corners, turnDeg }),
    [canvas, loop, startLine, corners, turnDeg],
  );

  if (startLine === null) {
    return (
      <G fill={colors.accent} stroke={colors.card}>
        {cornerPoints.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={space.xs} />
        ))}
      </G>
    );
  }
  return (
    <G>
      {start && <StartMark {...start} />}
      {corners?.map(({ n }, index) => (
        <CornerNumber key={n} n={n} {...labels[index]} standsOut={highlighted.includes(n)} />
      ))}
    </G>
  );
}
