import { bisectLeft, bisectRight } from 'd3-array';
import type { GpsTrack, LapSpan } from '../recording';

/** Some exports stop at the last fix before the line. The path is carried on for this long. */
export const CARRY_ON_MS = 500;

/** In a longer gap, a kart takes corners that nothing can reconstruct. */
const LONGEST_BRIDGED_GAP_MS = 10_000;

export function endOfLapMs({ startMs, timeMs }: LapSpan): number {
  return startMs + timeMs;
}

/** The fixes from `from` up to `to` lie within the lap. */
export function fixesOf(gps: GpsTrack, lap: LapSpan): { from: number; to: number } {
  return {
    from: bisectLeft(gps.timeMs, lap.startMs),
    to: bisectRight(gps.timeMs, endOfLapMs(lap)),
  };
}

/** Whether the fixes follow the lap from its start to its end. */
export function coversLap({ timeMs }: GpsTrack, lap: LapSpan): boolean {
  if (timeMs.length < 2 || timeMs[0] > lap.startMs + CARRY_ON_MS) return false;

  let fix = bisectRight(timeMs, lap.startMs + CARRY_ON_MS) - 1;
  while (timeMs[fix] < endOfLapMs(lap) - CARRY_ON_MS) {
    const furthest = bisectRight(timeMs, timeMs[fix] + LONGEST_BRIDGED_GAP_MS) - 1;
    if (furthest === fix) return false;
    fix = furthest;
  }
  return true;
}
