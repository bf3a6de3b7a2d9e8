import { max, range } from 'd3-array';
import type { ComparedLap, CornerResult, CornerStretch } from '../comparison/comparison';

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
  return faster.lap.speedKmh[metre] - own.lap.speedKmh[metre];
}

export function mostSlowerKmh(pair: CornerPair, fromM: number, toM: number): number {
  return max(range(fromM, toM + 1), (metre) => slowerByKmh(pair, metre)) ?? 0;
}
