import { least } from 'd3-array';
import type { Lap, Session } from '../../../domain/records/session';
import { layoutOfSession, sessionsOnLayout } from '../circuits/layouts';
import { bestLapAmong, fastestFirst, type SessionLap } from '../laps/bestLap';
import type { Records } from '../records/records';
import { surfaceOf } from './surface';

export interface ReferenceOptions {
  /** Leaves out sessions on another surface, so that a wet run isn't held against a dry one. */
  sameSurface?: boolean;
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
export function bestComparableLap(records: Records, session: Session): Lap | undefined {
  return bestLapAmong(records, records.where('lap', 'sessionId', session.id).filter(canBeCompared));
}

function bestOfEach(records: Records, sessions: Session[]): SessionLap[] {
  return sessions.flatMap((session) => {
    const lap = bestComparableLap(records, session);
    return lap ? { session, lap } : [];
  });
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
