import { least, median } from 'd3-array';
import { distanceBetweenM } from '../geo';
import type { Crossing } from './crossings';
import { positionAtDistance, SHORTEST_LAP_M, type DrivenTrack } from './drivenTrack';

/** Most laps cross the line within this distance of each other's middle. */
export const RACING_LANE_M = 5;

/** Overtaking, or a receiver's drift, can put a kart that is on the track this far from it. */
const TRACK_WIDTH_M = 12;

/** The pit lane is driven at less than this share of the speed on the track. */
const PIT_SPEED_SHARE = 0.7;

/**
 * Two passes down one straight are close together at most of these distances from the line. Not at
 * all of them, since a run's first comes from the pits and its last leads there.
 */
const ROUTE_CHECKS_M = [-200, -125, -50, 50, 125, 200];
const SAME_ROUTE_M = 25;

/** More than one, because a pass may lead into the pits or a spin. */
const ROUTES_TO_COMPARE = 3;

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
  return PIT_SPEED_SHARE * (median(firstOfEachVisit(crossings), ({ speedKmh }) => speedKmh) ?? 0);
}

/** A crossing on the straight that the line was meant for: the nearest that isn't in the pit lane. */
function nearestAtSpeed(crossings: Crossing[]): Crossing | undefined {
  const atSpeed = [false, true].flatMap((backwards) => {
    const oneWay = crossings.filter((crossing) => crossing.backwards === backwards);
    const leastKmh = pitSpeedKmh(oneWay);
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

function takeSameRoute(track: DrivenTrack, a: Crossing, b: Crossing): boolean {
  const together = ROUTE_CHECKS_M.filter((pastLineM) => {
    const ofA = positionAtDistance(track, a.distanceM + pastLineM);
    const ofB = positionAtDistance(track, b.distanceM + pastLineM);
    return distanceBetweenM(ofA, ofB) <= SAME_ROUTE_M;
  });
  return together.length > ROUTE_CHECKS_M.length / 2;
}

/** The crossings that end a lap: on the line's own straight, and all in one direction. */
export function lapMarksAmong(crossings: Crossing[], track: DrivenTrack): Crossing[] {
  const nearest = nearestAtSpeed(crossings);
  if (!nearest) return [];

  const sameWay = crossings.filter(({ backwards }) => backwards === nearest.backwards);
  const laneM = median(near(sameWay, nearest.rightM, RACING_LANE_M), ({ rightM }) => rightM) ?? 0;
  const inLane = near(sameWay, laneM, RACING_LANE_M);
  const leastKmh = pitSpeedKmh(inLane);
  const isOnTrack = (crossing: Crossing): boolean =>
    inLane.includes(crossing) ||
    (crossing.speedKmh >= leastKmh &&
      inLane.slice(0, ROUTES_TO_COMPARE).some((usual) => takeSameRoute(track, crossing, usual)));
  return firstOfEachVisit(near(sameWay, laneM, TRACK_WIDTH_M).filter(isOnTrack));
}
