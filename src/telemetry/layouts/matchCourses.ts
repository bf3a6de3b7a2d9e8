import type { Course } from '../../../domain/records/circuit';
import { distanceBetweenM, toPosition, type Point } from '../geo';
import { resampleLoop, type MetrePath } from './metrePath';
import { trackScale } from './trackScale';

/** A racing line is up to this much shorter than the middle of the track. */
const LENGTH_TOLERANCE = 0.1;

/** Two receivers, or a receiver and a map, disagree by less than this about where a track is. */
const MOST_OFFSET_M = 20;

/** With the offset removed, two lines round one course are at most a track's width apart. */
const MOST_GAP_M = 10;
const MOST_GAP_ON_CAR_CIRCUIT_M = 16;

function lengthsMatch(aM: number, bM: number): boolean {
  return Math.abs(aM - bM) <= LENGTH_TOLERANCE * Math.max(aM, bM);
}

function centreOf({ x, y, lengthM }: MetrePath): Point {
  const centre = { x: 0, y: 0 };
  for (let metre = 0; metre < lengthM; metre++) {
    centre.x += x[metre] / lengthM;
    centre.y += y[metre] / lengthM;
  }
  return centre;
}

/**
 * Whether `other` passes close to every point of `path`, in order. It gets two laps to do so,
 * because the two can start anywhere. Driven the other way, it would need many more.
 */
function follows(other: MetrePath, path: MetrePath, offset: Point): boolean {
  const mostGapM = Math.min(
    MOST_GAP_M * Math.max(1, trackScale(path.lengthM)),
    MOST_GAP_ON_CAR_CIRCUIT_M,
  );
  let metre = 0;
  let otherM = 0;
  while (metre < path.lengthM && otherM < 2 * other.lengthM + mostGapM) {
    const eastM = other.x[otherM % other.lengthM] - path.x[metre] - offset.x;
    const northM = other.y[otherM % other.lengthM] - path.y[metre] - offset.y;
    if (eastM * eastM + northM * northM <= mostGapM * mostGapM) metre++;
    else otherM++;
  }
  return metre === path.lengthM;
}

/** Whether two paths take the same way round in the same direction, wherever they start. */
export function pathsMatch(first: MetrePath, second: MetrePath): boolean {
  const [from, to] = [centreOf(first), centreOf(second)];
  const apartM = distanceBetweenM(toPosition(first.plane, from), toPosition(second.plane, to));
  const offset = { x: to.x - from.x, y: to.y - from.y };
  return (
    lengthsMatch(first.lengthM, second.lengthM) &&
    apartM <= MOST_OFFSET_M &&
    follows(second, first, offset) &&
    follows(first, second, { x: -offset.x, y: -offset.y })
  );
}

export function coursesMatch(a: Course, b: Course): boolean {
  // Most other layouts differ in length, which spares resampling them.
  return (
    lengthsMatch(a.lengthM, b.lengthM) && pathsMatch(resampleLoop(a.path), resampleLoop(b.path))
  );
}
