import { range, sum } from 'd3-array';
import { valuesAtRows } from '../comparison/series';
import { distanceBetweenM } from '../geo';
import { KMH_PER_MPS, STANDING_KMH } from '../laps/drivenTrack';
import type { CornerPair, Pass } from './cornerPair';

/** The distance driven for each metre of the stretch. */
function stepsM({ lap, corner }: Pass, stepM: (metre: number) => number): number[] {
  // The rows stop or start again at the lap's own timing line, so those steps count as one metre.
  return range(corner.fromM, corner.toM).map((metre) =>
    lap.rows[metre + 1] > lap.rows[metre] ? stepM(metre) : 1,
  );
}

function odometerStepsM(pass: Pass): number[] {
  const drivenM = valuesAtRows(pass.lap.samples.distanceM, pass.lap.rows);
  return stepsM(pass, (metre) => drivenM[metre + 1] - drivenM[metre]);
}

function pathStepsM(pass: Pass): number[] {
  const { lat, lon } = pass.lap;
  return stepsM(pass, (metre) =>
    distanceBetweenM(
      { lat: lat[metre], lon: lon[metre] },
      { lat: lat[metre + 1], lon: lon[metre + 1] },
    ),
  );
}

function timeAtSpeedMs(pass: Pass): number {
  const speedKmh = pass.lap.speedKmh.subarray(pass.corner.fromM);
  return sum(
    pathStepsM(pass),
    (stepM, metre) => (1000 * KMH_PER_MPS * stepM) / Math.max(STANDING_KMH, speedKmh[metre]),
  );
}

/** How much further the driver went. A late fix can fool either measure, so both must agree. */
export function longerLineM({ own, faster }: CornerPair): number {
  return Math.min(
    sum(odometerStepsM(own)) - sum(odometerStepsM(faster)),
    sum(pathStepsM(own)) - sum(pathStepsM(faster)),
  );
}

/** The loss that line and speed account for, without the logger's clock. */
export function explainedLossMs({ own, faster }: CornerPair): number {
  return timeAtSpeedMs(own) - timeAtSpeedMs(faster);
}
