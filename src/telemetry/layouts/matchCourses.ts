import type { Course } from '../../../domain/records/circuit';
import { lineAt, metreOfLine, resampleLoop, type MetrePath } from './metrePath';

/** A racing line is up to this much shorter than the middle of the track. */
const LENGTH_TOLERANCE = 0.1;

/** Two receivers, or a receiver and a map, disagree by less than this about where a track is. */
const MOST_OFFSET_M = 20;

/** With the offset removed, two lines round one course stay within a track's width of each other. */
const MOST_GAP_M = 10;

const STEP_M = 4;

function meanOf(values: Float64Array): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return sum / values.length;
}

/** Walks once round `path` while a follower keeps as close as it can, going only forward on `other`. */
export function widestGapM(path: MetrePath, other: MetrePath): number {
  const squaredGap = (metre: number, otherM: number): number => {
    const eastM = path.x[metre] - other.x[otherM % other.lengthM];
    const northM = path.y[metre] - other.y[otherM % other.lengthM];
    return eastM * eastM + northM * northM;
  };
  let followerM = metreOfLine(other, lineAt(path, 0));
  let widest = 0;
  for (let metre = 0; metre < path.lengthM; metre += STEP_M) {
    while (squaredGap(metre, followerM + 1) < squaredGap(metre, followerM)) followerM++;
    widest = Math.max(widest, squaredGap(metre, followerM));
  }
  return Math.sqrt(widest);
}

/** Whether two courses take the same way round in the same direction, wherever their lines are. */
export function coursesMatch(a: Course, b: Course): boolean {
  if (Math.abs(a.lengthM - b.lengthM) > LENGTH_TOLERANCE * Math.max(a.lengthM, b.lengthM))
    return false;

  const first = resampleLoop(a.path);
  const second = resampleLoop(b.path, first.plane);
  const eastM = meanOf(second.x) - meanOf(first.x);
  const northM = meanOf(second.y) - meanOf(first.y);
  if (Math.hypot(eastM, northM) > MOST_OFFSET_M) return false;

  const moved = {
    ...second,
    x: second.x.map((x) => x - eastM),
    y: second.y.map((y) => y - northM),
  };
  return widestGapM(first, moved) <= MOST_GAP_M && widestGapM(moved, first) <= MOST_GAP_M;
}
