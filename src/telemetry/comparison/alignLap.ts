import { interpolate } from '../laps/interpolate';
import type { LapSamples } from '../laps/lapSamples';
import { wrapMetre } from '../layouts/metrePath';
import type { AlignedLap } from './comparison';
import { pinLap } from './pinLap';
import type { Ruler } from './ruler';
import { valuesAtRows } from './series';

/** A timing line this near the layout's is the same line, seen through GPS error. */
const SAME_LINE_M = 5;

function countFrom(first: number, count: number): Float64Array {
  const numbers = new Float64Array(count);
  for (let index = 0; index < count; index++) numbers[index] = first + index;
  return numbers;
}

/** A lap is a loop, so values that begin at `startM` can be turned to run from line to line. */
function rotated(values: Float64Array, startM: number): Float64Array {
  const atLine = values.length - startM;
  const byMetre = new Float64Array(values.length + 1);
  byMetre.set(values.subarray(atLine));
  byMetre.set(values.subarray(0, atLine), startM);
  byMetre[values.length] = byMetre[0];
  return byMetre;
}

function elapsedSinceLine(clockMs: Float64Array, lapTimeMs: number): Float64Array {
  const atLineMs = clockMs[0];
  const elapsedMs = clockMs.map((atMs) => atMs - atLineMs + (atMs < atLineMs ? lapTimeMs : 0));
  elapsedMs[elapsedMs.length - 1] = lapTimeMs;
  return elapsedMs;
}

/** After a rotation by a metre or two, a chart would show a sliver of the lap's other end. */
function withoutSliver(rows: Float64Array, startM: number, lastRow: number): Float64Array {
  const lengthM = rows.length - 1;
  const endM = startM === 0 ? lengthM : startM;
  if (endM >= lengthM - SAME_LINE_M) return rows.fill(lastRow, endM);
  return startM <= SAME_LINE_M ? rows.fill(0, 0, startM) : rows;
}

/** Puts a lap on the ruler's 1 m steps, or refuses it when it doesn't go round this course. */
export function alignLap(ruler: Ruler, samples: LapSamples): AlignedLap {
  const { lengthM, plane } = ruler;
  const { timeMs } = samples;
  const lastRow = timeMs.length - 1;
  const { offset, knots } = pinLap(ruler, samples);

  const firstM = Math.ceil(knots[0].alongM);
  const drivenM = interpolate(
    knots.map((knot) => knot.alongM),
    knots.map((knot) => knot.drivenM),
    countFrom(firstM, lengthM),
  );
  const ownRows = interpolate(samples.distanceM, countFrom(0, timeMs.length), drivenM);
  const clockMs = valuesAtRows(timeMs, ownRows);
  const startM = wrapMetre(firstM, lengthM);
  const rows = withoutSliver(rotated(ownRows, startM), startM, lastRow);

  const offsetLat = offset.y / plane.metresPerDegreeLat;
  const offsetLon = offset.x / plane.metresPerDegreeLon;
  return {
    lapTimeMs: timeMs[lastRow],
    elapsedMs: elapsedSinceLine(rotated(clockMs, startM), timeMs[lastRow]),
    lat: valuesAtRows(samples.lat, rows).map((lat) => lat - offsetLat),
    lon: valuesAtRows(samples.lon, rows).map((lon) => lon - offsetLon),
    speedKmh: valuesAtRows(samples.speedKmh, rows),
    lonG: valuesAtRows(samples.lonG, rows),
    latG: valuesAtRows(samples.latG, rows),
    samples,
    rows,
  };
}
