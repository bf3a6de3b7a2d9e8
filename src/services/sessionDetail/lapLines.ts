import { least, sort } from 'd3-array';
import type { Lap } from '../../../domain/records/session';
import { isValidLap } from '../records/lapValidity';
import type { Records } from '../records/records';

/** One line of a session's lap table. */
export interface LapLine {
  lap: Lap;
  isValid: boolean;
  isBest: boolean;
  /** To the best lap. Null for that lap itself, and for an out-lap or in-lap. */
  deltaMs: number | null;
  /** Whether a member's verdict on the lap has yet to reach the server. */
  isPending: boolean;
}

/** In driving order. The best is the fastest valid full lap, with or without samples. */
export function lapLines(records: Records, sessionId: string): LapLine[] {
  const laps = sort(records.where('lap', 'sessionId', sessionId), (lap) => lap.number);
  const best = least(
    laps.filter((lap) => lap.kind === 'full' && isValidLap(records, lap)),
    (lap) => lap.timeMs,
  );
  return laps.map((lap) => ({
    lap,
    isValid: isValidLap(records, lap),
    isBest: lap === best,
    deltaMs: best && lap !== best && lap.kind === 'full' ? lap.timeMs - best.timeMs : null,
    isPending: records.isPending('lapValidity', lap.id),
  }));
}
