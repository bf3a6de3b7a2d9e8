import { least, min, pairs } from 'd3-array';
import type { Position } from '../../domain/records/circuit';
import { distanceBetweenM, planeAround, toPoint, type Point } from '../telemetry/geo';
import type { Circuit } from './circuit';

/** Further away than this, a phone or a recording is not at the circuit. */
const AT_CIRCUIT_M = 2000;

/** Within this distance of its centre, a circuit is measured to its outline. */
const OUTLINE_RANGE_M = 10_000;

/** A team's own circuit wins over a listed one whose outline is no more than this much nearer. */
const OWN_CIRCUIT_LEAD_M = 25;

export interface CircuitDistance {
  circuit: Circuit;
  distanceM: number;
}

function distanceFromOriginM(from: Point, to: Point): number {
  const eastM = to.x - from.x;
  const northM = to.y - from.y;
  const squared = eastM * eastM + northM * northM;
  const share = squared === 0 ? 0 : -(from.x * eastM + from.y * northM) / squared;
  const within = Math.min(1, Math.max(0, share));
  return Math.hypot(from.x + eastM * within, from.y + northM * within);
}

/** Neighbouring tracks at one venue are told apart by their outlines, not by their centres. */
function distanceToM(circuit: Circuit, position: Position): number {
  if (!circuit.centre) return Infinity;
  const toCentreM = distanceBetweenM(position, circuit.centre);
  const outline = toCentreM < OUTLINE_RANGE_M ? circuit.shape()?.outline : undefined;
  if (!outline) return toCentreM;

  const plane = planeAround(position);
  const points = [...outline, outline[0]].map(([lat, lon]) => toPoint(plane, { lat, lon }));
  return min(pairs(points, distanceFromOriginM)) ?? toCentreM;
}

function distancesTo(circuits: readonly Circuit[], position: Position): CircuitDistance[] {
  return circuits
    .map((circuit) => ({ circuit, distanceM: distanceToM(circuit, position) }))
    .filter(({ distanceM }) => Number.isFinite(distanceM));
}

/** Nearest first. Circuits without a position are left out. */
export function circuitsByDistance(
  circuits: readonly Circuit[],
  position: Position,
): CircuitDistance[] {
  return distancesTo(circuits, position).sort((a, b) => a.distanceM - b.distanceM);
}

/** The circuit that a position is at, if any is within 2 km. */
export function nearestCircuit(circuits: readonly Circuit[], position: Position): Circuit | null {
  const nearest = least(distancesTo(circuits, position), ({ circuit, distanceM }) =>
    circuit.custom ? distanceM - OWN_CIRCUIT_LEAD_M : distanceM,
  );
  return nearest && nearest.distanceM <= AT_CIRCUIT_M ? nearest.circuit : null;
}
