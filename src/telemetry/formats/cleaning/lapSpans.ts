import { pairs } from 'd3-array';
import { inSlices, type Pause } from '../../pause';
import type { LapSpan } from '../../recording';
import { checkLapCount } from '../limits';
import { endOf, type Timeline } from './timeline';

/** Rounding the ends, not the length, keeps laps chained exactly. */
export function lapSpan(kind: LapSpan['kind'], startMs: number, endMs: number): LapSpan {
  return { kind, startMs: Math.round(startMs), timeMs: Math.round(endMs) - Math.round(startMs) };
}

/** An out-lap up to the first crossing of the line, full laps, and an in-lap after the last. */
export function lapsBetween(crossingsMs: number[], endMs: number): LapSpan[] {
  if (crossingsMs.length === 0) return [];
  checkLapCount(crossingsMs.length);
  return [
    lapSpan('out', 0, crossingsMs[0]),
    ...pairs(crossingsMs, (fromMs, toMs) => lapSpan('full', fromMs, toMs)),
    lapSpan('in', crossingsMs[crossingsMs.length - 1], endMs),
  ];
}

/** Each change in a column of lap numbers is a crossing. Lap 0 is time that wasn't a lap. */
export async function lapsFromNumbers(
  lapNumbers: Float64Array | undefined,
  timeline: Timeline,
  pause: Pause,
): Promise<LapSpan[]> {
  if (!lapNumbers) return [];
  const { rows, timeMs } = timeline;
  // A number that holds for only one row is a damaged cell, so the second row sets the first lap.
  let current = lapNumbers[rows[1]];
  const starts = [{ lapNumber: current, atMs: 0 }];
  await inSlices(rows.length, pause, (from, to) => {
    for (let n = Math.max(2, from); n < to; n++) {
      const lapNumber = lapNumbers[rows[n]];
      if (lapNumber === current || Number.isNaN(lapNumber)) continue;
      if (lapNumbers[rows[n + 1]] === current) continue;
      const beganOnRepeatedTime = lapNumbers[rows[n] - 1] === lapNumber;
      starts.push({ lapNumber, atMs: timeMs[beganOnRepeatedTime ? n - 1 : n] });
      checkLapCount(starts.length);
      current = lapNumber;
    }
  });

  const crossingsMs = starts.slice(1).map(({ atMs }) => atMs);
  return lapsBetween(crossingsMs, endOf(timeline)).map((lap, n) =>
    lap.kind === 'full' && starts[n].lapNumber === 0 ? { ...lap, kind: 'out' } : lap,
  );
}
