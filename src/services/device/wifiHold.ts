import { awaitLogger } from '../loggers/awaitLogger';
import type { Wifi } from '../services';

/** Binding is instant on any Wi-Fi. Without one, Android waits until the phone joins one. */
const BIND_LIMIT_MS = 3_000;

/** Binds for the first of any overlapping holds, and lets go after the last. */
export function wifiHold(setBound: (isBound: boolean) => Promise<void>): Wifi['holdDuring'] {
  let holdCount = 0;
  let binding: Promise<void> | null = null;

  async function releaseIfUnused(): Promise<void> {
    if (holdCount === 0) await setBound(false);
  }

  // A request can't be withdrawn, so holds share it, and one that is granted too late is undone.
  async function bind(): Promise<void> {
    try {
      await setBound(true);
    } finally {
      binding = null;
    }
    await releaseIfUnused();
  }

  return async (work) => {
    holdCount += 1;
    try {
      binding ??= bind();
      await awaitLogger(binding, BIND_LIMIT_MS);
      return await work();
    } finally {
      holdCount -= 1;
      await releaseIfUnused();
    }
  };
}
