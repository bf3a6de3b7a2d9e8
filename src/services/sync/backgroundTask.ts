import { coalesce } from '../../lib/concurrency';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

/** Work that, once started, comes back by itself after a failure. */
interface BackgroundTask {
  /** Runs it now, or right after the run under way. */
  run(): Promise<void>;
  /** `run` for callers that don't wait. Does nothing before `start`. */
  request(): void;
  start(): void;
}

interface TaskOptions {
  work: () => Promise<void>;
  onError: (error: unknown) => void;
  closed: AbortSignal;
  /** How long after a success to run again, if at all. */
  repeatMs?: number;
}

/** Doubles with each failure. It is spread, so a paddock doesn't return to the server as one. */
function retryDelayMs(failureCount: number): number {
  const longestMs = Math.min(FIRST_RETRY_MS * 2 ** (failureCount - 1), LONGEST_RETRY_MS);
  return longestMs * (0.75 + Math.random() / 4);
}

export function createBackgroundTask({
  work,
  onError,
  closed,
  repeatMs,
}: TaskOptions): BackgroundTask {
  let isStarted = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  closed.addEventListener('abort', () => clearTimeout(timer));

  const run = coalesce(async () => {
    clearTimeout(timer);
    try {
      await work();
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      onError(error);
      throw error;
    } finally {
      const delayMs = failureCount > 0 ? retryDelayMs(failureCount) : repeatMs;
      if (isStarted && !closed.aborted && delayMs) timer = setTimeout(request, delayMs);
    }
  });

  function request(): void {
    if (isStarted && !closed.aborted) run().catch(() => undefined);
  }

  return {
    run,
    request,
    start() {
      isStarted = true;
    },
  };
}
