import type { LapSamples } from '../laps/lapSamples';

/** A part of the lap, in whole metres from the layout's start line. */
export interface Span {
  fromM: number;
  toM: number;
}

/** One corner's share of the lap. Each stretch ends where the next begins. */
export interface CornerStretch extends Span {
  n: number;
  /** The layout's corner point. */
  pointM: number;
  /** Where the next straight begins, or `toM` when another corner follows at once. */
  straightM: number;
}

/** A lap on the layout's ruler: index `m` of every array is `m` metres from the start line. */
export interface AlignedLap {
  lapTimeMs: number;
  /** Never falls. It starts at 0 and ends at `lapTimeMs`. */
  elapsedMs: Float64Array;
  /** With the GPS offset removed, so that laps of different days overlay on a map. */
  lat: Float64Array;
  lon: Float64Array;
  speedKmh: Float64Array;
  lonG: Float64Array;
  latG: Float64Array;
  samples: LapSamples;
  /** The row of `samples`, with a fraction, at each metre. */
  rows: Float64Array;
}

export interface CornerResult extends Span {
  n: number;
  /** How the driver slowed for the corner. */
  approach: 'brake' | 'lift' | 'flat';
  /** The braking point, or the speed peak when the driver didn't brake. */
  entryM: number;
  apexM: number;
  /** Full throttle, or the next straight without a throttle channel. */
  exitM: number;
  entryKmh: number;
  apexKmh: number;
  exitKmh: number;
  /** From `fromM` to `toM`. */
  timeMs: number;
  /** Positive when slower than the reference. */
  deltaMs: number;
}

export interface ComparedLap extends AlignedLap {
  /** Time behind the reference at each metre. Negative when ahead. */
  deltaMs: Float64Array;
  brakingZones: Span[];
  /** One for each stretch, in driving order. */
  corners: CornerResult[];
}

export interface Comparison {
  /** Every per-metre array has `lengthM + 1` values. */
  lengthM: number;
  /** Empty for a course without corners. */
  stretches: CornerStretch[];
  /** Its deltas are all zero. */
  reference: ComparedLap;
  laps: ComparedLap[];
}
