import { ascending, least } from 'd3-array';
import type { Conditions, Lap, Session } from '../../../domain/records/session';
import { isValidLap } from '../records/lapValidity';
import type { Records } from '../records/records';
import { layoutOfSession, sessionsOnLayout } from './layouts';

export interface SessionLap {
  session: Session;
  lap: Lap;
}

export interface ReferenceOptions {
  /** Leaves out sessions on another surface, so that a wet run isn't held against a dry one. */
  sameSurface?: boolean;
}

/** Teams seldom note that a day was dry. */
function surfaceOf(records: Records, session: Session): Conditions['surface'] {
  return records.get('conditions', session.id)?.surface ?? 'dry';
}

function comparableSessions(
  records: Records,
  session: Session,
  options: ReferenceOptions,
): Session[] {
  const layout = layoutOfSession(records, session);
  const sessions = layout ? sessionsOnLayout(records, layout) : [];
  if (!options.sameSurface) return sessions;

  const surface = surfaceOf(records, session);
  return sessions.filter((other) => surfaceOf(records, other) === surface);
}

/** An out-lap or in-lap doesn't go round, so it can't be compared even when marked valid. */
function canBeCompared(lap: Lap): boolean {
  return lap.kind === 'full' && lap.sampleKey !== null;
}

/** The session's fastest valid lap with samples. */
export function bestLapOf(records: Records, session: Session): Lap | undefined {
  let best: Lap | undefined;
  for (const lap of records.where('lap', 'sessionId', session.id)) {
    if (best && lap.timeMs >= best.timeMs) continue;
    if (canBeCompared(lap) && isValidLap(records, lap)) best = lap;
  }
  return best;
}

function bestOfEach(records: Records, sessions: Session[]): SessionLap[] {
  return sessions.flatMap((session) => {
    const lap = bestLapOf(records, session);
    return lap ? { session, lap } : [];
  });
}

/** As on a timing sheet, of two equal times the one set first leads. */
function fastestFirst(a: SessionLap, b: SessionLap): number {
  return a.lap.timeMs - b.lap.timeMs || ascending(a.session.startedAt, b.session.startedAt);
}

/** The driver's best valid lap with samples on this session's layout, its own laps included. */
export function referenceLap(
  records: Records,
  session: Session,
  options: ReferenceOptions = {},
): SessionLap | null {
  const own = comparableSessions(records, session, options).filter(
    ({ driverId }) => driverId === session.driverId,
  );
  return least(bestOfEach(records, own), fastestFirst) ?? null;
}

/** The best valid lap of each of the team's sessions on this session's layout, fastest first. */
export function referenceCandidates(
  records: Records,
  session: Session,
  options: ReferenceOptions = {},
): SessionLap[] {
  return bestOfEach(records, comparableSessions(records, session, options)).sort(fastestFirst);
}

/** Every lap of a session that can be picked as a reference, valid or not, in driving order. */
export function comparableLaps(records: Records, session: Session): Lap[] {
  return records
    .where('lap', 'sessionId', session.id)
    .filter(canBeCompared)
    .sort((a, b) => a.number - b.number);
}
