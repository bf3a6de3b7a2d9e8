import { min, pairs } from 'd3-array';
import type { Corner } from '../../../domain/records/circuit';
import { nearestMetre } from '../layouts/metrePath';
import { straightsOf } from '../layouts/straights';
import type { CornerStretch } from './comparison';
import type { Ruler } from './ruler';
import { peakMetre } from './series';

/** A stretch starts this far before the reference slows, so that it holds an earlier braker too. */
const LEAD_M = 15;

/** However the speed runs, a corner keeps this much track before and after its point. */
const LEAST_ENTRY_M = 25;
const LEAST_EXIT_M = 12;

function boundaryM(speedKmh: Float64Array, pointM: number, nextPointM: number): number {
  const halfGapM = Math.floor((nextPointM - pointM) / 2);
  const earliestM = pointM + Math.min(LEAST_EXIT_M, halfGapM);
  const latestM = nextPointM - Math.min(LEAST_ENTRY_M, halfGapM);
  const beforePeakM = peakMetre(speedKmh, earliestM, nextPointM) - LEAD_M;
  return Math.min(latestM, Math.max(earliestM + 1, beforePeakM));
}

/** Divides the whole lap among the corners, by where the reference lap slows for each. */
export function cornerStretchesOf(
  ruler: Ruler,
  corners: Corner[],
  referenceKmh: Float64Array,
): CornerStretch[] {
  const points = corners
    .map((corner) => ({ n: corner.n, pointM: nearestMetre(ruler, corner) }))
    .sort((a, b) => a.pointM - b.pointM);
  const betweenM = pairs(points, (a, b) => boundaryM(referenceKmh, a.pointM, b.pointM));
  const boundariesM = [0, ...betweenM, ruler.lengthM];
  const straightsM = straightsOf(ruler).map(({ fromM }) => fromM);

  return points.map(({ n, pointM }, index) => {
    const toM = boundariesM[index + 1];
    const straightM = min(straightsM.filter((metre) => metre > pointM && metre < toM)) ?? toM;
    return { n, fromM: boundariesM[index], toM, pointM, straightM };
  });
}
