import type { AlignedLap, Span } from '../comparison/comparison';
import { GPS_GAP_MS } from '../laps/drivenTrack';

/** Across a GPS gap, times and speeds are only filled in, and no advice may rest on them. */
export function isMeasuredThrough({ rows, samples }: AlignedLap, { fromM, toM }: Span): boolean {
  const { timeMs } = samples;
  return rows
    .subarray(fromM, toM + 1)
    .every((row) => timeMs[Math.ceil(row)] - timeMs[Math.floor(row)] <= GPS_GAP_MS);
}
