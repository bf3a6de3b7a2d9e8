import { sum } from 'd3-array';
import type { Equipment } from '../../../domain/records/garage';
import type { Session } from '../../../domain/records/session';
import { latestFirst } from '../../lib/order';
import type { Records } from '../records/records';
import { runningTimeMs } from './runningTime';

/** "Tyre set", "Wet tyres" or "tire set", but not "Tyre gauge". */
const TYRE_SET_KIND = /\bt[yi]res?( ?sets?)?$/i;

export interface TyreUse {
  /** Full laps, valid or not: a slow lap wears the tyres too. */
  lapCount: number;
  runningMs: number;
  /** Latest first. */
  sessions: Session[];
}

function fullLapCount(records: Records, session: Session): number {
  return records.where('lap', 'sessionId', session.id).filter(({ kind }) => kind === 'full').length;
}

/** What a tyre set has run, on any kart. Null for other equipment. */
export function tyreUse(records: Records, equipment: Equipment): TyreUse | null {
  const setups = records.where('setup', 'tyreSetId', equipment.id);
  if (setups.length === 0 && !TYRE_SET_KIND.test(equipment.kind)) return null;

  const sessions = setups.flatMap(({ id }) => records.where('session', 'setupId', id));
  return {
    lapCount: sum(sessions, (session) => fullLapCount(records, session)),
    runningMs: runningTimeMs(sessions),
    sessions: latestFirst(sessions),
  };
}
