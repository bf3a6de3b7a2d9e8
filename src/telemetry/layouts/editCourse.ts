import type { Course, Position } from '../../../domain/records/circuit';
import { cornerMetres, courseAlong, numberCorners } from './course';
import { nearestMetre, resampleLoop } from './metrePath';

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

function withCornersNear(course: Course, positions: Position[]): Course {
  const path = resampleLoop(course.path);
  return { ...course, corners: numberCorners(path, cornerMetres(path, positions)) };
}

export function addCorner(course: Course, tap: Position): Course {
  return withCornersNear(course, [...course.corners, tap]);
}

export function removeCorner(course: Course, n: number): Course {
  const kept = course.corners.filter((corner) => corner.n !== n);
  return { ...course, corners: kept.map((corner, index) => ({ ...corner, n: index + 1 })) };
}

export function moveCorner(course: Course, n: number, tap: Position): Course {
  return addCorner(removeCorner(course, n), tap);
}
