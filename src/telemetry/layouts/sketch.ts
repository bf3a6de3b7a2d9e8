import type { Course, Loop, StartLine } from '../../../domain/records/circuit';
import { distanceBetweenM } from '../geo';
import { cornerMetres, courseAlong, courseFromOutline } from './course';
import { isClockwise } from './direction';
import { reverseCourse } from './editCourse';
import { coursesMatch } from './matchCourses';
import { metreOfLine, positionAt, resampleLoop } from './metrePath';
import { lineOnLongestStraight } from './straights';

/** A map and a receiver can be 20 m apart, and a kart a track's width from the mapped line. */
const MOST_LINE_GAP_M = 30;

/** A course round a mapped outline. Where its line isn't known, one is guessed. */
export function sketchOf(outline: Loop, startLine: StartLine | null): Course {
  return courseFromOutline(outline, startLine ?? lineOnLongestStraight(resampleLoop(outline)));
}

/**
 * A driven course that starts at a sketch's line. It has the sketch's corners too, unless the map
 * was too coarse for them to fit. Null when the course doesn't pass that line.
 */
export function courseAfterSketch(sketch: Course, driven: Course): Course | null {
  const isSameWay = isClockwise(sketch.path) === isClockwise(driven.path);
  const turned = isSameWay ? sketch : reverseCourse(sketch);
  const path = resampleLoop(driven.path);
  const startM = metreOfLine(path, turned.startLine);
  if (distanceBetweenM(positionAt(path, startM), turned.startLine) > MOST_LINE_GAP_M) return null;

  const { corners } = coursesMatch(turned, driven) ? turned : driven;
  return courseAlong(path, startM, cornerMetres(path, corners));
}
