import { least, sort } from 'd3-array';
import type { ComparedLap, CornerStretch } from '../comparison/comparison';
import { causesOf } from './causes';
import type { Finding } from './insights';
import { LEAST_LOSS_MS } from './noiseFloors';

/** As many corners as a driver can work on in one heat. */
const MOST_FINDINGS = 3;

/** A lap to learn from. The reference lap has no number, as it may be from another session. */
export interface Rival {
  number: number | null;
  lap: ComparedLap;
}

/** The corners where a lap loses the most, each against the rival that was fastest there. */
export function findingsOf(
  lap: ComparedLap,
  rivals: Rival[],
  stretches: CornerStretch[],
): Finding[] {
  const losses = stretches.flatMap((stretch, index) => {
    const rival = least(rivals, (each) => each.lap.corners[index].timeMs);
    if (!rival) return [];
    const own = { lap, corner: lap.corners[index] };
    const faster = { lap: rival.lap, corner: rival.lap.corners[index] };
    const lossMs = own.corner.timeMs - faster.corner.timeMs;
    return lossMs >= LEAST_LOSS_MS ? [{ pair: { stretch, own, faster }, rival, lossMs }] : [];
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
