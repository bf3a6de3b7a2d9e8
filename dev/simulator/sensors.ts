import { cumsum } from 'd3-array';
import { CHANNELS } from '../../src/telemetry/channels';
import { headingDeg, type Plane } from '../../src/telemetry/geo';
import { interpolate } from '../../src/telemetry/laps/interpolate';
import type { GpsTrack, RecordedChannel } from '../../src/telemetry/recording';
import type { Step } from './driver';
import { rpmAt, waterTemperatureC } from './kart';
import { drift, normal, type Random } from './random';

const GPS_ERROR_MEMORY_S = 60;
const SPEED_NOISE_KMH_PER_M = 0.4;
const RPM_NOISE = 30;
const KMH_PER_M_PER_MS = 3600;

interface Receiver {
  plane: Plane;
  rateHz: number;
  noiseM: number;
  random: Random;
}

function ticksMs(durationMs: number, rateHz: number): Float64Array {
  const count = Math.floor((durationMs * rateHz) / 1000) + 1;
  return new Float64Array(count).map((_, tick) => Math.round((tick * 1000) / rateHz));
}

/** What a GPS receiver on the kart reports of the steps. */
export function recordGps(steps: Step[], { plane, rateHz, noiseM, random }: Receiver): GpsTrack {
  const endMs = cumsum(steps, (step) => step.timeMs);
  const middleMs = endMs.map((stepEndMs, index) => stepEndMs - steps[index].timeMs / 2);
  const timeMs = ticksMs(endMs[steps.length - 1], rateHz);

  const positionsM = (axis: 'x' | 'y'): Float64Array => {
    const errorM = drift(random, timeMs.length, noiseM, GPS_ERROR_MEMORY_S * rateHz);
    const trueM = steps.map(({ to }) => to[axis]);
    return interpolate(endMs, trueM, timeMs).map((metres, fix) => metres + errorM[fix]);
  };
  const velocitiesKmh = (axis: 'x' | 'y'): Float64Array => {
    const perStep = steps.map((step) => (step.to[axis] - step.from[axis]) / step.timeMs);
    return interpolate(middleMs, perStep, timeMs).map((velocity) => velocity * KMH_PER_M_PER_MS);
  };
  const eastKmh = velocitiesKmh('x');
  const northKmh = velocitiesKmh('y');

  return {
    timeMs,
    lat: positionsM('y').map((northM) => plane.origin.lat + northM / plane.metresPerDegreeLat),
    lon: positionsM('x').map((eastM) => plane.origin.lon + eastM / plane.metresPerDegreeLon),
    speedKmh: Float32Array.from(eastKmh, (east, fix) =>
      Math.abs(Math.hypot(east, northKmh[fix]) + normal(random) * noiseM * SPEED_NOISE_KMH_PER_M),
    ),
    courseDeg: Float32Array.from(eastKmh, (east, fix) =>
      headingDeg({ x: 0, y: 0 }, { x: east, y: northKmh[fix] }),
    ),
  };
}

export function recordEngine(gps: GpsTrack, random: Random): RecordedChannel[] {
  const secondsMs = ticksMs(gps.timeMs[gps.timeMs.length - 1], 1);
  return [
    {
      ...CHANNELS.rpm,
      timeMs: gps.timeMs.slice(),
      values: gps.speedKmh.map((kmh) => Math.round(rpmAt(kmh) + normal(random) * RPM_NOISE)),
    },
    {
      ...CHANNELS.water,
      timeMs: secondsMs,
      values: Float32Array.from(secondsMs, waterTemperatureC),
    },
  ];
}
