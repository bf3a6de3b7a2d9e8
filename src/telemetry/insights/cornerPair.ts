import { max, mean, range } from 'd3-array';
import type { ComparedLap, CornerResult, CornerStretch } from '../comparison/comparison';
import { middleValue } from '../comparison/series';

/** A gap in speed has to hold for about this far. A kerb jolts the GPS speed for less. */
const HOLDING_M = 5;

/** One lap's way through one corner. */
export interface Pass {
  lap: ComparedLap;
  corner: CornerResult;
}

/** Two passes through one corner: the driver's, and a faster one. */
export interface CornerPair {
  stretch: CornerStretch;
  own: Pass;
  faster: Pass;
}

export function lostBetweenMs({ own, faster }: CornerPair, fromM: number, toM: number): number {
  const timeMs = ({ lap }: Pass): number => lap.elapsedMs[toM] - lap.elapsedMs[fromM];
  return timeMs(own) - timeMs(faster);
}

export function slowerByKmh({ own, faster }: CornerPair, metre: number): number {
  const fromM = Math.max(0, metre - HOLDING_M);
  const fasterKmh = new Float32Array(faster.lap.speedKmh.subarray(fromM, metre + HOLDING_M + 1));
  return middleValue(fasterKmh.map((kmh, step) => kmh - own.lap.speedKmh[fromM + step]));
}

export function meanSlowerKmh({ stretch, own, faster }: CornerPair): number {
  const metres = range(stretch.fromM, stretch.toM);
  return mean(metres, (metre) => faster.lap.speedKmh[metre] - own.lap.speedKmh[metre]) ?? 0;
}

export function mostSlowerKmh(pair: CornerPair, fromM: number, toM: number): number {
  return max(range(fromM, toM + 1), (metre) => slowerByKmh(pair, metre)) ?? 0;
}
