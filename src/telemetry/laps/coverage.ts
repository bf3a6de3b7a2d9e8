import { bisectLeft, bisector, bisectRight } from 'd3-array';
import type { GpsTrack, LapSpan } from '../recording';
import { SHORTEST_LAP_M, type DrivenTrack, type Gap } from './drivenTrack';
import { interpolate } from './interpolate';

/** Some exports stop at the last fix before the line. The path is carried on for this long. */
export const CARRY_ON_MS = 500;

/** In a longer gap, a kart takes corners that nothing can reconstruct. */
const LONGEST_BRIDGED_GAP_MS = 10_000;

const byGapStart = bisector((gap: Gap) => gap.fromMs);
const byGapEnd = bisector((gap: Gap) => gap.toMs);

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

/** Whether there are fixes from the lap's start to its end. */
export function coversLap(
  { timeMs, gaps }: DrivenTrack,
  lap: LapSpan,
  longestGapMs = LONGEST_BRIDGED_GAP_MS,
): boolean {
  const fromMs = lap.startMs + CARRY_ON_MS;
  const toMs = endOfLapMs(lap) - CARRY_ON_MS;
  const gapsInLap = gaps.slice(byGapEnd.right(gaps, fromMs), byGapStart.left(gaps, toMs));
  return (
    timeMs[0] <= fromMs &&
    timeMs[timeMs.length - 1] >= toMs &&
    gapsInLap.every((gap) => gap.toMs - gap.fromMs <= longestGapMs)
  );
}

export function lengthOfLapM(track: DrivenTrack, lap: LapSpan): number {
  const [fromM, toM] = interpolate(track.timeMs, track.distanceM, [lap.startMs, endOfLapMs(lap)]);
  return toM - fromM;
}

/** Whether the fixes go round with the kart. Under a roof, they can stay on one spot. */
export function followsLap(track: DrivenTrack, lap: LapSpan): boolean {
  return coversLap(track, lap) && lengthOfLapM(track, lap) >= SHORTEST_LAP_M;
}
