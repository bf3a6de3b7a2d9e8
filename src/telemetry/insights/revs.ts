import { bisectLeft, bisectRight, greatest, least, range } from 'd3-array';
import { CHANNELS } from '../channels';
import type { ComparedLap } from '../comparison/comparison';
import { middleValue } from '../comparison/series';
import { wrapMetre, type MetrePath } from '../layouts/metrePath';
import { straightsOf } from '../layouts/straights';
import type { Revs } from './insights';

/** A spike from the ignition lead or a locked axle is over in less than this. */
const SPIKE_MS = 200;

/** The revs bottom out within this distance of the slowest point. */
const LOWEST_RPM_REACH_M = 10;

/** The median of the readings round a row, which a single spike can't move. */
function steadyRpm(timeMs: Float64Array, rpm: Float32Array, row: number): number {
  const from = bisectLeft(timeMs, timeMs[row] - SPIKE_MS);
  const to = bisectRight(timeMs, timeMs[row] + SPIKE_MS);
  return middleValue(rpm.subarray(from, to));
}

/** The two engine speeds that gearing is chosen by. */
export function revsOf(lap: ComparedLap, path: MetrePath): Revs | null {
  const rpm = lap.samples.channels.find(({ key }) => key === CHANNELS.rpm.key);
  const straight = greatest(straightsOf(path), ({ lengthM }) => lengthM);
  const slowest = least(lap.corners, ({ apexKmh }) => apexKmh);
  if (!rpm || !straight || !slowest) return null;

  const rpmBetween = (fromM: number, toM: number): number[] =>
    range(fromM, toM + 1).map((metre) => {
      const row = Math.round(lap.rows[wrapMetre(metre, path.lengthM)]);
      return Math.round(steadyRpm(lap.samples.timeMs, rpm.values, row));
    });
  const peakRpm = Math.max(...rpmBetween(straight.fromM, straight.fromM + straight.lengthM));
  const lowestRpm = Math.min(
    ...rpmBetween(slowest.apexM - LOWEST_RPM_REACH_M, slowest.apexM + LOWEST_RPM_REACH_M),
  );
  // An rpm lead that came off reads zero.
  return lowestRpm > 0 && peakRpm > 0 ? { peakRpm, lowestRpm, slowestCorner: slowest.n } : null;
}
