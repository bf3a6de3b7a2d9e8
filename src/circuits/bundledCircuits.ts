import type { Circuit } from './circuit';
import { unpackCircuit, type PackedCircuit } from './packedCircuit';

let circuits: readonly Circuit[] | undefined;
let circuitsById: Map<string, Circuit> | undefined;

function loadCircuits(): Circuit[] {
  // Unlike an import, this leaves the list unread until something asks for it.
  const rows: PackedCircuit[] = require('./circuits.json');
  return rows.map(unpackCircuit);
}

/** The circuits that ship with the app, in order of name. */
export function bundledCircuits(): readonly Circuit[] {
  circuits ??= loadCircuits();
  return circuits;
}

export function bundledCircuit(id: string): Circuit | undefined {
  circuitsById ??= new Map(bundledCircuits().map((circuit) => [circuit.id, circuit]));
  return circuitsById.get(id);
}
