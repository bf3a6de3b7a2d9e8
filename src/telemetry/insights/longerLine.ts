import { range, sum } from 'd3-array';
import { valuesAtRows } from '../comparison/series';
import { distanceBetweenM } from '../geo';
import type { CornerPair, Pass } from './cornerPair';

function lengthM({ lap, corner }: Pass, stepM: (metre: number) => number): number {
  // The rows stop or start again at the lap's own timing line, so those steps count as one metre.
  return sum(range(corner.fromM, corner.toM), (metre) =>
    lap.rows[metre + 1] > lap.rows[metre] ? stepM(metre) : 1,
  );
}

function byOdometerM(pass: Pass): number {
  const drivenM = valuesAtRows(pass.lap.samples.distanceM, pass.lap.rows);
  return lengthM(pass, (metre) => drivenM[metre + 1] - drivenM[metre]);
}

function byPositionsM(pass: Pass): number {
  const { lat, lon } = pass.lap;
  return lengthM(pass, (metre) =>
    distanceBetweenM(
      { lat: lat[metre], lon: lon[metre] },
      { lat: lat[metre + 1], lon: lon[metre + 1] },
    ),
  );
}

/** How much further the driver went. A late fix can fool either measure, so both must agree. */
export function longerLineM({ own, faster }: CornerPair): number {
  return Math.min(byOdometerM(own) - byOdometerM(faster), byPositionsM(own) - byPositionsM(faster));
}
