import { sort } from 'd3-array';
import { distanceBetweenM } from '../geo';
import type { LapSpan } from '../recording';
import { coversLap, endOfLapMs } from './coverage';
import { positionAtTime } from './drivenLine';
import { interpolate } from './interpolate';
import { SHORTEST_LAP_M } from './lapMarks';
import type { DrivenTrack } from './odometer';

/** The tightest line round a course is about 2% shorter than the usual one. */
const LEAST_LENGTH_SHARE = 0.97;

/** A lap ends where it began, give or take the track's width and a mark that came late. */
const MOST_OPENING_M = 40;

/** A lap with a lower share of the usual mean speed had a spin or a stop, which adds distance. */
const LEAST_PACE_SHARE = 0.9;

const SHORTEST_LAP_MS = 5000;

/** Lap times within this ratio of each other show the same pace. */
const SAME_PACE_RATIO = 1.07;

/** This many laps at one pace show what the kart could do. Fewer may all be warm-up laps. */
const LAPS_THAT_SET_A_PACE = 4;

interface MeasuredLap extends LapSpan {
  lengthM: number;
}

/** The greater of the two middle values, where there are two. */
function upperMedian(values: number[]): number {
  return sort(values)[Math.floor(values.length / 2)];
}

function lengthOfLapM(track: DrivenTrack, lap: LapSpan): number {
  const [fromM, toM] = interpolate(track.timeMs, track.distanceM, [lap.startMs, endOfLapMs(lap)]);
  return toM - fromM;
}

function isLoop(track: DrivenTrack, lap: LapSpan): boolean {
  const start = positionAtTime(track, lap.startMs);
  const end = positionAtTime(track, endOfLapMs(lap));
  return (
    lengthOfLapM(track, lap) >= SHORTEST_LAP_M && distanceBetweenM(start, end) <= MOST_OPENING_M
  );
}

function courseLengthM(laps: MeasuredLap[]): number {
  const paceOf = ({ lengthM, timeMs }: MeasuredLap): number => lengthM / timeMs;
  const leastPace = LEAST_PACE_SHARE * upperMedian(laps.map(paceOf));
  const lengthsM = laps.filter((lap) => paceOf(lap) >= leastPace).map(({ lengthM }) => lengthM);
  const usualM = upperMedian(lengthsM);
  // Where a logger misses every other crossing, its usual lap goes round twice.
  const halvesM = lengthsM.filter(
    (lengthM) => Math.abs(1 - (2 * lengthM) / usualM) < 1 - LEAST_LENGTH_SHARE,
  );
  return halvesM.length >= lengthsM.length / 3 ? upperMedian(halvesM) : usualM;
}

function cutByDistance(laps: LapSpan[], track: DrivenTrack): LapSpan[] {
  const loops = laps.filter((lap) => isLoop(track, lap));
  const courseM = courseLengthM(
    loops.map((lap) => ({ ...lap, lengthM: lengthOfLapM(track, lap) })),
  );
  return laps.filter(
    (lap) => !loops.includes(lap) || lengthOfLapM(track, lap) < LEAST_LENGTH_SHARE * courseM,
  );
}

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
function cutByTime(laps: LapSpan[]): LapSpan[] {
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

/** Those of the full laps that didn't go all the way round. */
export function findCutLaps(laps: LapSpan[], track: DrivenTrack | null): LapSpan[] {
  const followed = track ? laps.filter((lap) => coversLap(track, lap)) : [];
  // Under a roof, a receiver can report fixes that never leave one spot.
  if (!track || !followed.some((lap) => lengthOfLapM(track, lap) >= SHORTEST_LAP_M)) {
    return cutByTime(laps);
  }
  return [
    ...cutByDistance(followed, track),
    ...cutByTime(laps).filter((lap) => !followed.includes(lap)),
  ];
}
