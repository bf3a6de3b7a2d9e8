import { least, median, pairs } from 'd3-array';
import type { Crossing } from './crossings';

/** The smallest ovals are longer than this. */
export const SHORTEST_LAP_M = 80;

/** Most laps cross the line within this distance of each other's middle. */
export const RACING_LANE_M = 5;

/** Overtaking, or a receiver's drift, can put a kart that is on the track this far from it. */
const TRACK_WIDTH_M = 12;

/** The pit lane is driven at less than this share of the speed on the track. */
const PIT_SPEED_SHARE = 0.7;

/** Drops the crossings of a kart that lingers at the line or spins back over it. */
function firstOfEachVisit(crossings: Crossing[]): Crossing[] {
  const visits: Crossing[] = [];
  for (const crossing of crossings) {
    const lastM = visits.at(-1)?.distanceM ?? -Infinity;
    if (crossing.distanceM - lastM >= SHORTEST_LAP_M) visits.push(crossing);
  }
  return visits;
}

function pitSpeedKmh(crossings: Crossing[]): number {
  return PIT_SPEED_SHARE * (median(crossings, ({ speedKmh }) => speedKmh) ?? 0);
}

/** A crossing on the straight that the line was meant for: the nearest that isn't in the pit lane. */
function nearestAtSpeed(crossings: Crossing[]): Crossing | undefined {
  const atSpeed = [false, true].flatMap((backwards) => {
    const oneWay = crossings.filter((crossing) => crossing.backwards === backwards);
    const leastKmh = pitSpeedKmh(firstOfEachVisit(oneWay));
    return oneWay.filter(({ speedKmh }) => speedKmh >= leastKmh);
  });
  // A run counts as reversed only when that way is clearly the nearer one.
  return least(
    atSpeed,
    ({ rightM, backwards }) => Math.abs(rightM) + (backwards ? RACING_LANE_M : 0),
  );
}

function near(crossings: Crossing[], rightM: number, reachM: number): Crossing[] {
  return crossings.filter((crossing) => Math.abs(crossing.rightM - rightM) <= reachM);
}

/** Adds the wide crossings where a lap's end is due. The others are on a neighbouring straight. */
function withWideCrossings(marks: Crossing[], wide: Crossing[]): Crossing[] {
  const lapM = median(pairs(marks, (from, to) => to.distanceM - from.distanceM)) ?? 0;
  const leastApartM = Math.max(SHORTEST_LAP_M, lapM - SHORTEST_LAP_M);
  const due = wide.filter(({ distanceM }) =>
    marks.every((mark) => Math.abs(mark.distanceM - distanceM) >= leastApartM),
  );
  return firstOfEachVisit([...marks, ...due].sort((a, b) => a.timeMs - b.timeMs));
}

/** The crossings that end a lap: on the line's own straight, and all in one direction. */
export function lapMarksAmong(crossings: Crossing[]): Crossing[] {
  const nearest = nearestAtSpeed(crossings);
  if (!nearest) return [];

  const sameWay = crossings.filter(({ backwards }) => backwards === nearest.backwards);
  const laneM = median(near(sameWay, nearest.rightM, RACING_LANE_M), ({ rightM }) => rightM) ?? 0;
  const marks = firstOfEachVisit(near(sameWay, laneM, RACING_LANE_M));
  const leastKmh = pitSpeedKmh(marks);
  const wide = near(sameWay, laneM, TRACK_WIDTH_M).filter(
    ({ rightM, speedKmh }) => Math.abs(rightM - laneM) > RACING_LANE_M && speedKmh >= leastKmh,
  );
  return withWideCrossings(marks, wide);
}
