import { sort } from 'd3-array';
import { distanceBetweenM } from '../geo';
import type { LapSpan } from '../recording';
import { endOfLapMs, lengthOfLapM } from './coverage';
import { positionAtTime, SHORTEST_LAP_M, type DrivenTrack } from './drivenTrack';
import { upperMedian } from './upperMedian';

/** A session's honest laps are within 1% of their usual length. A cut saves more than both of these. */
const CUT_SHARE = 0.02;
const CUT_M = 15;

/** A lap ends where it began, give or take the track's width and a mark that came late. */
const MOST_OPENING_M = 40;

/** A lap with a lower share of the usual mean speed had a spin or a stop, which adds distance. */
const LEAST_PACE_SHARE = 0.9;

interface MeasuredLap {
  timeMs: number;
  lengthM: number;
}

function isLoop(track: DrivenTrack, lap: LapSpan): boolean {
  const start = positionAtTime(track, lap.startMs);
  const end = positionAtTime(track, endOfLapMs(lap));
  return (
    lengthOfLapM(track, lap) >= SHORTEST_LAP_M && distanceBetweenM(start, end) <= MOST_OPENING_M
  );
}

function usualLengthM(laps: MeasuredLap[]): number {
  const paceOf = ({ lengthM, timeMs }: MeasuredLap): number => lengthM / timeMs;
  const leastPace = LEAST_PACE_SHARE * upperMedian(laps.map(paceOf));
  const lengthsM = laps.filter((lap) => paceOf(lap) >= leastPace).map(({ lengthM }) => lengthM);
  const middleM = upperMedian(lengthsM);
  // Where a logger often misses its line, the middle lap may have gone round twice.
  const halvesM = lengthsM.filter(
    (lengthM) => Math.abs(2 * lengthM - middleM) < CUT_SHARE * middleM,
  );
  return halvesM.length > lengthsM.length / 3 ? upperMedian(halvesM) : middleM;
}

/** On a drying track, the line shortens a little with each lap. A cut shortens it in one step. */
function shortestHonestLengthM(laps: MeasuredLap[]): number {
  let honestM = usualLengthM(laps);
  const cutM = Math.max(CUT_M, CUT_SHARE * honestM);
  for (const { lengthM } of sort(laps, (lap) => -lap.lengthM)) {
    if (honestM - lengthM <= cutM) honestM = Math.min(honestM, lengthM);
  }
  return honestM;
}

/** The laps that end somewhere else than they began, or are clearly shorter than the others. */
export function cutByDistance(laps: LapSpan[], track: DrivenTrack): LapSpan[] {
  const loops = new Set(laps.filter((lap) => isLoop(track, lap)));
  if (loops.size === 0) return laps;

  const measured = [...loops].map((lap) => ({ ...lap, lengthM: lengthOfLapM(track, lap) }));
  const leastM = shortestHonestLengthM(measured);
  return laps.filter((lap) => !loops.has(lap) || lengthOfLapM(track, lap) < leastM);
}
