/**
 * Long work awaits this between steps of a few milliseconds, saying how far it is (0 to 1).
 * The caller decides whether the screen gets a turn.
 */
export type Pause = (fractionDone: number) => Promise<void>;

export const neverPause: Pause = () => Promise.resolve();

/** The pause for one stage of a longer job, which covers `from` to `to` of the whole. */
export function stageOf(pause: Pause, from: number, to: number): Pause {
  return (fractionDone) => pause(from + (to - from) * fractionDone);
}

// The slowest loops take up to 7 µs a row on a phone.
const ROWS_PER_SLICE = 2000;

/** Calls `work` for the rows from 0 up to `count`, a slice at a time, pausing after each. */
export async function inSlices(
  count: number,
  pause: Pause,
  work: (from: number, to: number) => void,
): Promise<void> {
  for (let from = 0; from < count; from += ROWS_PER_SLICE) {
    const to = Math.min(count, from + ROWS_PER_SLICE);
    work(from, to);
    await pause(to / count);
  }
}
