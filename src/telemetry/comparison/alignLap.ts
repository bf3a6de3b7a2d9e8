import { Failure } from '../../lib/errors';
import { distanceBetweenM } from '../geo';
import type { LapSamples } from '../laps/lapSamples';
import type { AlignedLap } from './comparison';
import { followCourse, type Match, type Progress } from './followCourse';
import { gpsOffsetOf } from './gpsOffset';
import type { Ruler } from './ruler';
import { valuesAtRows } from './series';

const PART_OF_A_LAP = 'This lap doesn’t go once round the whole circuit, so it can’t be compared.';
const OTHER_LAYOUT = 'This lap follows another layout or direction, so it can’t be compared.';

/** A whole lap ends where it began, within the width of a timing line. */
const MOST_END_GAP_M = 30;

/** Along the course, the two ends of a whole lap differ only by timing and GPS error. */
const MOST_CLOSING_ERROR_M = 20;

/** A spin or a cut changes less than this share of a lap. More is another course. */
const MOST_DETOUR_SHARE = 0.15;

/** The closing error is spread over this distance at each end of the lap. */
const PINNED_M = 10;

/** A timing line this near the layout's is the same line, seen through GPS error. */
const SAME_LINE_M = 5;

type Knot = Pick<Match, 'row' | 'alongM'>;

function endsWhereItBegan({ lat, lon }: LapSamples): boolean {
  const last = lat.length - 1;
  return (
    distanceBetweenM({ lat: lat[0], lon: lon[0] }, { lat: lat[last], lon: lon[last] }) <=
    MOST_END_GAP_M
  );
}

function keepsToCourse({ lengthM }: Ruler, { distanceM }: LapSamples, progress: Progress): boolean {
  const shortfallM = lengthM - (distanceM[distanceM.length - 1] - distanceM[0]);
  return (
    progress.matches.length > 0 &&
    Math.max(progress.lostM, shortfallM) <= MOST_DETOUR_SHARE * lengthM
  );
}

/** Puts the lap's first and last rows exactly one course length apart. */
function pinEnds({ lengthM }: Ruler, { distanceM }: LapSamples, matches: Match[]): Knot[] {
  const lastRow = distanceM.length - 1;
  const first = matches[0];
  const last = matches[matches.length - 1];
  const beganM = first.alongM - (distanceM[first.row] - distanceM[0]);
  const endedM = last.alongM + (distanceM[lastRow] - distanceM[last.row]);
  const closingErrorM = endedM - beganM - lengthM;
  if (Math.abs(closingErrorM) > MOST_CLOSING_ERROR_M) throw new Failure('invalid', PART_OF_A_LAP);

  const startM = beganM + closingErrorM / 2;
  const endM = startM + lengthM;
  return [
    { row: 0, alongM: startM },
    ...matches.filter(({ alongM }) => alongM > startM + PINNED_M && alongM < endM - PINNED_M),
    { row: lastRow, alongM: endM },
  ];
}

/** A lap is a loop, so one that was timed at another line is rotated to begin at the layout's. */
function rowsByMetre(knots: Knot[], lengthM: number): Float64Array {
  const rows = new Float64Array(lengthM + 1);
  let metre = Math.ceil(knots[0].alongM);
  for (let index = 1; index < knots.length; index++) {
    const from = knots[index - 1];
    const to = knots[index];
    const rowsPerM = (to.row - from.row) / (to.alongM - from.alongM);
    for (; metre < to.alongM; metre++)
      rows[metre % lengthM] = from.row + (metre - from.alongM) * rowsPerM;
  }
  rows[lengthM] = rows[0];
  return rows;
}

function elapsedByMetre(timeMs: Float64Array, rows: Float64Array, lapTimeMs: number): Float64Array {
  const elapsedMs = valuesAtRows(timeMs, rows);
  const atLineMs = elapsedMs[0];
  const lengthM = rows.length - 1;
  for (let metre = 0; metre < lengthM; metre++) {
    const sinceLineMs = elapsedMs[metre] - atLineMs;
    elapsedMs[metre] = sinceLineMs < 0 ? sinceLineMs + lapTimeMs : sinceLineMs;
  }
  elapsedMs[lengthM] = lapTimeMs;
  return elapsedMs;
}

/** After a rotation by a metre or two, a chart would begin with a sliver of the lap's other end. */
function withoutSliver(rows: Float64Array, knots: Knot[]): Float64Array {
  const lengthM = rows.length - 1;
  const startM = Math.ceil(knots[0].alongM) % lengthM || lengthM;
  if (startM <= SAME_LINE_M) return rows.slice().fill(0, 0, startM);
  if (startM >= lengthM - SAME_LINE_M)
    return rows.slice().fill(knots[knots.length - 1].row, startM);
  return rows;
}

/** Puts a lap on the ruler's 1 m steps, or refuses it when it doesn't go round this course. */
export function alignLap(ruler: Ruler, samples: LapSamples): AlignedLap {
  if (!endsWhereItBegan(samples)) throw new Failure('invalid', PART_OF_A_LAP);
  const offset = gpsOffsetOf(ruler, samples);
  const progress = followCourse(ruler, samples, offset, 1);
  if (!keepsToCourse(ruler, samples, progress)) throw new Failure('invalid', OTHER_LAYOUT);

  const knots = pinEnds(ruler, samples, progress.matches);
  const timedRows = rowsByMetre(knots, ruler.lengthM);
  const rows = withoutSliver(timedRows, knots);
  const lapTimeMs = samples.timeMs[samples.timeMs.length - 1];
  const offsetLat = offset.y / ruler.plane.metresPerDegreeLat;
  const offsetLon = offset.x / ruler.plane.metresPerDegreeLon;
  return {
    lapTimeMs,
    elapsedMs: elapsedByMetre(samples.timeMs, timedRows, lapTimeMs),
    lat: valuesAtRows(samples.lat, rows).map((lat) => lat - offsetLat),
    lon: valuesAtRows(samples.lon, rows).map((lon) => lon - offsetLon),
    speedKmh: valuesAtRows(samples.speedKmh, rows),
    lonG: valuesAtRows(samples.lonG, rows),
    latG: valuesAtRows(samples.latG, rows),
    samples,
    rows,
  };
}
