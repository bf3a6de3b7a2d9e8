// These run on the UI thread, where d3 and the telemetry code can't be called.

/** The row, with a fraction, at which a rising clock reads `atMs`. */
export function rowAtTime(timeMs: Float64Array, atMs: number): number {
  'worklet';
  let before = 0;
  let after = timeMs.length - 1;
  if (atMs <= timeMs[before]) return before;
  if (atMs >= timeMs[after]) return after;
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    if (timeMs[middle] <= atMs) before = middle;
    else after = middle;
  }
  return before + (atMs - timeMs[before]) / (timeMs[after] - timeMs[before]);
}

export function valueAtRow(values: Float64Array | Float32Array, row: number): number {
  'worklet';
  const within = Math.min(Math.max(row, 0), values.length - 1);
  const before = values[Math.floor(within)];
  return before + (values[Math.ceil(within)] - before) * (within % 1);
}
