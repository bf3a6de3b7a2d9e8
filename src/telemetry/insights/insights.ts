/** A measured difference that is larger than GPS noise. Every amount is positive. */
export type Cause = DistanceCause | SpeedCause;

export interface DistanceCause {
  kind: 'brakesEarlier' | 'slowsEarlier' | 'longerLine';
  distanceM: number;
}

export interface SpeedCause {
  kind:
    | 'slowerArrival'
    | 'slowerEntry'
    | 'slowerApex'
    | 'slowerExit'
    | 'slowerStraight'
    | 'slowerThroughout';
  speedKmh: number;
}

/** A corner where time can be gained. */
export interface Finding {
  corner: number;
  fromM: number;
  toM: number;
  lossMs: number;
  /** In driving order. Empty when no single difference stands out. */
  causes: Cause[];
  /** For a personal best, the number of the lap that took this corner faster. */
  fasterLapNumber: number | null;
}

export interface Debrief {
  /** The session's best lap is itself the reference, so its own other laps are the measure. */
  personalBest: boolean;
  /** How much slower than the reference the lap is. */
  gapMs: number;
  /** Up to three, the largest loss first. */
  findings: Finding[];
}

/** The best stretches of a session, put together. */
export interface PossibleLap {
  timeMs: number;
  /** How much faster than the session's best lap. */
  gainMs: number;
}

export interface VariedCorner {
  corner: number;
  fromM: number;
  toM: number;
  /** The standard deviation of its times. */
  spreadMs: number;
}

export interface Revs {
  /** On the longest straight. */
  peakRpm: number;
  /** In the slowest corner. */
  lowestRpm: number;
  slowestCorner: number;
}

export interface SessionInsights {
  /** The fastest of the laps that could be measured. The debrief and the revs are about it. */
  lapNumber: number;
  debrief: Debrief;
  /** Null with fewer than two laps, or without corners. */
  possibleLap: PossibleLap | null;
  /** Null with fewer than three laps, or without corners. */
  mostVariedCorner: VariedCorner | null;
  /** Null without an rpm channel. */
  revs: Revs | null;
}
