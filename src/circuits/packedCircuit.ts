import { decode } from '@googlemaps/polyline-codec';
import type { Position, StartLine } from '../../domain/records/circuit';
import type { Circuit, CircuitShape } from './circuit';

/** `outline` and `corners` are encoded polylines, which take about three bytes a point. */
export interface PackedShape {
  outline: string;
  corners: string;
  directionKnown: boolean;
  startLine: StartLine | null;
}

/** A row of circuits.json. */
export interface PackedCircuit {
  id: string;
  name: string;
  country: string;
  region: string;
  centre: Position;
  lengthM: number | null;
  shape: PackedShape | null;
}

function unpackShape(packed: PackedShape): CircuitShape {
  return {
    ...packed,
    outline: decode(packed.outline),
    corners: decode(packed.corners).map(([lat, lon], index) => ({ n: index + 1, lat, lon })),
  };
}

export function unpackCircuit(packed: PackedCircuit): Circuit {
  let shape: CircuitShape | null = null;
  return {
    ...packed,
    custom: false,
    shape: () => (shape ??= packed.shape && unpackShape(packed.shape)),
  };
}
