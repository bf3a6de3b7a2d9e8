import type { Course } from '../../../domain/records/circuit';
import type { Point } from '../geo';
import { resampleLoop, wrapMetre, type MetrePath } from '../layouts/metrePath';

/** Directions are taken over twice this distance, so that the gates fan out evenly in a hairpin. */
const DIRECTION_REACH_M = 5;

/** A layout's path with a gate at each metre, square to the driving direction. */
export interface Ruler extends MetrePath {
  /** The driving direction at each metre, as a vector of length 1. */
  forwardX: Float64Array;
  forwardY: Float64Array;
}

export interface Place {
  /** Counts on past the course's length, so that it rises through a whole lap. */
  alongM: number;
  /** Positive to the right of the path. */
  sideM: number;
}

export function rulerOf(course: Course): Ruler {
  const path = resampleLoop(course.path);
  const { x, y, lengthM } = path;
  const forwardX = new Float64Array(lengthM);
  const forwardY = new Float64Array(lengthM);
  const behindM = wrapMetre(-DIRECTION_REACH_M, lengthM);
  for (let metre = 0; metre < lengthM; metre++) {
    const from = (metre + behindM) % lengthM;
    const to = (metre + DIRECTION_REACH_M) % lengthM;
    const angle = Math.atan2(y[to] - y[from], x[to] - x[from]);
    forwardX[metre] = Math.cos(angle);
    forwardY[metre] = Math.sin(angle);
  }
  return { ...path, forwardX, forwardY };
}

function pastGateM(ruler: Ruler, point: Point, metre: number): number {
  const gate = metre % ruler.lengthM;
  return (
    (point.x - ruler.x[gate]) * ruler.forwardX[gate] +
    (point.y - ruler.y[gate]) * ruler.forwardY[gate]
  );
}

function rightOfPathM(ruler: Ruler, point: Point, metre: number): number {
  const gate = metre % ruler.lengthM;
  return (
    (point.x - ruler.x[gate]) * ruler.forwardY[gate] -
    (point.y - ruler.y[gate]) * ruler.forwardX[gate]
  );
}

/** Where a point lies, going forward gate by gate. Null when it is behind `fromM` or beyond `toM`. */
export function placeBetween(ruler: Ruler, point: Point, fromM: number, toM: number): Place | null {
  let metre = Math.floor(fromM);
  let pastM = pastGateM(ruler, point, metre);
  if (pastM < 0) return null;

  for (; metre <= toM; metre++) {
    const pastNextM = pastGateM(ruler, point, metre + 1);
    if (pastNextM < 0) {
      const alongM = metre + pastM / (pastM - pastNextM);
      return alongM > fromM ? { alongM, sideM: rightOfPathM(ruler, point, metre) } : null;
    }
    pastM = pastNextM;
  }
  return null;
}
