import { bisectRight, range, sort } from 'd3-array';
import { headingDeg, planeAround, toPoint } from '../../src/telemetry/geo';
import { interpolate } from '../../src/telemetry/laps/interpolate';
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

function courseAt({ timeMs, lat, lon, courseDeg }: GpsTrack, atMs: number): number {
  const next = bisectRight(timeMs, atMs, 1, timeMs.length - 1);
  if (courseDeg) return courseDeg[next - 1];
  const plane = planeAround({ lat: lat[next - 1], lon: lon[next - 1] });
  return headingDeg({ x: 0, y: 0 }, toPoint(plane, { lat: lat[next], lon: lon[next] }));
}

/** Without GPS, the rows are at 0, 0, as a logger's are. */
export function rowsAt({ gps, channels, loggerLaps }: Recording, timesMs: number[]): Row[] {
  const fullLaps = loggerLaps.filter((lap) => lap.kind === 'full');
  const [lat, lon, speedKmh] = (['lat', 'lon', 'speedKmh'] as const).map((key) =>
    gps ? interpolate(gps.timeMs, gps[key], timesMs) : new Float64Array(timesMs.length),
  );
  const values = channels.map((channel) => interpolate(channel.timeMs, channel.values, timesMs));
  return timesMs.map((timeMs, row) => ({
    timeMs,
    lat: lat[row],
    lon: lon[row],
    speedKmh: speedKmh[row],
    courseDeg: gps ? courseAt(gps, timeMs) : 0,
    lapNumber:
      1 + fullLaps.findIndex((lap) => timeMs >= lap.startMs && timeMs < lap.startMs + lap.timeMs),
    values: values.map((column) => column[row]),
  }));
}

/** One row for each fix, and one at each of `alsoAtMs`. */
export function rowsOf(recording: Recording, alsoAtMs: number[] = []): Row[] {
  const { gps, durationMs } = recording;
  const timesMs = gps
    ? Array.from(gps.timeMs, Math.round)
    : range(0, durationMs, ROW_MS_WITHOUT_GPS);
  return rowsAt(recording, sort([...timesMs, ...alsoAtMs]));
}

export function crossingsMs({ loggerLaps }: Recording): number[] {
  return loggerLaps.slice(1).map((lap) => lap.startMs);
}

/** A channel's value in a row, or 0 where the recording lacks it. */
export function valueIn(row: Row, { channels }: Recording, key: string): number {
  return row.values[channels.findIndex((channel) => channel.key === key)] ?? 0;
}

/** Most formats must have a date, so a recording without one is given this. */
export function startOf({ startedAt }: Recording): Date {
  return startedAt ?? new Date('2026-01-01T12:00:00Z');
}

export function textFile(rows: (string | number)[][], delimiter = ','): Uint8Array {
  return new TextEncoder().encode(rows.map((cells) => `${cells.join(delimiter)}\n`).join(''));
}
