import { sort } from 'd3-array';
import type { LapSpan } from '../recording';
import { upperMedian } from './upperMedian';

/** The smallest ovals take longer than this. */
const SHORTEST_LAP_MS = 5000;

/** Lap times within this ratio of each other show the same pace. */
const SAME_PACE_RATIO = 1.07;

/** This many laps at one pace show what the kart could do. Fewer may all be warm-up laps. */
const LAPS_THAT_SET_A_PACE = 4;

function isSamePace(aMs: number, bMs: number): boolean {
  return Math.max(aMs, bMs) <= SAME_PACE_RATIO * Math.min(aMs, bMs);
}

/** A false crossing splits a lap in two, and the pieces add up to a usual lap. */
function piecesOfLaps(laps: LapSpan[]): LapSpan[] {
  const usualMs = upperMedian(laps.map(({ timeMs }) => timeMs));
  return laps.filter(({ timeMs }, index) => {
    const completes = (neighbour: LapSpan | undefined): boolean => {
      const bothMs = timeMs + (neighbour?.timeMs ?? 0);
      return isSamePace(bothMs, usualMs) && Math.abs(bothMs - usualMs) < usualMs - timeMs;
    };
    return timeMs < SHORTEST_LAP_MS || completes(laps[index - 1]) || completes(laps[index + 1]);
  });
}

/** Without a path, a cut shows as a lone lap far ahead of a pace that many others share. */
export function cutByTime(laps: LapSpan[]): LapSpan[] {
  const pieces = piecesOfLaps(laps);
  const whole = laps.filter((lap) => !pieces.includes(lap));
  const timesMs = sort(whole.map(({ timeMs }) => timeMs));
  const paceMs = timesMs.find((timeMs, index) =>
    isSamePace(timeMs, timesMs[index + 1] ?? Infinity),
  );
  if (paceMs === undefined) return pieces;

  const pack = timesMs.filter((timeMs) => isSamePace(timeMs, paceMs));
  if (pack.length < LAPS_THAT_SET_A_PACE) return pieces;
  return [...pieces, ...whole.filter(({ timeMs }) => timeMs < paceMs)];
}
