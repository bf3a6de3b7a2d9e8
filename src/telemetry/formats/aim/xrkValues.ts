import type { XrkIndex } from './xrkIndex';

/** Reads one sample at a position in the file. */
export type ValueReader = (at: number) => number;

export const XRK_UNITS: Record<number, string | undefined> = {
  1: '%',
  3: 'g',
  4: '°',
  5: '°/s',
  8: 'm',
  12: 'mm',
  14: 'bar',
  15: 'rpm',
  16: 'km/h',
  17: '°C',
  18: 'ms',
  20: 'km/h',
  21: 'mV',
  27: 'A',
  28: '%',
  30: 'λ',
  33: '%',
};

const INT32_ENCODINGS = [0, 3, 8, 12, 22, 24, 26, 27, 31, 32, 33, 37, 38, 39];

function halfFloatOf(bits: number): number {
  const exponent = (bits >> 10) & 31;
  if (exponent === 31) return NaN;
  const fraction = (bits & 1023) + (exponent > 0 ? 1024 : 0);
  return (bits >> 15 ? -1 : 1) * fraction * 2 ** (Math.max(exponent, 1) - 25);
}

// Most samples are half floats, of which there are so few that each is worked out only once.
const knownHalfFloats = new Array<number | null>(2 ** 16).fill(null);

function halfFloatReader(bytes: Uint8Array): ValueReader {
  return (at) => {
    const bits = bytes[at] | (bytes[at + 1] << 8);
    return (knownHalfFloats[bits] ??= halfFloatOf(bits));
  };
}

/** Some loggers store the character that the dash shows. */
function gearOf(code: number): number {
  const shown = 'N123456789'.indexOf(String.fromCharCode(code));
  return shown < 0 ? code : shown;
}

/** Null for an encoding that isn't known, or that doesn't fit the sample's width. */
export function valueReader(
  { bytes, view }: XrkIndex,
  encoding: number,
  width: number,
): ValueReader | null {
  if (encoding === 13) return (at) => bytes[at];
  if (width < 2) return null;
  if (encoding === 20) return halfFloatReader(bytes);
  if (encoding === 4 || encoding === 11) return (at) => view.getInt16(at, true);
  if (encoding === 1) return (at) => view.getUint16(at, true);
  if (encoding === 15) return (at) => gearOf(view.getUint16(at, true));
  if (width < 4) return null;
  if (encoding === 6) return (at) => view.getFloat32(at, true);
  return INT32_ENCODINGS.includes(encoding) ? (at) => view.getInt32(at, true) : null;
}
