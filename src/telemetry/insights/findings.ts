import { sort } from 'd3-array';
import type { ComparedLap, CornerStretch } from '../comparison/comparison';
import { causesOf } from './causes';
import type { CornerPair } from './cornerPair';
import { explainedLossMs } from './drivenLine';
import { isMeasuredThrough } from './gpsGaps';
import type { Finding } from './insights';
import { LEAST_LOSS_MS, MOST_CLOCK_ERROR_MS } from './noiseFloors';

/** As many corners as a driver can work on in one heat. */
const MOST_FINDINGS = 3;

/** A lap to learn from. The reference lap has no number, as it may be from another session. */
export interface Rival {
  number: number | null;
  lap: ComparedLap;
}

/** A small loss counts only when line and speed account for at least half of it. */
function isRealLoss(pair: CornerPair, lossMs: number): boolean {
  if (lossMs < LEAST_LOSS_MS) return false;
  return lossMs > MOST_CLOCK_ERROR_MS || explainedLossMs(pair) >= lossMs / 2;
}

/** The corners where a lap loses the most, each against the rival that was fastest there. */
export function findingsOf(
  lap: ComparedLap,
  rivals: Rival[],
  stretches: CornerStretch[],
): Finding[] {
  const losses = stretches.flatMap((stretch, index) => {
    const fastestFirst = sort(rivals, (each) => each.lap.corners[index].timeMs);
    const rival = fastestFirst.find((each) => isMeasuredThrough(each.lap, stretch));
    if (!rival || !isMeasuredThrough(lap, stretch)) return [];
    const own = { lap, corner: lap.corners[index] };
    const faster = { lap: rival.lap, corner: rival.lap.corners[index] };
    const lossMs = own.corner.timeMs - faster.corner.timeMs;
    const pair = { stretch, own, faster };
    return isRealLoss(pair, lossMs) ? [{ pair, rival, lossMs }] : [];
  });

  return sort(losses, ({ lossMs }) => -lossMs)
    .slice(0, MOST_FINDINGS)
    .map(({ pair, rival, lossMs }) => ({
      corner: pair.stretch.n,
      fromM: pair.stretch.fromM,
      toM: pair.stretch.toM,
      lossMs,
      causes: causesOf(pair),
      fasterLapNumber: rival.number,
    }));
}
