import { Failure } from '../../lib/errors';
import { unreachable } from './loggerFailures';

/** A logger sends about 160 kB/s, so one that is silent for this long has hung or gone. */
export const SILENCE_LIMIT_MS = 8_000;

/**
 * Waits for one step of talking to a logger, which can hang without closing its connection.
 * The caller closes the connection when this rejects.
 */
export async function awaitLogger<Result>(step: Promise<Result>, limitMs: number): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const silence = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(unreachable()), limitMs);
  });
  try {
    return await Promise.race([step, silence]);
  } catch (error) {
    throw error instanceof Failure ? error : unreachable(error);
  } finally {
    clearTimeout(timer);
  }
}
