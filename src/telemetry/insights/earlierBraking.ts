import { slowerByKmh, type CornerPair, type Pass } from './cornerPair';
import type { DistanceCause } from './insights';
import { LEAST_BRAKING_GAP_M, LEAST_SPEED_GAP_KMH } from './noiseFloors';

/** Speed is nearly level round its peak, so slowing is measured where this much of it has gone. */
const SLOWED_KMH = 2;

/** The last metre before the apex at which the kart still has this speed. */
function lastMetreAt(speedKmh: number, { lap, corner }: Pass): number {
  const entry = lap.speedKmh.subarray(corner.entryM, corner.apexM + 1);
  return corner.entryM + entry.findLastIndex((kmh) => kmh >= speedKmh);
}

/** Braking that began before the start line, or for the corner before, gives no point to compare. */
function hasBrakingPoint({ lap, corner }: Pass): boolean {
  return corner.entryM > 0 && lap.brakingZones.some(({ fromM }) => fromM === corner.entryM);
}

/** Whether the driver gives up speed sooner than the faster lap does, and by how far. */
export function earlierBraking(pair: CornerPair): DistanceCause | null {
  const { own, faster, stretch } = pair;
  const slowedKmh = Math.min(own.corner.entryKmh, faster.corner.entryKmh) - SLOWED_KMH;
  if (slowedKmh <= Math.max(own.corner.apexKmh, faster.corner.apexKmh)) return null;
  const slowsEarlierM = lastMetreAt(slowedKmh, faster) - lastMetreAt(slowedKmh, own);
  if (slowsEarlierM < LEAST_BRAKING_GAP_M) return null;

  const beginsEarlierM = faster.corner.entryM - own.corner.entryM;
  const bothBrake = hasBrakingPoint(own) && hasBrakingPoint(faster);
  // Gentle braking crosses the lonG threshold almost anywhere, so the speed trace has to agree.
  if (bothBrake && beginsEarlierM >= LEAST_BRAKING_GAP_M && slowsEarlierM >= beginsEarlierM / 2) {
    return { kind: 'brakesEarlier', distanceM: beginsEarlierM };
  }

  // A kart that arrives slower is down to any given speed sooner, without slowing any earlier.
  const arrivesAsFast = slowerByKmh(pair, stretch.fromM) < LEAST_SPEED_GAP_KMH;
  return arrivesAsFast ? { kind: 'slowsEarlier', distanceM: slowsEarlierM } : null;
}
