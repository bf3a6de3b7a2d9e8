import { min } from 'd3-array';
import type { Lap } from '../../../domain/records/session';
import type { LapSpan } from '../recording';
import { coversLap, followsLap } from './coverage';
import { cutByDistance } from './cutByDistance';
import { cutByTime } from './cutByTime';
import { GPS_GAP_MS, type DrivenTrack } from './drivenTrack';

const SLOWEST_VALID_PERCENT = 107;

export interface JudgedLap extends LapSpan, Pick<Lap, 'number' | 'valid' | 'invalidReason'> {}

/** Goes by distance where the path shows it, and by time for laps with a gap or without GPS. */
function findCutLaps(laps: LapSpan[], track: DrivenTrack | null): LapSpan[] {
  if (!track || !laps.some((lap) => followsLap(track, lap))) return cutByTime(laps);

  const isMeasurable = (lap: LapSpan): boolean => coversLap(track, lap, GPS_GAP_MS);
  return [
    ...cutByDistance(laps.filter(isMeasurable), track),
    ...cutByTime(laps).filter((lap) => !isMeasurable(lap)),
  ];
}

/** Numbers the laps, from 0 for an out-lap, and says which of them count. */
export function judgeLaps(spans: LapSpan[], track: DrivenTrack | null): JudgedLap[] {
  const full = spans.filter(({ kind }) => kind === 'full');
  const cut = new Set(findCutLaps(full, track));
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
