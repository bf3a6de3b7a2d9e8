import { bisectLeft, bisectRight } from 'd3-array';
import type { StartLine } from '../../../domain/records/circuit';
import { planeAround, RADIANS_PER_DEGREE } from '../geo';
import { inSlices, type Pause } from '../pause';
import { DRIVING_KMH, GPS_GAP_MS, type DrivenTrack } from './drivenTrack';

/** The line reaches this far to either side of its point, which may lie at the track's edge. */
const LINE_REACH_M = 20;

/** The way through the line is judged from this far before a crossing to this far after. */
const APPROACH_M = 8;

/** Driving at the line rather than along it, the kart gains at least this share of its way. */
const LEAST_HEADWAY_SHARE = 0.4;

/** A step that is this much longer than twice what the speed explains has a stray fix at one end. */
const JUMP_M = 3;

export interface Crossing {
  timeMs: number;
  /** The track's odometer. */
  distanceM: number;
  speedKmh: number;
  /** How far to the right of the line's point, looking along its heading. */
  rightM: number;
  /** Against the line's heading. */
  backwards: boolean;
}

type MetresAtFix = (fix: number) => number;

/** Measures how far a fix lies from the line's point, in the direction `headingDeg`. */
function axis({ lat, lon }: DrivenTrack, line: StartLine, headingDeg: number): MetresAtFix {
  const plane = planeAround(line);
  const perDegreeLat = plane.metresPerDegreeLat * Math.cos(headingDeg * RADIANS_PER_DEGREE);
  const perDegreeLon = plane.metresPerDegreeLon * Math.sin(headingDeg * RADIANS_PER_DEGREE);
  const originM = line.lat * perDegreeLat + line.lon * perDegreeLon;
  return (fix) => lat[fix] * perDegreeLat + lon[fix] * perDegreeLon - originM;
}

/**
 * Tells driving through the line from drifting over it while standing. A slow kart has to arrive
 * and leave. A fast one need not, as the recording may begin or end there.
 */
function drivesThrough(track: DrivenTrack, crossing: Crossing, pastLineM: MetresAtFix): boolean {
  const { distanceM } = track;
  const before = Math.max(0, bisectRight(distanceM, crossing.distanceM - APPROACH_M) - 1);
  const after = bisectLeft(distanceM, crossing.distanceM + APPROACH_M, 0, distanceM.length - 1);
  const recordedM = (fix: number): number => Math.abs(distanceM[fix] - crossing.distanceM);
  const wayToM = (fix: number): number =>
    crossing.speedKmh >= DRIVING_KMH ? Math.min(APPROACH_M, recordedM(fix)) : APPROACH_M;
  const sign = crossing.backwards ? -1 : 1;
  return (
    -sign * pastLineM(before) >= LEAST_HEADWAY_SHARE * wayToM(before) &&
    sign * pastLineM(after) >= LEAST_HEADWAY_SHARE * wayToM(after)
  );
}

/** Across a gap or a jump, a guess at the crossing's time could make a best lap that nobody drove. */
function canTimeStepAfter(track: DrivenTrack, fix: number, pastLineM: MetresAtFix): boolean {
  const drivenM = track.distanceM[fix + 1] - track.distanceM[fix];
  return (
    track.timeMs[fix + 1] - track.timeMs[fix] <= GPS_GAP_MS &&
    Math.abs(pastLineM(fix + 1) - pastLineM(fix)) <= 2 * drivenM + JUMP_M
  );
}

/** Every time that the kart drives through the line, in any lane and either direction. */
export async function findCrossings(
  track: DrivenTrack,
  line: StartLine,
  pause: Pause,
): Promise<Crossing[]> {
  const { timeMs, distanceM, speedKmh } = track;
  const pastLineM = axis(track, line, line.heading);
  const rightM = axis(track, line, line.heading + 90);

  function crossingAfter(fix: number): Crossing {
    const share = pastLineM(fix) / (pastLineM(fix) - pastLineM(fix + 1));
    const between = (from: number, to: number): number => from + (to - from) * share;
    return {
      timeMs: Math.round(between(timeMs[fix], timeMs[fix + 1])),
      distanceM: between(distanceM[fix], distanceM[fix + 1]),
      speedKmh: between(speedKmh[fix], speedKmh[fix + 1]),
      rightM: between(rightM(fix), rightM(fix + 1)),
      backwards: pastLineM(fix) > 0,
    };
  }

  const crossings: Crossing[] = [];
  await inSlices(timeMs.length - 1, pause, (from, to) => {
    let wasPast = pastLineM(from) > 0;
    for (let fix = from; fix < to; fix++) {
      const isPast = pastLineM(fix + 1) > 0;
      if (isPast !== wasPast && canTimeStepAfter(track, fix, pastLineM)) {
        crossings.push(crossingAfter(fix));
      }
      wasPast = isPast;
    }
  });
  return crossings.filter(
    (crossing) =>
      Math.abs(crossing.rightM) <= LINE_REACH_M && drivesThrough(track, crossing, pastLineM),
  );
}
