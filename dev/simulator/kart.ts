import { curvatureOf } from '../../src/telemetry/layouts/curvature';
import type { MetrePath } from '../../src/telemetry/layouts/metrePath';

// About a 125 cc single-speed kart on slicks, in metres and seconds.
const CORNERING_MPS2 = 19;
const BRAKING_MPS2 = 9;
const LAUNCH_MPS2 = 7;
const TOP_SPEED_MPS = 36;

const RPM_PER_KMH = 125;
const IDLE_RPM = 2500;

const COLD_WATER_C = 38;
const WARM_WATER_C = 54;
const WARMING_MS = 90_000;

/** The highest speed at each metre that the kart's grip, engine and brakes allow. */
export function fastestSpeedsMps(line: MetrePath): Float64Array {
  const { lengthM } = line;
  const speeds = curvatureOf(line).map((curvature) =>
    Math.min(TOP_SPEED_MPS, Math.sqrt(CORNERING_MPS2 / Math.abs(curvature))),
  );
  const limit = (metre: number, neighbourMps: number, mps2: number): void => {
    const reachableMps = Math.sqrt(neighbourMps ** 2 + 2 * mps2);
    speeds[metre % lengthM] = Math.min(speeds[metre % lengthM], reachableMps);
  };

  // Twice round, so that the limits carry across the start line.
  for (let metre = 0; metre < 2 * lengthM; metre++) {
    const speedMps = speeds[metre % lengthM];
    limit(metre + 1, speedMps, LAUNCH_MPS2 * (1 - (speedMps / TOP_SPEED_MPS) ** 2));
  }
  for (let metre = 2 * lengthM; metre > 0; metre--) {
    limit(metre - 1, speeds[metre % lengthM], BRAKING_MPS2);
  }
  return speeds;
}

export function rpmAt(speedKmh: number): number {
  return Math.max(IDLE_RPM, speedKmh * RPM_PER_KMH);
}

export function waterTemperatureC(runningMs: number): number {
  return WARM_WATER_C - (WARM_WATER_C - COLD_WATER_C) * Math.exp(-runningMs / WARMING_MS);
}
