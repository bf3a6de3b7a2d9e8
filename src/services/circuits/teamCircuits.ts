import {
  isBundledCircuitId,
  type CustomCircuit,
  type Layout,
  type Loop,
} from '../../../domain/records/circuit';
import { bundledCircuit, bundledCircuits } from '../../circuits/bundledCircuits';
import type { Circuit, CircuitShape } from '../../circuits/circuit';
import { inNameOrder } from '../../lib/order';
import type { Records } from '../records/records';
import { layoutsAt } from './layouts';

export function shapeOfLayout({ path, corners, startLine }: Layout): CircuitShape {
  return { outline: path, directionKnown: true, corners, startLine };
}

function customCircuit(records: Records, record: CustomCircuit): Circuit {
  const oldest = layoutsAt(records, record.id).at(0);
  if (!oldest) return { ...record, custom: true, lengthM: null, shape: () => null };

  const shape = shapeOfLayout(oldest);
  const centre = record.centre ?? { lat: oldest.startLine.lat, lon: oldest.startLine.lon };
  return { ...record, custom: true, centre, lengthM: oldest.lengthM, shape: () => shape };
}

/** Every circuit that the team can choose: its own, then the bundled ones. */
export function teamCircuits(records: Records): Circuit[] {
  const custom = records.list('circuit').map((record) => customCircuit(records, record));
  return [...inNameOrder(custom), ...bundledCircuits()];
}

export function findCircuit(records: Records, circuitId: string): Circuit | null {
  if (isBundledCircuitId(circuitId)) return bundledCircuit(circuitId) ?? null;
  const record = records.get('circuit', circuitId);
  return record ? customCircuit(records, record) : null;
}

/** A team-mate with a newer release can choose a circuit that this one doesn't list. */
export function circuitName(records: Records, circuitId: string): string {
  const circuit = isBundledCircuitId(circuitId)
    ? bundledCircuit(circuitId)
    : records.get('circuit', circuitId);
  return circuit?.name ?? 'Unknown circuit';
}

/** A circuit that the list has no outline for takes its shape from the team's first run there. */
export function outlineOf(records: Records, circuit: Circuit): Loop | null {
  return circuit.shape()?.outline ?? layoutsAt(records, circuit.id).at(0)?.path ?? null;
}

/** The team's custom circuits and those that it has driven, in order of name. */
export function ownCircuits(records: Records): Circuit[] {
  const ids = new Set([
    ...records.list('circuit').map(({ id }) => id),
    ...records.list('session').map(({ circuitId }) => circuitId),
  ]);
  return findCircuits(records, [...ids]);
}

/** In order of name, less those that this team doesn't have. */
export function findCircuits(records: Records, circuitIds: readonly string[]): Circuit[] {
  return inNameOrder(circuitIds.flatMap((circuitId) => findCircuit(records, circuitId) ?? []));
}
