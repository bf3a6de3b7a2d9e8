import { sort } from 'd3-array';
import type { Pause } from '../../pause';
import type { ZipMember } from '../archives/unzip';
import { convertInPlace, joinNumbers, viewOf } from '../arrays';

/** How a member that is a bare array stores each value. */
export interface Encoding {
  width: number;
  valueAt: (view: DataView, at: number) => number;
}

export const RCZ_UNITS_PER_DEGREE = 6_000_000;

export const UNIX_MS: Encoding = {
  width: 8,
  valueAt: (view, at) => view.getUint32(at, true) + view.getInt32(at + 4, true) * 2 ** 32,
};
export const LATITUDE: Encoding = {
  width: 8,
  valueAt: (view, at) => view.getInt32(at, true) / RCZ_UNITS_PER_DEGREE,
};
export const LONGITUDE: Encoding = {
  width: 8,
  valueAt: (view, at) => view.getInt32(at + 4, true) / RCZ_UNITS_PER_DEGREE,
};
export const THOUSANDTHS: Encoding = {
  width: 4,
  valueAt: (view, at) => view.getInt32(at, true) / 1000,
};
export const DOUBLE: Encoding = { width: 8, valueAt: (view, at) => view.getFloat64(at, true) };

/** The values of a member. Where several folders have one of that name, they run on in order. */
export async function readArray(
  members: ZipMember[],
  name: string,
  { width, valueAt }: Encoding,
  pause: Pause,
): Promise<Float64Array> {
  const named = members.filter((member) => member.name === name);
  const parts: Float64Array[] = [];
  for (const { bytes } of sort(
    named,
    ({ folder }) => folder.length,
    ({ folder }) => folder,
  )) {
    const view = viewOf(bytes);
    const values = new Float64Array(Math.floor(bytes.length / width));
    await convertInPlace(values, pause, (_, n) => valueAt(view, n * width));
    parts.push(values);
  }
  return joinNumbers(parts);
}
