import { greatest, mode } from 'd3-array';
import type { Course, StartLine } from '../../../domain/records/circuit';
import { isFailure } from '../../lib/errors';
import { findCornerMetres } from '../corners/findCorners';
import type { Pause } from '../pause';
import { courseAlong, pathOfLap, type Positions } from './course';
import { pathsMatch } from './matchCourses';
import { metreOfLine, type MetrePath } from './metrePath';

/** Enough to outvote two odd laps. */
export const LAPS_TO_LEARN_FROM = 5;

interface LapShape {
  path: MetrePath;
  cornersM: number[];
}

function unlessRefused<Result>(work: () => Result): Result | null {
  try {
    return work();
  } catch (error) {
    if (isFailure(error, 'invalid')) return null;
    throw error;
  }
}

async function groupByWayRound(laps: Positions[], pause: Pause): Promise<LapShape[][]> {
  const waysRound: LapShape[][] = [];
  for (const [index, lap] of laps.entries()) {
    await pause(index / laps.length);
    const path = unlessRefused(() => pathOfLap(lap));
    if (!path) continue;

    const shape = { path, cornersM: findCornerMetres(path) };
    const sameWay = waysRound.find(([first]) => pathsMatch(first.path, path));
    if (sameWay) sameWay.push(shape);
    else waysRound.push([shape]);
  }
  return waysRound;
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
  const waysRound = await groupByWayRound(laps.slice(0, LAPS_TO_LEARN_FROM), pause);
  const usualWay = greatest(waysRound, (shapes) => shapes.length) ?? [];
  const usualCount = mode(usualWay, ({ cornersM }) => cornersM.length);
  const usual = usualWay.find(({ cornersM }) => cornersM.length === usualCount);
  if (!usual) return null;

  await pause(1);
  const startM = startLine ? metreOfLine(usual.path, startLine) : 0;
  return unlessRefused(() => courseAlong(usual.path, startM, usual.cornersM));
}
