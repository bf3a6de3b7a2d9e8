import { bisectLeft, range, sum } from 'd3-array';
import type { AlignedLap, CornerResult } from '../../../src/telemetry/comparison/comparison';
import { peakMetre } from '../../../src/telemetry/comparison/series';
import { planeAround, type Point } from '../../../src/telemetry/geo';
import { accelerationsOf } from '../../../src/telemetry/laps/accelerations';
import type { LapSamples } from '../../../src/telemetry/laps/lapSamples';

/** The middle of a corner reaches this far on either side of its apex. */
export const APEX_REACH_M = 20;

/** The same lap from a receiver with another offset. */
export function moved(samples: LapSamples, { x, y }: Point): LapSamples {
  const plane = planeAround({ lat: samples.lat[0], lon: samples.lon[0] });
  return {
    ...samples,
    lat: samples.lat.map((lat) => lat + y / plane.metresPerDegreeLat),
    lon: samples.lon.map((lon) => lon + x / plane.metresPerDegreeLon),
  };
}

/** The same path at a share of the speed. The lap must have been timed at its layout's line. */
function redriven(
  { samples, rows }: AlignedLap,
  speedShareAt: (metre: number) => number,
): LapSamples {
  const lengthM = rows.length - 1;
  const shares = samples.timeMs.map((_, row) => speedShareAt(bisectLeft(rows, row, 0, lengthM)));
  const speedKmh = samples.speedKmh.map((kmh, row) => kmh * shares[row]);
  const timeMs = samples.timeMs.slice();
  for (let row = 1; row < timeMs.length; row++) {
    const slowness = (1 / shares[row - 1] + 1 / shares[row]) / 2;
    timeMs[row] = timeMs[row - 1] + (samples.timeMs[row] - samples.timeMs[row - 1]) * slowness;
  }
  const lonG = accelerationsOf({ ...samples, timeMs, speedKmh, courseDeg: null }).lonG;
  return { ...samples, timeMs, speedKmh, lonG };
}

/** Rises smoothly from 0 at `fromM` to 1 at `peakM`, and falls to 0 at `toM`. */
function hump(fromM: number, peakM: number, toM: number): (metre: number) => number {
  return (metre) => {
    if (metre <= fromM || metre >= toM) return 0;
    const share =
      metre <= peakM ? (metre - fromM) / (peakM - fromM) : (toM - metre) / (toM - peakM);
    return Math.sin((Math.PI / 2) * share) ** 2;
  };
}

export function withTimeLost(
  lap: AlignedLap,
  { fromM, toM }: CornerResult,
  lossMs: number,
): LapSamples {
  const weightAt = hump(fromM, (fromM + toM) / 2, toM);
  const weightedMs = sum(
    range(fromM, toM),
    (metre) => weightAt(metre) * (lap.elapsedMs[metre + 1] - lap.elapsedMs[metre]),
  );
  return redriven(lap, (metre) => 1 / (1 + (weightAt(metre) * lossMs) / weightedMs));
}

/** Slows as the lap did but `earlierM` sooner, and rolls on to the apex. */
export function withEarlierBraking(
  lap: AlignedLap,
  { fromM, entryM, apexM }: CornerResult,
  earlierM: number,
): LapSamples {
  const { speedKmh } = lap;
  const peakM = peakMetre(speedKmh, fromM, entryM);
  return redriven(lap, (metre) => {
    if (metre < peakM - earlierM || metre > apexM) return 1;
    return Math.min(1, speedKmh[Math.min(apexM, metre + earlierM)] / speedKmh[metre]);
  });
}

export function withSlowerApex(
  lap: AlignedLap,
  { apexM }: CornerResult,
  slowerKmh: number,
): LapSamples {
  const weightAt = hump(apexM - APEX_REACH_M, apexM, apexM + APEX_REACH_M);
  return redriven(lap, (metre) => 1 - (weightAt(metre) * slowerKmh) / lap.speedKmh[metre]);
}

export function withSlowerExit(
  lap: AlignedLap,
  { apexM, toM }: CornerResult,
  slowerKmh: number,
): LapSamples {
  const weightAt = hump(apexM, apexM + APEX_REACH_M, toM);
  return redriven(lap, (metre) => 1 - (weightAt(metre) * slowerKmh) / lap.speedKmh[metre]);
}
