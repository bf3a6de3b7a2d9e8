import { sort } from 'd3-array';
import type { Layout } from '../../../domain/records/circuit';
import type { Session } from '../../../domain/records/session';
import { layoutOfSession } from '../circuits/layouts';
import type { SessionLap } from '../laps/bestLap';
import { isValidLap } from '../laps/lapValidity';
import type { Records } from '../records/records';
import { referenceLap } from '../sessions/referenceLap';

export interface DrivenLap extends SessionLap {
  driverName: string;
  isValid: boolean;
}

export type ReferenceChoice =
  { kind: 'driversBest'; sameSurface: boolean } | { kind: 'lap'; lapId: string };

/** The laps that Analysis was opened with, and what they are held against. */
export interface Selection {
  layout: Layout | null;
  /** Never empty. */
  laps: DrivenLap[];
  choice: ReferenceChoice;
  reference: DrivenLap | null;
}

export function driverNameOf(records: Records, session: Session): string {
  return records.get('driver', session.driverId)?.name ?? 'Unknown driver';
}

export function drivenLap(records: Records, lapId: string): DrivenLap | null {
  const lap = records.get('lap', lapId);
  const session = lap && records.get('session', lap.sessionId);
  if (!lap || !session) return null;
  return {
    lap,
    session,
    driverName: driverNameOf(records, session),
    isValid: isValidLap(records, lap),
  };
}

/** Valid laps lead, because a lap that cut the course is quick without being good. */
export function bestFirst(laps: DrivenLap[]): DrivenLap[] {
  return sort(laps, (a, b) => Number(b.isValid) - Number(a.isValid) || a.lap.timeMs - b.lap.timeMs);
}

function defaultChoice(laps: DrivenLap[]): ReferenceChoice {
  const fullLaps = laps.filter(({ lap }) => lap.kind === 'full');
  if (fullLaps.length < 2) return { kind: 'driversBest', sameSurface: false };
  return { kind: 'lap', lapId: bestFirst(fullLaps)[0].lap.id };
}

export function chosenLap(
  records: Records,
  session: Session,
  choice: ReferenceChoice,
): DrivenLap | null {
  if (choice.kind === 'lap') return drivenLap(records, choice.lapId);
  const best = referenceLap(records, session, choice);
  return best && drivenLap(records, best.lap.id);
}

/** Null once the laps have been deleted. A chosen lap that is deleted gives way to the default. */
export function selectionOf(
  records: Records,
  lapIds: string[],
  wanted: ReferenceChoice | null,
): Selection | null {
  const laps = sort(
    lapIds.flatMap((lapId) => drivenLap(records, lapId) ?? []),
    ({ lap }) => lap.number,
  );
  if (laps.length === 0) return null;

  const [{ session }] = laps;
  const choice = wanted && chosenLap(records, session, wanted) ? wanted : defaultChoice(laps);
  return {
    layout: layoutOfSession(records, session),
    laps,
    choice,
    reference: chosenLap(records, session, choice),
  };
}
