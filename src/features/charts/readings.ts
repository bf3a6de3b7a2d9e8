import { CHANNELS } from '../../telemetry/channels';
import type { ColorName } from '../../theme/tokens';
import type { Series } from './chartData';
import { extentOf } from './plotGeometry';

/** How a channel's value at the cursor is written. */
export interface ReadingStyle {
  decimals: number;
  signed: boolean;
  characters: number;
}

export function formatReading(value: number, decimals: number, signed: boolean): string {
  'worklet';
  const size = Math.abs(value).toFixed(decimals);
  if (Number(size) === 0) return size;
  if (value < 0) return `−${size}`;
  return signed ? `+${size}` : size;
}

function decimalsFor(key: string, largest: number): number {
  if (key === CHANNELS.gear.key || largest >= 500) return 0;
  return largest >= 10 ? 1 : 2;
}

export function readingStyleOf({ key, lines }: Series, isDelta: boolean): ReadingStyle {
  const extremes = extentOf(lines, { fromM: 0, toM: lines[0].values.length - 1 });
  const decimals = isDelta ? 3 : decimalsFor(key, Math.max(...extremes.map(Math.abs)));
  const lengths = extremes.map((value) => formatReading(value, decimals, isDelta).length);
  return { decimals, signed: isDelta, characters: Math.max(...lengths) };
}

/** Short enough for a chart's margin: "12k", "0.5", "−2". */
export function formatTick(value: number, signed = false): string {
  const size = Math.abs(value);
  const digits = size >= 1000 ? `${Number((size / 1000).toFixed(2))}k` : String(size);
  if (value < 0) return `−${digits}`;
  return signed && value > 0 ? `+${digits}` : digits;
}

/** Red for time lost and green for time gained. */
export function toneOfDelta(deltaMs: number): ColorName {
  if (Math.abs(deltaMs) < 0.5) return 'soft';
  return deltaMs > 0 ? 'loss' : 'gain';
}
