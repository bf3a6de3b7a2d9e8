import { bisectRight } from 'd3-array';

/**
 * A signal's values at the rising times `atMs`, on straight lines between its samples. Beyond
 * either end, it carries on for `carryOnMs` and then holds.
 */
export function interpolate(
  timeMs: ArrayLike<number>,
  values: ArrayLike<number>,
  atMs: ArrayLike<number>,
  carryOnMs = 0,
): Float64Array {
  const count = atMs.length;
  const result = new Float64Array(count);
  const last = timeMs.length - 1;
  if (last === 0) return result.fill(values[0]);

  const earliestMs = timeMs[0] - carryOnMs;
  const latestMs = timeMs[last] + carryOnMs;
  let next = bisectRight(timeMs, atMs[0], 1, last);
  for (let row = 0; row < count; row++) {
    let nowMs = atMs[row];
    if (nowMs < earliestMs) nowMs = earliestMs;
    if (nowMs > latestMs) nowMs = latestMs;
    while (next < last && timeMs[next] < nowMs) next++;
    const fromMs = timeMs[next - 1];
    const from = values[next - 1];
    result[row] = from + ((values[next] - from) * (nowMs - fromMs)) / (timeMs[next] - fromMs);
  }
  return result;
}
