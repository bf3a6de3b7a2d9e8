import { ascending } from 'd3-array';
import type { Lap, Session } from '../../../domain/records/session';
import type { Records } from '../records/records';
import { isValidLap } from './lapValidity';

export interface SessionLap {
  session: Session;
  lap: Lap;
}

/** An out-lap or in-lap doesn't go round, so it is never the best, even when marked valid. */
export function bestLapAmong(records: Records, laps: readonly Lap[]): Lap | undefined {
  let best: Lap | undefined;
  for (const lap of laps) {
    // Looking up validity is the costly part over a season, so only a contender's is checked.
    if (best && (lap.timeMs - best.timeMs || lap.number - best.number) >= 0) continue;
    if (lap.kind === 'full' && isValidLap(records, lap)) best = lap;
  }
  return best;
}

/** The session's fastest valid lap, with or without samples. */
export function bestLap(records: Records, sessionId: string): Lap | undefined {
  return bestLapAmong(records, records.where('lap', 'sessionId', sessionId));
}

/** Each session with its best lap, in the same order, less those that have none. */
export function withBestLaps(records: Records, sessions: readonly Session[]): SessionLap[] {
  return sessions.flatMap((session) => {
    const lap = bestLap(records, session.id);
    return lap ? { session, lap } : [];
  });
}

/** As on a timing sheet, of two equal times the one set first leads. */
export function fastestFirst(a: SessionLap, b: SessionLap): number {
  return a.lap.timeMs - b.lap.timeMs || ascending(a.session.startedAt, b.session.startedAt);
}
