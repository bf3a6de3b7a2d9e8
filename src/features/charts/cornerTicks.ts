import type { CornerStretch } from '../../telemetry/comparison/comparison';
import { xOfMetre, type DistanceAxis } from './plotGeometry';

const DIGIT_DP = 7;
const LEAST_GAP_DP = 5;

interface CornerTick {
  n: number;
  x: number;
}

function halfWidthOf(n: number): number {
  return (String(n).length * DIGIT_DP) / 2;
}

/** Where each corner's number stands. A crowded one moves along its stretch, or else is left out. */
export function cornerTicks(stretches: CornerStretch[], axis: DistanceAxis): CornerTick[] {
  const ticks: CornerTick[] = [];
  let freeFromX = -Infinity;
  for (const { n, pointM, toM } of stretches) {
    const x = Math.max(xOfMetre(axis, pointM), freeFromX + halfWidthOf(n));
    if (x < axis.left || x > Math.min(axis.right, xOfMetre(axis, toM))) continue;
    ticks.push({ n, x });
    freeFromX = x + halfWidthOf(n) + LEAST_GAP_DP;
  }
  return ticks;
}
