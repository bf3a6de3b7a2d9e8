import { sort } from 'd3-array';
import { valuesAtRows } from '../comparison/series';
import {
  lostBetweenMs,
  mostSlowerKmh,
  slowerByKmh,
  type CornerPair,
  type Pass,
} from './cornerPair';
import type { Cause } from './insights';
import { LEAST_BRAKING_GAP_M, LEAST_LINE_GAP_M, LEAST_SPEED_GAP_KMH } from './noiseFloors';

/** As much as a driver can keep in mind for one corner. */
const MOST_CAUSES = 2;

/** A difference is a cause only if its part of the corner holds this share of the loss. */
const LEAST_LOSS_SHARE = 0.25;

/** Speed is nearly level round its peak, so a lift is placed where this much of it has gone. */
const SLOWED_KMH = 2;

/** This far down the straight, speed still comes from the exit more than from the engine. */
const EXIT_CARRY_M = 40;

interface Suspect {
  cause: Cause | null;
  /** The time lost in the part of the corner that the cause acts on. */
  lossMs: number;
}

function apexGapKmh({ own, faster }: CornerPair): number {
  return faster.corner.apexKmh - own.corner.apexKmh;
}

function slowingPointM({ lap, corner }: Pass): number {
  const entry = lap.speedKmh.subarray(corner.entryM, corner.apexM + 1);
  return (
    corner.entryM + entry.findLastIndex((speedKmh) => speedKmh >= corner.entryKmh - SLOWED_KMH)
  );
}

function brakingCause(pair: CornerPair): Cause | null {
  const { own, faster } = pair;
  const approaches = [own.corner.approach, faster.corner.approach];
  if (approaches.includes('flat')) return null;

  const slowsEarlierM = slowingPointM(faster) - slowingPointM(own);
  const brakesEarlierM = approaches.includes('lift') ? 0 : faster.corner.entryM - own.corner.entryM;
  // Gentle braking crosses the lonG threshold almost anywhere, so the speed trace has to agree.
  if (brakesEarlierM >= LEAST_BRAKING_GAP_M && slowsEarlierM >= brakesEarlierM / 2) {
    return { kind: 'brakesEarlier', distanceM: brakesEarlierM };
  }
  if (slowsEarlierM >= LEAST_BRAKING_GAP_M)
    return { kind: 'slowsEarlier', distanceM: slowsEarlierM };
  return null;
}

function entryCause(pair: CornerPair): Cause | null {
  const { fromM, apexM } = pair.own.corner;
  const speedKmh = mostSlowerKmh(pair, fromM, apexM);
  if (speedKmh < LEAST_SPEED_GAP_KMH) return null;

  const arrivalKmh = slowerByKmh(pair, fromM);
  if (arrivalKmh >= LEAST_SPEED_GAP_KMH && speedKmh - arrivalKmh < LEAST_SPEED_GAP_KMH) {
    return { kind: 'slowerArrival', speedKmh: arrivalKmh };
  }
  const exceedsApexGap = speedKmh - apexGapKmh(pair) >= LEAST_SPEED_GAP_KMH;
  return brakingCause(pair) ?? (exceedsApexGap ? { kind: 'slowerEntry', speedKmh } : null);
}

function entrySuspect(pair: CornerPair): Suspect {
  const { fromM, apexM } = pair.own.corner;
  return { cause: entryCause(pair), lossMs: lostBetweenMs(pair, fromM, apexM) };
}

function apexSuspect(pair: CornerPair): Suspect {
  const { entryM, apexM, exitM, approach } = pair.own.corner;
  const speedKmh = apexGapKmh(pair);
  return {
    cause:
      approach !== 'flat' && speedKmh >= LEAST_SPEED_GAP_KMH
        ? { kind: 'slowerApex', speedKmh }
        : null,
    lossMs: lostBetweenMs(pair, Math.round((entryM + apexM) / 2), exitM),
  };
}

function exitSuspect(pair: CornerPair): Suspect {
  const { apexM, toM } = pair.own.corner;
  const carriedM = Math.min(toM, Math.max(apexM, pair.stretch.straightM) + EXIT_CARRY_M);
  const exitMs = lostBetweenMs(pair, apexM, carriedM);
  const exitKmh = mostSlowerKmh(pair, apexM, carriedM);
  const straightKmh = mostSlowerKmh(pair, carriedM, toM);
  const lossMs = lostBetweenMs(pair, apexM, toM);
  if (exitMs > 0 && exitKmh >= LEAST_SPEED_GAP_KMH)
    return { cause: { kind: 'slowerExit', speedKmh: exitKmh }, lossMs };
  return {
    cause:
      straightKmh >= LEAST_SPEED_GAP_KMH ? { kind: 'slowerStraight', speedKmh: straightKmh } : null,
    lossMs: lossMs - exitMs,
  };
}

function drivenM({ lap, corner }: Pass): number {
  const byMetre = valuesAtRows(
    lap.samples.distanceM,
    lap.rows.subarray(corner.fromM, corner.toM + 1),
  );
  let totalM = 0;
  for (let metre = 1; metre < byMetre.length; metre++) {
    const stepM = byMetre[metre] - byMetre[metre - 1];
    // At the lap's own timing line the odometer stops or starts again.
    totalM += stepM > 0 ? stepM : 1;
  }
  return totalM;
}

function lineSuspect({ own, faster }: CornerPair): Suspect {
  const ownM = drivenM(own);
  const distanceM = ownM - drivenM(faster);
  return {
    cause: distanceM >= LEAST_LINE_GAP_M ? { kind: 'longerLine', distanceM } : null,
    lossMs: (own.corner.timeMs * distanceM) / ownM,
  };
}

/** The measured differences that cost the most in one corner, in driving order. */
export function causesOf(pair: CornerPair): Cause[] {
  const leastMs = LEAST_LOSS_SHARE * (pair.own.corner.timeMs - pair.faster.corner.timeMs);
  const suspects = [
    entrySuspect(pair),
    apexSuspect(pair),
    exitSuspect(pair),
    lineSuspect(pair),
  ].filter(({ cause, lossMs }) => cause && lossMs >= leastMs);
  const costliest = sort(suspects, ({ lossMs }) => -lossMs).slice(0, MOST_CAUSES);
  return suspects
    .filter((suspect) => costliest.includes(suspect))
    .flatMap(({ cause }) => cause ?? []);
}
