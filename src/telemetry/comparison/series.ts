/** The values at fractional rows, on a straight line between the two rows around each. */
export function valuesAtRows(values: ArrayLike<number>, rows: Float64Array): Float64Array {
  const count = rows.length;
  const result = new Float64Array(count);
  for (let index = 0; index < count; index++) {
    const row = rows[index];
    const before = row | 0;
    const value = values[before];
    result[index] = row === before ? value : value + (values[before + 1] - value) * (row - before);
  }
  return result;
}

/** The metre of the lowest value, both ends included. */
export function lowestMetre(values: Float64Array, fromM: number, toM: number): number {
  let lowestM = fromM;
  for (let metre = fromM + 1; metre <= toM; metre++) {
    if (values[metre] < values[lowestM]) lowestM = metre;
  }
  return lowestM;
}

/** The last metre of the highest value, so the end of a run on the rev limiter. */
export function peakMetre(values: Float64Array, fromM: number, toM: number): number {
  let peakM = fromM;
  for (let metre = fromM + 1; metre <= toM; metre++) {
    if (values[metre] >= values[peakM]) peakM = metre;
  }
  return peakM;
}

/** A median by the engine's own sort, several times faster than d3's without a JIT. */
export function middleValue(values: Float32Array): number {
  return values.slice().sort()[Math.floor(values.length / 2)];
}
