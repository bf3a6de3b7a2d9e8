import type { Lap } from '../../../domain/records/session';
import { formatDelta, formatLapTime, joinFacts } from '../../helpers/format';
import type { LapLine } from '../../services/sessionDetail/lapLines';

const REASONS: Record<NonNullable<Lap['invalidReason']>, string> = {
  out: 'Out-lap',
  in: 'In-lap',
  slow: 'Over 107% of the best lap',
  cut: 'Didn’t go all the way round',
};

function verdict({ lap, isValid }: LapLine): string {
  const reason = lap.invalidReason && REASONS[lap.invalidReason];
  if (isValid === lap.valid) return reason ?? '';
  return isValid ? joinFacts('Marked valid', reason) : 'Marked invalid';
}

/** Why a lap is invalid or can't be charted. Empty for an ordinary lap. */
export function lapRemark(line: LapLine): string {
  const lacksSamples = line.lap.kind === 'full' && !line.canBeCharted;
  return joinFacts(verdict(line), lacksSamples && 'Can’t be charted: no GPS');
}

/** "Lap 3, 52.900, +0.590", for screen readers. */
export function spokenLap(line: LapLine): string {
  const { lap, isBest, deltaMs, isPending } = line;
  return [
    `Lap ${lap.number}`,
    formatLapTime(lap.timeMs),
    isBest && 'best lap',
    deltaMs !== null && formatDelta(deltaMs),
    lapRemark(line),
    isPending && 'pending',
  ]
    .filter(Boolean)
    .join(', ');
}
