import { z } from 'zod';

/** A stored whole number `n` stands for `least + n * step`. */
export const scaleSchema = z.object({
  least: z.number(),
  step: z.number(),
  bytesPerValue: z.literal([2, 4]),
});
type Scale = z.infer<typeof scaleSchema>;

export interface PackedColumn {
  scale: Scale;
  bytes: Uint8Array;
}

/** A power of two, so that whole numbers such as gears and milliseconds come back whole. */
function finestStep(span: number, bytesPerValue: number): number {
  return span === 0 ? 1 : 2 ** Math.ceil(Math.log2(span / (256 ** bytesPerValue - 1)));
}

function scaleFor(values: ArrayLike<number>, coarsestStep: number): Scale {
  let least = values[0];
  let most = values[0];
  for (let row = 1, rows = values.length; row < rows; row++) {
    const value = values[row];
    if (value < least) least = value;
    if (value > most) most = value;
  }
  const span = most - least;
  const bytesPerValue = span === 0 || finestStep(span, 2) <= coarsestStep ? 2 : 4;
  return { least, step: finestStep(span, bytesPerValue), bytesPerValue };
}

/** Two bytes a value, or four where two would need steps above `coarsestStep`. */
export function packColumn(values: ArrayLike<number>, coarsestStep: number): PackedColumn {
  const scale = scaleFor(values, coarsestStep);
  const { least, step } = scale;
  const rows = values.length;
  const steps = scale.bytesPerValue === 2 ? new Uint16Array(rows) : new Uint32Array(rows);
  // The array drops the fraction, so adding a half rounds.
  for (let row = 0; row < rows; row++) steps[row] = (values[row] - least) / step + 0.5;
  return { scale, bytes: new Uint8Array(steps.buffer) };
}

export function unpackColumn({ scale, bytes }: PackedColumn): Float64Array {
  const { least, step } = scale;
  // A copy starts at offset 0, as the wider views require.
  const { buffer } = new Uint8Array(bytes);
  const steps = scale.bytesPerValue === 2 ? new Uint16Array(buffer) : new Uint32Array(buffer);
  const rows = steps.length;
  const values = new Float64Array(rows);
  for (let row = 0; row < rows; row++) values[row] = least + steps[row] * step;
  return values;
}
