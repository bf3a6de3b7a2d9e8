import { range, sum } from 'd3-array';
import { inSlices, type Pause } from '../pause';

const SPREAD_ROWS = 256;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

export async function convertInPlace(
  values: Float32Array | Float64Array,
  pause: Pause,
  convert: (value: number, row: number) => number,
): Promise<void> {
  await inSlices(values.length, pause, (from, to) => {
    for (let row = from; row < to; row++) values[row] = convert(values[row], row);
  });
}

export async function scaleInPlace(
  values: Float32Array | Float64Array,
  factor: number,
  pause: Pause,
): Promise<void> {
  if (factor === 1) return;
  await inSlices(values.length, pause, (from, to) => {
    for (let row = from; row < to; row++) values[row] *= factor;
  });
}

/** Rows from all over a file. They are unevenly spaced, so no logging rhythm hides from them. */
export function spreadRows(count: number): number[] {
  if (count <= SPREAD_ROWS) return range(count);
  return range(SPREAD_ROWS).map((n) => Math.floor(((n * GOLDEN_RATIO) % 1) * count));
}

export function joinNumbers(parts: Float64Array[]): Float64Array {
  const joined = new Float64Array(sum(parts, (part) => part.length));
  let at = 0;
  for (const part of parts) {
    joined.set(part, at);
    at += part.length;
  }
  return joined;
}

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
