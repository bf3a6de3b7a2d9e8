import { min } from 'd3-array';
import type { Lap } from '../../../domain/records/session';
import type { Pause } from '../pause';
import type { LapSpan } from '../recording';
import { coversLap } from './coverage';
import { cutByDistance, measureLap, type MeasuredLap } from './cutByDistance';
import { cutByTime } from './cutByTime';
import { GPS_GAP_MS, SHORTEST_LAP_M, type DrivenTrack } from './drivenTrack';

const SLOWEST_VALID_PERCENT = 107;

export interface JudgedLap extends LapSpan, Pick<Lap, 'number' | 'valid' | 'invalidReason'> {}

/** Goes by distance where the path shows it, and by time for laps with a gap or without GPS. */
async function findCutLaps(
  laps: LapSpan[],
  track: DrivenTrack | null,
  pause: Pause,
): Promise<LapSpan[]> {
  const measured: MeasuredLap[] = [];
  const unmeasured = new Set<LapSpan>();
  for (const [index, lap] of laps.entries()) {
    if (track && coversLap(track, lap, GPS_GAP_MS)) measured.push(measureLap(track, lap));
    else unmeasured.add(lap);
    await pause(index / laps.length);
  }
  // Under a roof, the fixes can stay on one spot.
  if (measured.every(({ lengthM }) => lengthM < SHORTEST_LAP_M)) return cutByTime(laps);
  return [...cutByDistance(measured), ...cutByTime(laps).filter((lap) => unmeasured.has(lap))];
}

/** Numbers the laps, from 0 for an out-lap, and says which of them count. */
export async function judgeLaps(
  spans: LapSpan[],
  track: DrivenTrack | null,
  pause: Pause,
): Promise<JudgedLap[]> {
  const full = spans.filter(({ kind }) => kind === 'full');
  const cut = new Set(await findCutLaps(full, track, pause));
  const whole = full.filter((span) => !cut.has(span));
  const bestMs = min(whole, ({ timeMs }) => timeMs) ?? Infinity;

  function reasonAgainst(span: LapSpan): Lap['invalidReason'] {
    if (span.kind !== 'full') return span.kind;
    if (cut.has(span)) return 'cut';
    return 100 * span.timeMs > SLOWEST_VALID_PERCENT * bestMs ? 'slow' : null;
  }

  const firstNumber = spans.at(0)?.kind === 'out' ? 0 : 1;
  return spans.map((span, index) => {
    const invalidReason = reasonAgainst(span);
    return { ...span, number: firstNumber + index, valid: invalidReason === null, invalidReason };
  });
}
