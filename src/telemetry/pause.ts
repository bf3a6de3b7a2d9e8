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
