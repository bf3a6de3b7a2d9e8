import { sort } from 'd3-array';

/** The middle value, or the greater of the two middle ones. Unlike their mean, a lap really had it. */
export function upperMedian(values: number[]): number {
  return sort(values)[Math.floor(values.length / 2)];
}
