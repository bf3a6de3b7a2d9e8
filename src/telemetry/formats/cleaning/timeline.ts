import { inSlices, type Pause } from '../../pause';

/** After a longer step, the rows that follow must bear the new time out. */
const USUAL_STEP_MS = 250;
/** More rows than a logger writes under one timestamp. */
const LOOK_AHEAD_ROWS = 64;
/** A first or last row this far from its neighbour is from a clock that wasn't set. */
const LONGEST_END_STEP_MS = 10 * 60 * 1000;
/** A row this far back isn't jitter: the clock has started again. */
const RESTART_MS = 5000;

/** Whole numbers are much faster than fractions on an engine without a JIT. */
type Clock = Float64Array | Int32Array;

/** The rows of a file that are in order of time. */
export interface Timeline {
  rows: Uint32Array;
  /** The time of each of `rows`, strictly rising, from the start of the recording. */
  timeMs: Float64Array;
  /** The start of the recording on the file's own clock. */
  zeroMs: number;
  /** How many rows were left out because the clock had started again. */
  restartedRows: number;
}

function isSteady(clockMs: Clock, row: number): boolean {
  const stepMs = clockMs[row + 1] - clockMs[row];
  return stepMs > 0 && stepMs < LONGEST_END_STEP_MS;
}

function steadyRange(clockMs: Clock): { first: number; count: number } {
  let first = 0;
  let last = clockMs.length - 1;
  while (first < last && !isSteady(clockMs, first)) first++;
  while (first < last && !isSteady(clockMs, last - 1)) last--;
  return { first, count: first < last ? last - first + 1 : 0 };
}

/** Keeping a time that leapt ahead would lose every row until the clock caught up with it. */
function leapsAhead(clockMs: Clock, row: number): boolean {
  return clockMs[row] > clockMs[row + 1] || clockMs[row] > clockMs[row + LOOK_AHEAD_ROWS];
}

/** Adds the rows that are in order to a timeline of `length` rows, and returns its new length. */
function extend(
  timeline: Timeline,
  length: number,
  clockMs: Clock,
  from: number,
  to: number,
): number {
  const { rows, timeMs, zeroMs } = timeline;
  let kept = length;
  let lastMs = kept > 0 ? timeMs[kept - 1] : -Infinity;
  for (let row = from; row < to; row++) {
    const rowMs = clockMs[row] - zeroMs;
    const stepMs = rowMs - lastMs;
    if (stepMs > 0 && (stepMs <= USUAL_STEP_MS || (rowMs >= 0 && !leapsAhead(clockMs, row)))) {
      rows[kept] = row;
      timeMs[kept++] = lastMs = rowMs;
    } else if (stepMs < -RESTART_MS) timeline.restartedRows++;
  }
  return kept;
}

/**
 * Leaves out rows whose time is missing, repeated, backward or stray. The recording starts at
 * `startMs` on the file's clock, or else at its first row.
 */
export async function timelineOf(
  clockMs: Clock,
  pause: Pause,
  startMs?: number,
): Promise<Timeline> {
  const { first, count } = steadyRange(clockMs);
  const rows = new Uint32Array(count);
  const timeMs = new Float64Array(count);
  const timeline = { rows, timeMs, zeroMs: startMs ?? clockMs[first], restartedRows: 0 };
  let length = 0;
  await inSlices(count, pause, (from, to) => {
    length = extend(timeline, length, clockMs, first + from, first + to);
  });
  return { ...timeline, rows: rows.subarray(0, length), timeMs: timeMs.subarray(0, length) };
}

export function endOf({ timeMs }: { timeMs: Float64Array }): number {
  return timeMs.length > 0 ? timeMs[timeMs.length - 1] : 0;
}
