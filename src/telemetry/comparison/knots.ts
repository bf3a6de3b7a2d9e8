import type { Match } from './followCourse';
import { middleValue } from './series';

/** A knot goes by this many matches on either side of it, which is about 20 m. */
const STEADYING_REACH = 8;

/** Between knots this near, the odometer is more exact than the positions. */
const MATCHES_PER_KNOT = 2;

/** Ties a reading of the lap's odometer to a place on the ruler. */
export interface Knot {
  drivenM: number;
  alongM: number;
}

/**
 * Some loggers stamp the odd fix 50 or 100 ms late, which would read as time lost. So each knot
 * takes the median of how far the ruler runs ahead of the odometer round it.
 */
export function steadyKnots(matches: Match[], distanceM: Float32Array): Knot[] {
  const leadsM = new Float32Array(matches.map(({ row, alongM }) => alongM - distanceM[row]));
  const knots: Knot[] = [];
  let reachedM = -Infinity;
  for (let index = 0; index < matches.length; index += MATCHES_PER_KNOT) {
    const around = leadsM.subarray(
      Math.max(0, index - STEADYING_REACH),
      index + STEADYING_REACH + 1,
    );
    const drivenM = distanceM[matches[index].row];
    const alongM = drivenM + middleValue(around);
    if (alongM <= reachedM) continue;
    knots.push({ drivenM, alongM });
    reachedM = alongM;
  }
  return knots;
}
