import { deviation, greatest, sum } from 'd3-array';
import type { ComparedLap } from '../comparison/comparison';
import type { PossibleLap, VariedCorner } from './insights';

/** Two laps differ, but it takes three to show a habit. */
const LEAST_LAPS_TO_VARY = 3;

type TimedLap = Pick<ComparedLap, 'lapTimeMs' | 'corners'>;

export interface LapSpread {
  /** From the fastest lap to the slowest. */
  rangeMs: number;
  /** The standard deviation. */
  deviationMs: number;
}

/** Null with fewer than two laps. */
export function lapSpread(timesMs: number[]): LapSpread | null {
  const deviationMs = deviation(timesMs);
  if (deviationMs === undefined) return null;
  return { rangeMs: Math.max(...timesMs) - Math.min(...timesMs), deviationMs };
}

function cornerTimesMs(laps: TimedLap[], index: number): number[] {
  return laps.map(({ corners }) => corners[index].timeMs);
}

export function possibleLapOf(laps: TimedLap[]): PossibleLap | null {
  if (laps.length < 2 || laps[0].corners.length === 0) return null;
  const bestMs = Math.round(Math.min(...laps.map(({ lapTimeMs }) => lapTimeMs)));
  const timeMs = Math.round(
    sum(laps[0].corners, (_, index) => Math.min(...cornerTimesMs(laps, index))),
  );
  return { timeMs, gainMs: bestMs - timeMs };
}

export function mostVariedCornerOf(laps: TimedLap[]): VariedCorner | null {
  if (laps.length < LEAST_LAPS_TO_VARY) return null;
  const corners = laps[0].corners.map(({ n, fromM, toM }, index) => ({
    corner: n,
    fromM,
    toM,
    spreadMs: deviation(cornerTimesMs(laps, index)) ?? 0,
  }));
  return greatest(corners, ({ spreadMs }) => spreadMs) ?? null;
}
