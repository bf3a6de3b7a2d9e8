import { sort } from 'd3-array';
import type { Lap, Session } from '../../../domain/records/session';
import { bestLap } from '../laps/bestLap';
import { isValidLap } from '../laps/lapValidity';
import type { Records } from '../records/records';
import { comparableLaps } from '../sessions/referenceLap';

/** One line of a session's lap table. */
export interface LapLine {
  lap: Lap;
  isValid: boolean;
  isBest: boolean;
  canBeCharted: boolean;
  /** To the best lap. Null for that lap itself, and for an out-lap or in-lap. */
  deltaMs: number | null;
  /** Whether a member's verdict on the lap has yet to reach the server. */
  isPending: boolean;
}

/** In driving order. */
export function lapLines(records: Records, session: Session): LapLine[] {
  const laps = sort(records.where('lap', 'sessionId', session.id), (lap) => lap.number);
  const chartable = new Set(comparableLaps(records, session));
  const best = bestLap(records, session.id);
  return laps.map((lap) => ({
    lap,
    isValid: isValidLap(records, lap),
    isBest: lap === best,
    canBeCharted: chartable.has(lap),
    deltaMs: best && lap !== best && lap.kind === 'full' ? lap.timeMs - best.timeMs : null,
    isPending: records.isPending('lapValidity', lap.id),
  }));
}
