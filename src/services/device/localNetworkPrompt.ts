import { AppState } from 'react-native';
import type { LoggerAccess } from '../loggers/loggerClient';
import { wait } from './wait';

/** The refusal can reach the app a moment before the prompt reaches the screen. */
const PROMPT_DELAY_MS = 700;

/**
 * iOS asks for access to the local network at the first call to a logger, and may refuse that call
 * while it asks. Nothing reports the prompt, but the app is inactive for as long as it shows.
 * A download is never the first call.
 */
export function retryingAfterPrompt(loggers: LoggerAccess): LoggerAccess {
  return {
    ...loggers,
    clientFor(logger) {
      const client = loggers.clientFor(logger);
      return {
        ...client,
        probe: () => retryIfInterrupted(client.probe),
        listFiles: () => retryIfInterrupted(client.listFiles),
      };
    },
  };
}

async function retryIfInterrupted<Result>(call: () => Promise<Result>): Promise<Result> {
  let wasInterrupted = false;
  const watch = AppState.addEventListener('change', () => {
    wasInterrupted = true;
  });
  try {
    return await call();
  } catch (error) {
    await wait(PROMPT_DELAY_MS);
    if (!wasInterrupted) throw error;
    await untilActive();
    return await call();
  } finally {
    watch.remove();
  }
}

async function untilActive(): Promise<void> {
  if (AppState.currentState === 'active') return;
  await new Promise<void>((resolve) => {
    const watch = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      watch.remove();
      resolve();
    });
  });
}
