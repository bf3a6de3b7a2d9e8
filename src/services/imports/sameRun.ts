import { sort } from 'd3-array';
import { millisecondsInDay } from 'date-fns/constants';
import type { Lap, Session } from '../../../domain/records/session';
import type { Records } from '../records/records';
import type { RunFacts } from './importJob';

/** One export may give a lap in hundredths, and another in thousandths. */
const ROUNDING_MS = 10;

export function fullLapTimesMs(laps: readonly Pick<Lap, 'number' | 'kind' | 'timeMs'>[]): number[] {
  const full = laps.filter(({ kind }) => kind === 'full');
  return sort(full, ({ number }) => number).map(({ timeMs }) => timeMs);
}

function areSameLaps(aMs: number[], bMs: number[]): boolean {
  if (aMs.length < 2 || aMs.length !== bMs.length) return false;
  return aMs.every((timeMs, index) => Math.abs(timeMs - bMs[index]) <= ROUNDING_MS);
}

/**
 * Whether a session could be this run, exported in another format. A time without a zone is hours
 * off when the run was abroad, so the same lap times count as an overlap too.
 */
export function mayBeSameRun(
  records: Records,
  session: Session,
  startedAt: string,
  run: RunFacts,
): boolean {
  const laterByMs = Date.parse(startedAt) - Date.parse(session.startedAt);
  if (laterByMs > -run.durationMs && laterByMs < session.durationMs) return true;
  if (Math.abs(laterByMs) > millisecondsInDay) return false;

  const laps = records.where('lap', 'sessionId', session.id);
  return areSameLaps(fullLapTimesMs(laps), run.fullLapTimesMs);
}
