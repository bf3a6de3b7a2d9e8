import { timestampSchema } from '../../../domain/fields';
import type { Session } from '../../../domain/records/session';
import type { Records } from '../records/records';
import type { Assignment, ImportJob, RunFacts } from './importJob';
import { circuitAt, circuitIdOfRun } from './runCircuit';
import { mayBeSameRun } from './sameRun';

/** A logger whose clock was never set counts from 1970, 1980 or 2000. */
const EARLIEST_REAL_DATE = '2001';

/** What a run that has been read still needs from the user. */
export type Question =
  | { kind: 'assignment' }
  | { kind: 'date' }
  | { kind: 'circuit'; isUnlisted: boolean }
  | { kind: 'overlap'; other: Session };

/** A run with nothing left to ask. */
export interface Settled {
  kind: 'settled';
  assignment: Assignment;
  circuitId: string;
  startedAt: string;
  durationMs: number;
}

/** The date as a session's start, unless it can't be a real one. */
export function believableStart(date: Date | null): string | null {
  const { data: start } = timestampSchema.safeParse(date?.toJSON());
  return start !== undefined && start >= EARLIEST_REAL_DATE ? start : null;
}

/** Worked out afresh from the records, so a job goes on by itself once its circuit is added. */
export function settle(records: Records, job: ImportJob, facts: RunFacts): Question | Settled {
  const { assignment, source, enteredStart } = job;
  if (!assignment) return { kind: 'assignment' };
  const { driverId, vehicleId } = assignment;
  const usable = records.withoutCopies();
  if (!usable.get('driver', driverId) || !usable.get('vehicle', vehicleId))
    return { kind: 'assignment' };

  const listedStart = believableStart(source && new Date(source.file.date));
  const startedAt = facts.startedAt ?? listedStart ?? enteredStart;
  if (startedAt === null) return { kind: 'date' };

  const { durationMs, centre } = facts;
  const other = records
    .where('session', 'vehicleId', vehicleId)
    .find((each) => each.id !== job.sessionId && mayBeSameRun(records, each, startedAt, facts));
  if (other && !job.isOverlapAccepted) return { kind: 'overlap', other };

  const circuitId = circuitIdOfRun(records, job, centre);
  if (circuitId === null)
    return { kind: 'circuit', isUnlisted: centre !== null && !circuitAt(records, centre) };
  return { kind: 'settled', assignment, circuitId, startedAt, durationMs };
}

export function questionOf(records: Records, job: ImportJob): Question | null {
  if (job.stage !== 'read' || !job.facts) return null;
  const result = settle(records, job, job.facts);
  return result.kind === 'settled' ? null : result;
}
