import { greatest, mode } from 'd3-array';
import type { Course, StartLine } from '../../../domain/records/circuit';
import { isFailure } from '../../lib/errors';
import type { Pause } from '../pause';
import { courseFromLap, type Positions } from './course';
import { coursesMatch } from './matchCourses';

/** Enough to outvote two odd laps. */
export const LAPS_TO_LEARN_FROM = 5;

function courseIfAny(lap: Positions, startLine: StartLine | null): Course | null {
  try {
    return courseFromLap(lap, startLine);
  } catch (error) {
    if (isFailure(error, 'invalid')) return null;
    throw error;
  }
}

/**
 * The course that a run drove, from its valid laps, fastest first. It is that of the fastest lap
 * that agrees with most others on the way round and on the number of corners, so that one lap with
 * stray GPS or a slide doesn't become the team's layout. Null if no lap goes round.
 */
export async function courseOfRun(
  laps: Positions[],
  startLine: StartLine | null,
  pause: Pause,
): Promise<Course | null> {
  const waysRound: Course[][] = [];
  for (const [index, lap] of laps.slice(0, LAPS_TO_LEARN_FROM).entries()) {
    await pause(index / LAPS_TO_LEARN_FROM);
    const course = courseIfAny(lap, startLine);
    if (!course) continue;

    const sameWay = waysRound.find(([first]) => coursesMatch(first, course));
    if (sameWay) sameWay.push(course);
    else waysRound.push([course]);
  }

  const usualWay = greatest(waysRound, (courses) => courses.length) ?? [];
  const usualCount = mode(usualWay, ({ corners }) => corners.length);
  return usualWay.find(({ corners }) => corners.length === usualCount) ?? null;
}
