import { isBundledCircuitId, type Position, type StartLine } from '../../../domain/records/circuit';
import type { Circuit } from '../../circuits/circuit';
import { nearestCircuit } from '../../circuits/nearby';
import { layoutsAt } from '../circuits/layouts';
import { findCircuit, teamCircuits } from '../circuits/teamCircuits';
import type { Records } from '../records/records';
import type { ImportJob } from './importJob';

export function circuitExists(records: Records, circuitId: string | null): circuitId is string {
  if (circuitId === null) return false;
  return (
    isBundledCircuitId(circuitId) || records.withoutCopies().get('circuit', circuitId) !== undefined
  );
}

export function circuitAt(records: Records, position: Position | null): Circuit | null {
  return position && nearestCircuit(teamCircuits(records.withoutCopies()), position);
}

/** The one circuit that all of these positions are at, if there is one. */
export function circuitAtAll(
  records: Records,
  [first = null, ...others]: readonly (Position | null)[],
): Circuit | null {
  const circuit = circuitAt(records, first);
  const isShared = (position: Position | null): boolean =>
    position === first || circuitAt(records, position)?.id === circuit?.id;
  return circuit && others.every(isShared) ? circuit : null;
}

/**
 * The user's choice, or else the circuit at the best position known. Only that one position counts:
 * a run whose GPS is at an unlisted track doesn't belong to the circuit that the phone is at.
 */
export function circuitIdOfRun(
  records: Records,
  { assignment, detection, source }: ImportJob,
  centre: Position | null,
): string | null {
  if (assignment && circuitExists(records, assignment.circuitId)) return assignment.circuitId;
  if (!detection) return null;
  return circuitAt(records, centre ?? source?.file.position ?? detection.phonePosition)?.id ?? null;
}

/** Where a file without lap marks is timed: the team's own lines, then the listed one. */
export function startLinesAt(records: Records, circuitId: string): StartLine[] {
  const usable = records.withoutCopies();
  const listed = findCircuit(usable, circuitId)?.shape()?.startLine;
  const learnt = layoutsAt(usable, circuitId).map(({ startLine }) => startLine);
  return listed && !learnt.includes(listed) ? [...learnt, listed] : learnt;
}
