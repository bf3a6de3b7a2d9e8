import { bisectRight, range } from 'd3-array';
import { headingDeg, planeAround, toPoint } from '../../src/telemetry/geo';
import type { GpsTrack, Recording } from '../../src/telemetry/recording';

const ROW_MS_WITHOUT_GPS = 100;

export interface Fix {
  lat: number;
  lon: number;
  speedKmh: number;
  courseDeg: number;
}

/** Everything that a recording holds at one moment. */
export interface Row extends Fix {
  timeMs: number;
  /** Counts the full laps from 1, and is 0 outside them. */
  lapNumber: number;
  /** One for each of the recording's channels. */
  values: number[];
}

const NO_FIX: Fix = { lat: 0, lon: 0, speedKmh: 0, courseDeg: 0 };

function sampleBefore(timesMs: Float64Array, timeMs: number): number {
  return Math.max(0, Math.min(timesMs.length - 2, bisectRight(timesMs, timeMs) - 1));
}

function valueAt(timesMs: Float64Array, values: ArrayLike<number>, timeMs: number): number {
  const before = sampleBefore(timesMs, timeMs);
  const share = (timeMs - timesMs[before]) / (timesMs[before + 1] - timesMs[before]);
  return values[before] + (values[before + 1] - values[before]) * Math.max(0, Math.min(1, share));
}

function courseAt({ timeMs, lat, lon, courseDeg }: GpsTrack, atMs: number): number {
  const before = sampleBefore(timeMs, atMs);
  if (courseDeg) return courseDeg[before];
  const plane = planeAround({ lat: lat[before], lon: lon[before] });
  return headingDeg({ x: 0, y: 0 }, toPoint(plane, { lat: lat[before + 1], lon: lon[before + 1] }));
}

export function fixAt(gps: GpsTrack, timeMs: number): Fix {
  return {
    lat: valueAt(gps.timeMs, gps.lat, timeMs),
    lon: valueAt(gps.timeMs, gps.lon, timeMs),
    speedKmh: valueAt(gps.timeMs, gps.speedKmh, timeMs),
    courseDeg: courseAt(gps, timeMs),
  };
}

export function rowsAt({ gps, channels, loggerLaps }: Recording, timesMs: number[]): Row[] {
  const fullLaps = loggerLaps.filter((lap) => lap.kind === 'full');
  return timesMs.map((timeMs) => ({
    timeMs,
    ...(gps ? fixAt(gps, timeMs) : NO_FIX),
    lapNumber:
      1 + fullLaps.findIndex((lap) => timeMs >= lap.startMs && timeMs < lap.startMs + lap.timeMs),
    values: channels.map((channel) => valueAt(channel.timeMs, channel.values, timeMs)),
  }));
}

export function fixTimesMs({ gps, durationMs }: Recording): number[] {
  return gps ? Array.from(gps.timeMs, Math.round) : range(0, durationMs, ROW_MS_WITHOUT_GPS);
}

/** Most formats must have a date, so a recording without one is given this. */
export function startOf({ startedAt }: Recording): Date {
  return startedAt ?? new Date('2026-01-01T12:00:00Z');
}

export function textFile(rows: (string | number)[][], delimiter = ','): Uint8Array {
  return new TextEncoder().encode(rows.map((cells) => `${cells.join(delimiter)}\n`).join(''));
}
