import { sort } from 'd3-array';
import { distanceBetweenM } from '../geo';
import type { LapSpan } from '../recording';
import { endOfLapMs, lengthOfLapM } from './coverage';
import { positionAtTime, SHORTEST_LAP_M, type DrivenTrack } from './drivenTrack';
import { upperMedian } from './upperMedian';

/** A tidy lap is about 1% shorter than the usual one. A cut saves more than both of these. */
const CUT_SHARE = 0.02;
const CUT_M = 15;

/** Until this many laps agree on the length, it may be that of a scrappy lap, which adds 4%. */
const LAPS_THAT_SET_A_LENGTH = 3;
const UNSURE_CUT_SHARE = 0.05;

/** A lap ends where it began, give or take the track's width and a mark that came late. */
const MOST_OPENING_M = 40;

/** A lap with a lower share of the usual mean speed had a spin or a stop, which adds distance. */
const LEAST_PACE_SHARE = 0.9;

export interface MeasuredLap {
  span: LapSpan;
  lengthM: number;
  /** Whether it went somewhere and came back. */
  isLoop: boolean;
}

export function measureLap(track: DrivenTrack, span: LapSpan): MeasuredLap {
  const lengthM = lengthOfLapM(track, span);
  const start = positionAtTime(track, span.startMs);
  const end = positionAtTime(track, endOfLapMs(span));
  const isLoop = lengthM >= SHORTEST_LAP_M && distanceBetweenM(start, end) <= MOST_OPENING_M;
  return { span, lengthM, isLoop };
}

function usualLengthM(laps: MeasuredLap[]): number {
  const paceOf = ({ lengthM, span }: MeasuredLap): number => lengthM / span.timeMs;
  const leastPace = LEAST_PACE_SHARE * upperMedian(laps.map(paceOf));
  const lengthsM = laps.filter((lap) => paceOf(lap) >= leastPace).map(({ lengthM }) => lengthM);
  const middleM = upperMedian(lengthsM);
  // Where a logger often misses its line, the middle lap may have gone round twice.
  const halvesM = lengthsM.filter(
    (lengthM) => Math.abs(2 * lengthM - middleM) < CUT_SHARE * middleM,
  );
  return halvesM.length >= lengthsM.length / 3 ? upperMedian(halvesM) : middleM;
}

/** On a drying track, the line shortens a little with each lap. A cut shortens it in one step. */
function shortestHonestLengthM(laps: MeasuredLap[]): number {
  const usualM = usualLengthM(laps);
  const agreeing = laps.filter(({ lengthM }) => Math.abs(lengthM / usualM - 1) <= CUT_SHARE / 2);
  const share = agreeing.length >= LAPS_THAT_SET_A_LENGTH ? CUT_SHARE : UNSURE_CUT_SHARE;
  const cutM = Math.max(CUT_M, share * usualM);

  let honestM = usualM;
  for (const { lengthM } of sort(laps, (lap) => -lap.lengthM)) {
    if (honestM - lengthM <= cutM) honestM = Math.min(honestM, lengthM);
  }
  return honestM;
}

/** The laps that end somewhere else than they began, or are clearly shorter than the others. */
export function cutByDistance(laps: MeasuredLap[]): LapSpan[] {
  const loops = laps.filter(({ isLoop }) => isLoop);
  const leastM = loops.length > 0 ? shortestHonestLengthM(loops) : Infinity;
  return laps.filter(({ isLoop, lengthM }) => !isLoop || lengthM < leastM).map(({ span }) => span);
}
