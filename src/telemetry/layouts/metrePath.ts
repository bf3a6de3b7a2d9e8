import type { Loop, Position, StartLine } from '../../../domain/records/circuit';
import { Failure } from '../../lib/errors';
import {
  headingDeg,
  planeAround,
  RADIANS_PER_DEGREE,
  toPoint,
  toPosition,
  type Plane,
  type Point,
} from '../geo';

/** A heading is taken from this far behind to this far ahead, which evens out GPS noise. */
const HEADING_REACH_M = 4;

/** Seven decimals of a degree are about a centimetre. */
const POSITION_DECIMALS = 7;

/** No circuit is longer. One stray fix on another continent would otherwise fill the memory. */
const LONGEST_LOOP_M = 100_000;

/** A path passes a line only within 45° of its heading, which rules out a bridge over it. */
const LEAST_ALIGNMENT = Math.SQRT1_2;

/** A closed loop on a plane. Point `m` lies `m` metres along it, and the last joins the first. */
export interface MetrePath {
  plane: Plane;
  x: Float64Array;
  y: Float64Array;
  /** Whole metres, and so the number of points. */
  lengthM: number;
}

export function notALoop(): Failure {
  return new Failure('invalid', 'These positions don’t go round a circuit.');
}

function firstPosition([[lat, lon]]: Loop): Position {
  return { lat, lon };
}

function distancesAlongM(points: Point[]): Float64Array {
  const alongM = new Float64Array(points.length);
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const to = points[index];
    alongM[index] = alongM[index - 1] + Math.hypot(to.x - from.x, to.y - from.y);
  }
  return alongM;
}

/** The steps are equal, and stretched by a hair so that a whole number of them closes the loop. */
export function resampleLoop(loop: Loop, plane = planeAround(firstPosition(loop))): MetrePath {
  const points = [...loop, loop[0]].map((pair) => toPoint(plane, { lat: pair[0], lon: pair[1] }));
  const alongM = distancesAlongM(points);
  const lengthM = Math.max(1, Math.round(alongM[loop.length]));
  if (lengthM > LONGEST_LOOP_M) throw notALoop();

  const stepM = alongM[loop.length] / lengthM;
  const x = new Float64Array(lengthM).fill(points[0].x);
  const y = new Float64Array(lengthM).fill(points[0].y);

  let next = 1;
  for (let metre = 1; metre < lengthM; metre++) {
    while (alongM[next] < metre * stepM) next++;
    const from = points[next - 1];
    const to = points[next];
    const share = (metre * stepM - alongM[next - 1]) / (alongM[next] - alongM[next - 1]);
    x[metre] = from.x + (to.x - from.x) * share;
    y[metre] = from.y + (to.y - from.y) * share;
  }
  return { plane, x, y, lengthM };
}

/** Brings a distance from before the start or past the end back onto the loop. */
export function wrapMetre(metre: number, lengthM: number): number {
  return ((metre % lengthM) + lengthM) % lengthM;
}

export function pointAt(path: MetrePath, metre: number): Point {
  const index = wrapMetre(Math.round(metre), path.lengthM);
  return { x: path.x[index], y: path.y[index] };
}

/** A position without the digits that would only take up room in a record. */
export function roundedPosition(plane: Plane, point: Point): Position {
  const { lat, lon } = toPosition(plane, point);
  return {
    lat: Number(lat.toFixed(POSITION_DECIMALS)),
    lon: Number(lon.toFixed(POSITION_DECIMALS)),
  };
}

export function positionAt(path: MetrePath, metre: number): Position {
  return roundedPosition(path.plane, pointAt(path, metre));
}

function headingAt(path: MetrePath, metre: number): number {
  return headingDeg(pointAt(path, metre - HEADING_REACH_M), pointAt(path, metre + HEADING_REACH_M));
}

export function lineAt(path: MetrePath, metre: number): StartLine {
  return { ...positionAt(path, metre), heading: Number(headingAt(path, metre).toFixed(1)) };
}

function nearestWhere(
  path: MetrePath,
  position: Position,
  fits: (metre: number) => boolean,
): number {
  const { x, y, lengthM } = path;
  const target = toPoint(path.plane, position);
  let nearest = 0;
  let leastM = Infinity;
  let metre = 0;
  while (metre < lengthM) {
    const eastM = x[metre] - target.x;
    const northM = y[metre] - target.y;
    const awayM = Math.sqrt(eastM * eastM + northM * northM);
    if (awayM < leastM && fits(metre)) {
      nearest = metre;
      leastM = awayM;
    }
    // A step comes at most a metre closer, so the steps that can't beat the nearest are skipped.
    const excessM = awayM - leastM;
    metre += excessM > 1 ? Math.floor(excessM) : 1;
  }
  return nearest;
}

export function nearestMetre(path: MetrePath, position: Position): number {
  return nearestWhere(path, position, () => true);
}

/** Where the path passes a line in the line's direction, so never on the straight coming back. */
export function metreOfLine(path: MetrePath, line: StartLine): number {
  const { x, y, lengthM } = path;
  const east = Math.sin(line.heading * RADIANS_PER_DEGREE);
  const north = Math.cos(line.heading * RADIANS_PER_DEGREE);
  return nearestWhere(path, line, (metre) => {
    const next = (metre + 1) % lengthM;
    return (x[next] - x[metre]) * east + (y[next] - y[metre]) * north > LEAST_ALIGNMENT;
  });
}
