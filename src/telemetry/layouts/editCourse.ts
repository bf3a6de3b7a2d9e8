import { maxIndex, range } from 'd3-array';
import type { Course, Position } from '../../../domain/records/circuit';
import { cornerMetres, courseAlong, numberCorners } from './course';
import { curvatureOf } from './curvature';
import { nearestMetre, positionAt, resampleLoop, wrapMetre } from './metrePath';

/** A tap this close to a corner means that corner, not a new one. */
const LEAST_CORNER_GAP_M = 6;

/** A bend belongs to its corner for this far on either side. */
const CORNER_REACH_M = 30;

/** The same course from the point nearest to `tap`. Its corners stay put and are renumbered. */
export function moveStartLine(course: Course, tap: Position): Course {
  const path = resampleLoop(course.path);
  return courseAlong(path, nearestMetre(path, tap), cornerMetres(path, course.corners));
}

/** The same course from the same line, driven the other way. */
export function reverseCourse(course: Course): Course {
  const [start, ...rest] = course.path;
  const path = resampleLoop([start, ...rest.reverse()]);
  return courseAlong(path, 0, cornerMetres(path, course.corners));
}

export function addCorner(course: Course, tap: Position): Course {
  const path = resampleLoop(course.path);
  const takenM = cornerMetres(path, course.corners);
  const tapM = nearestMetre(path, tap);
  const gapsM = takenM.flatMap((metre) => [metre - tapM, tapM - metre]);
  if (gapsM.some((gapM) => wrapMetre(gapM, path.lengthM) < LEAST_CORNER_GAP_M)) return course;
  return { ...course, corners: numberCorners(path, [...takenM, tapM]) };
}

export function removeCorner(course: Course, n: number): Course {
  const kept = course.corners.filter((corner) => corner.n !== n);
  return { ...course, corners: kept.map((corner, index) => ({ ...corner, n: index + 1 })) };
}

/** A corner that would land on top of another stays where it was. */
export function moveCorner(course: Course, n: number, tap: Position): Course {
  const moved = addCorner(removeCorner(course, n), tap);
  return moved.corners.length === course.corners.length ? moved : course;
}

/** The point of the course that lies `byM` further round than `from`. */
export function positionFurtherOn(course: Course, from: Position, byM: number): Position {
  const path = resampleLoop(course.path);
  return positionAt(path, nearestMetre(path, from) + byM);
}

/** The tightest bend that has no corner, which is where a missing one most likely is. */
export function tightestUnmarkedBend(course: Course): Position {
  const path = resampleLoop(course.path);
  const tightness = curvatureOf(path).map(Math.abs);
  for (const cornerM of cornerMetres(path, course.corners)) {
    // Outweighs any curvature, and leaves the widest gap on a course that is all corners.
    for (const offsetM of range(-CORNER_REACH_M, CORNER_REACH_M))
      tightness[wrapMetre(cornerM + offsetM, path.lengthM)] -= CORNER_REACH_M - Math.abs(offsetM);
  }
  return positionAt(path, maxIndex(tightness));
}
