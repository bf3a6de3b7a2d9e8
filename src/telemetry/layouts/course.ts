import simplify from 'simplify-js';
import type { Corner, Course, Loop, Position, StartLine } from '../../../domain/records/circuit';
import { findCornerMetres } from '../corners/findCorners';
import { closeLap } from './closeLap';
import {
  lineAt,
  metreOfLine,
  nearestMetre,
  notALoop,
  pointAt,
  positionAt,
  resampleLoop,
  roundedPosition,
  wrapMetre,
  type MetrePath,
} from './metrePath';

/** How far a stored path may stray from the driven one. It leaves a kart track about 250 points. */
const PATH_TOLERANCE_M = 0.1;

/** The limits of a layout record. */
const MOST_PATH_POINTS = 2000;
const MOST_CORNERS = 200;

export interface Positions {
  lat: ArrayLike<number>;
  lon: ArrayLike<number>;
}

export function loopOf({ lat, lon }: Positions): Loop {
  return Array.from(lat, (latitude, index) => [latitude, lon[index]]);
}

/** The path from `startM` round, without the points that add nothing to its shape. */
function compactLoop(path: MetrePath, startM: number, toleranceM = PATH_TOLERANCE_M): Loop {
  const points = Array.from({ length: path.lengthM + 1 }, (_, m) => pointAt(path, startM + m));
  const kept = simplify(points, toleranceM, true).slice(0, -1);
  if (kept.length > MOST_PATH_POINTS) return compactLoop(path, startM, toleranceM * 2);
  return kept.map((point) => roundedPosition(path.plane, point)).map(({ lat, lon }) => [lat, lon]);
}

/** How far along the path each corner lies. */
export function cornerMetres(path: MetrePath, corners: readonly Position[]): number[] {
  return corners.map((corner) => nearestMetre(path, corner));
}

/** Corners at these metres of the path, numbered in driving order from `startM`. */
export function numberCorners(path: MetrePath, metres: number[], startM = 0): Corner[] {
  const fromStartM = (metre: number): number => wrapMetre(metre - startM, path.lengthM);
  return [...new Set(metres)]
    .sort((a, b) => fromStartM(a) - fromStartM(b))
    .slice(0, MOST_CORNERS)
    .map((metre, index) => ({ n: index + 1, ...positionAt(path, metre) }));
}

/** The course that follows `path` from `startM`, with corners at the given metres of that path. */
export function courseAlong(path: MetrePath, startM: number, cornersM: number[]): Course {
  const loop = compactLoop(path, startM);
  if (loop.length < 3) throw notALoop();
  return {
    path: loop,
    lengthM: resampleLoop(loop).lengthM,
    startLine: lineAt(path, startM),
    corners: numberCorners(path, cornersM, startM),
  };
}

export function pathOfLap(lap: Positions): MetrePath {
  if (lap.lat.length < 3) throw notALoop();
  return resampleLoop(closeLap(loopOf(lap)));
}

/** The course that a lap drove. It starts where the lap passed `startLine`, or where it began. */
export function courseFromLap(lap: Positions, startLine?: StartLine | null): Course {
  const path = pathOfLap(lap);
  return courseAlong(path, startLine ? metreOfLine(path, startLine) : 0, findCornerMetres(path));
}

/** The course round an outline from the point nearest to `tap`, in either direction. */
export function courseFromOutline(outline: Loop, tap: Position, reversed = false): Course {
  const path = resampleLoop(reversed ? [...outline].reverse() : outline);
  return courseAlong(path, nearestMetre(path, tap), findCornerMetres(path));
}
