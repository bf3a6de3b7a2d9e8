import type { Pause } from '../telemetry/pause';

// A phone runs timers once a frame, so shorter slices would spend most of their time waiting.
const SLICE_MS = 15;

/** A pause that lets the screen draw whenever the work has held the thread for a slice. */
export function pauseForScreen(onProgress?: (fractionDone: number) => void): Pause {
  let sliceStartMs = performance.now();
  return async (fractionDone) => {
    if (performance.now() - sliceStartMs < SLICE_MS) return;
    onProgress?.(fractionDone);
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = performance.now();
  };
}
