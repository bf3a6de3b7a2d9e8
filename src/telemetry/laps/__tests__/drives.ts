import { pairs } from 'd3-array';
import { planeAround, toPosition } from '../../geo';
import { neverPause } from '../../pause';
import { findLaps } from '../findLaps';

const plane = planeAround({ lat: 45, lon: 9 });

/** A position so many metres east and north of the start line. */
export const at = (x, y) => toPosition(plane, { x, y });

export const LINE = { ...at(0, 0), heading: 0 };

/** 800 m round a rectangle, from 100 m before the line. At 72 km/h it takes 40 s. */
export function lapThrough({ x = 0, kmh = 72 } = {}) {
  return [
    { x, y: -60 },
    { x, y: 60, kmh },
    { x: 0, y: 100 },
    { x: 200, y: 100 },
    { x: 200, y: -100 },
    { x: 0, y: -100 },
  ];
}

export const START = { x: 0, y: -100 };
export const LAP = lapThrough();

/** Half a minute on the line, while the receiver's position wanders back and forth over it. */
export const STANDING_ON_LINE = Array.from({ length: 10 }, (_, index) => ({
  x: 0,
  y: index % 2 === 0 ? 0.4 : -0.4,
  kmh: 1,
}));

/** A recording without lap marks, of a kart that drives straight from waypoint to waypoint. */
export function drive(...waypoints) {
  const fixes = pairs(waypoints.flat()).flatMap(([from, { x, y, kmh = 72 }]) => {
    const count = Math.round(Math.hypot(x - from.x, y - from.y) / (kmh / 36));
    return Array.from({ length: count }, (_, step) => ({
      ...at(from.x + ((x - from.x) * step) / count, from.y + ((y - from.y) * step) / count),
      kmh,
    }));
  });
  return {
    format: 'Test',
    startedAt: null,
    durationMs: (fixes.length - 1) * 100,
    gps: {
      timeMs: Float64Array.from(fixes, (_, index) => index * 100),
      lat: Float64Array.from(fixes, ({ lat }) => lat),
      lon: Float64Array.from(fixes, ({ lon }) => lon),
      speedKmh: Float32Array.from(fixes, ({ kmh }) => kmh),
      courseDeg: null,
    },
    channels: [],
    loggerLaps: [],
    storedLine: LINE,
  };
}

export function withoutFixes(recording, fromMs, toMs) {
  const { timeMs, lat, lon, speedKmh, courseDeg } = recording.gps;
  const kept = (values) => values.filter((_, fix) => timeMs[fix] < fromMs || timeMs[fix] > toMs);
  const gps = {
    timeMs: kept(timeMs),
    lat: kept(lat),
    lon: kept(lon),
    speedKmh: kept(speedKmh),
    courseDeg: courseDeg && kept(courseDeg),
  };
  return { ...recording, gps };
}

/** Full laps, one after the other. */
export function lapsOf(timesMs, firstStartMs = 0) {
  let endMs = firstStartMs;
  return timesMs.map((timeMs) => {
    endMs += timeMs;
    return { kind: 'full', startMs: endMs - timeMs, timeMs };
  });
}

export const lapsIn = (recording, options = {}) => findLaps(recording, options, neverPause);

export async function fullTimesMs(recording, options = {}) {
  const { laps } = await lapsIn(recording, options);
  return laps.filter(({ kind }) => kind === 'full').map(({ timeMs }) => timeMs);
}
