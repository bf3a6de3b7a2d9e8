import { sort } from 'd3-array';
import {
  lostBetweenMs,
  meanSlowerKmh,
  mostSlowerKmh,
  slowerByKmh,
  type CornerPair,
} from './cornerPair';
import { earlierBraking } from './earlierBraking';
import type { Cause, SpeedCause } from './insights';
import { longerLineM } from './drivenLine';
import { LEAST_LINE_GAP_M, LEAST_MEAN_SPEED_GAP_KMH, LEAST_SPEED_GAP_KMH } from './noiseFloors';

/** As much as a driver can keep in mind for one corner. */
const MOST_CAUSES = 2;

/** A difference is a cause only if its part of the corner holds this share of the loss. */
const LEAST_LOSS_SHARE = 0.25;

/** Nearer the apex than this, a lower speed only repeats the apex's. */
const PAST_APEX_M = 15;

/** This far down the straight, speed still comes from the exit more than from the engine. */
const EXIT_CARRY_M = 40;

interface Suspect {
  cause: Cause | null;
  /** The time lost in the part of the corner that the cause acts on. */
  lossMs: number;
}

function speedCause(kind: SpeedCause['kind'], speedKmh: number): Cause | null {
  return speedKmh >= LEAST_SPEED_GAP_KMH ? { kind, speedKmh } : null;
}

function apexGapKmh({ own, faster }: CornerPair): number {
  return faster.corner.apexKmh - own.corner.apexKmh;
}

/** Parts the way in from the way out. The driver's own apex won't do, as a slow exit moves it. */
function middleM({ stretch, faster }: CornerPair): number {
  return faster.corner.approach === 'flat' ? stretch.pointM : faster.corner.apexM;
}

function entryCause(pair: CornerPair): Cause | null {
  const { fromM } = pair.stretch;
  const speedKmh = mostSlowerKmh(pair, fromM, middleM(pair));
  if (speedKmh < LEAST_SPEED_GAP_KMH) return null;

  const arrivalKmh = slowerByKmh(pair, fromM);
  if (arrivalKmh >= LEAST_SPEED_GAP_KMH && speedKmh - arrivalKmh < LEAST_SPEED_GAP_KMH) {
    return { kind: 'slowerArrival', speedKmh: arrivalKmh };
  }
  const exceedsApexGap = speedKmh - apexGapKmh(pair) >= LEAST_SPEED_GAP_KMH;
  return earlierBraking(pair) ?? (exceedsApexGap ? { kind: 'slowerEntry', speedKmh } : null);
}

function entrySuspect(pair: CornerPair): Suspect {
  return {
    cause: entryCause(pair),
    lossMs: lostBetweenMs(pair, pair.stretch.fromM, middleM(pair)),
  };
}

function apexSuspect(pair: CornerPair): Suspect {
  const { fromM, entryM, apexM, exitM, approach } = pair.own.corner;
  const turnInM = Math.max(fromM, Math.round((entryM + apexM) / 2));
  return {
    cause: approach === 'flat' ? null : speedCause('slowerApex', apexGapKmh(pair)),
    lossMs: lostBetweenMs(pair, turnInM, exitM),
  };
}

function exitSuspect(pair: CornerPair): Suspect {
  const { straightM, toM } = pair.stretch;
  const fromM = middleM(pair);
  const carriedM = Math.min(toM, Math.max(fromM, straightM) + EXIT_CARRY_M);
  const exit = speedCause(
    'slowerExit',
    mostSlowerKmh(pair, Math.min(toM, fromM + PAST_APEX_M), carriedM),
  );
  if (exit && lostBetweenMs(pair, fromM, carriedM) > 0) {
    return { cause: exit, lossMs: lostBetweenMs(pair, fromM, toM) };
  }
  return {
    cause: speedCause('slowerStraight', mostSlowerKmh(pair, carriedM, toM)),
    lossMs: lostBetweenMs(pair, carriedM, toM),
  };
}

function lineSuspect(pair: CornerPair): Suspect {
  const { fromM, toM, timeMs } = pair.own.corner;
  const distanceM = longerLineM(pair);
  return {
    cause: distanceM >= LEAST_LINE_GAP_M ? { kind: 'longerLine', distanceM } : null,
    lossMs: (timeMs * distanceM) / (toM - fromM),
  };
}

function slowerThroughout(pair: CornerPair): Cause[] {
  const speedKmh = meanSlowerKmh(pair);
  return speedKmh >= LEAST_MEAN_SPEED_GAP_KMH ? [{ kind: 'slowerThroughout', speedKmh }] : [];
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
  if (suspects.length === 0) return slowerThroughout(pair);

  const costliest = sort(suspects, ({ lossMs }) => -lossMs).slice(0, MOST_CAUSES);
  return suspects
    .filter((suspect) => costliest.includes(suspect))
    .flatMap(({ cause }) => cause ?? []);
}
