/** The worst case of one kind of error. */
export interface Measure {
  what: string;
  value: number;
  atMost: number;
}

export function worst(errors: Iterable<number>): number {
  // Unlike d3's max, this lets a NaN through.
  return [...errors].reduce((most, error) => Math.max(most, Math.abs(error)), 0);
}
