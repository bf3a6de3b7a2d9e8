import { tyrePressureSchema } from '../../../domain/fields';
import type { PressureUnit } from '../../../domain/records/personal';
import { pressureIn, pressureToBar } from '../../helpers/units';

/** A step is the smallest change that mechanics make. An empty field starts at a cold slick's. */
const SCALES: Record<PressureUnit, { step: number; start: number; decimals: number }> = {
  bar: { step: 0.05, start: 0.7, decimals: 3 },
  psi: { step: 0.5, start: 10, decimals: 1 },
};

function rounded(entry: number, unit: PressureUnit): number {
  return Number(entry.toFixed(SCALES[unit].decimals));
}

/** Rounded inwards to a tenth, so that both limits are themselves accepted. */
function limitsIn(unit: PressureUnit): { min: number; max: number } {
  const { minValue, maxValue } = tyrePressureSchema;
  return {
    min: Math.ceil(pressureIn(unit, minValue ?? 0) * 10) / 10,
    max: Math.floor(pressureIn(unit, maxValue ?? Infinity) * 10) / 10,
  };
}

export function pressureRangeMessage(unit: PressureUnit): string {
  const { min, max } = limitsIn(unit);
  return `Enter a number from ${min} to ${max} ${unit}`;
}

/** The number that the field shows for a stored pressure. */
export function entryOf(pressureBar: number | null, unit: PressureUnit): number | null {
  return pressureBar === null ? null : rounded(pressureIn(unit, pressureBar), unit);
}

/** An entry that reads as the original did is the original, so rounding never moves a pressure. */
export function barOf(
  entry: number | null,
  unit: PressureUnit,
  originalBar: number | null,
): number | null {
  if (entry === entryOf(originalBar, unit)) return originalBar;
  return entry === null ? null : pressureToBar(unit, entry);
}

export function stepPressure(entry: number | null, unit: PressureUnit, steps: number): number {
  const { step, start } = SCALES[unit];
  if (entry === null || Number.isNaN(entry)) return start;
  const { min, max } = limitsIn(unit);
  return Math.min(Math.max(rounded(entry + steps * step, unit), min), max);
}
