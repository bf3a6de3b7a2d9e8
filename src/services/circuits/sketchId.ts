import { derivedId } from '../../../domain/ids';
import type { Layout } from '../../../domain/records/circuit';

/** A sketch is a layout drawn from a map, which nobody has driven. A circuit has at most one. */
export function sketchIdOf(circuitId: string): string {
  return derivedId('sketch', circuitId);
}

export function isSketch({ id, circuitId }: Layout): boolean {
  return id === sketchIdOf(circuitId);
}
