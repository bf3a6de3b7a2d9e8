import type { Corner, Loop, Position, StartLine } from '../../domain/records/circuit';

export interface CircuitShape {
  /** Its first point need not be on the start line. */
  outline: Loop;
  /** Whether the outline runs in the driving direction. */
  directionKnown: boolean;
  /** Numbered from the start line. Without one, the numbers are not those that drivers use. */
  corners: Corner[];
  startLine: StartLine | null;
}

/** A venue, from the bundled list or made by the team. */
export interface Circuit {
  id: string;
  name: string;
  /** An ISO 3166-1 code. */
  country: string | null;
  /** Empty when unknown. */
  region: string;
  centre: Position | null;
  lengthM: number | null;
  custom: boolean;
  /** Unpacked on the first call, and the same object from then on. Null for an unmapped circuit. */
  shape: () => CircuitShape | null;
}
