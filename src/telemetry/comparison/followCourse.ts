import { headingDeg, toPosition, type Point } from '../geo';
import type { LapSamples } from '../laps/lapSamples';
import { metreOfLine, wrapMetre } from '../layouts/metrePath';
import { placeBetween, type Place, type Ruler } from './ruler';

/** Further from the path than any track is wide, with room for a GPS offset. */
const OFF_COURSE_M = 20;

/** A lap that left the course is back on it this near the path. The next straight is further. */
const BACK_ON_COURSE_M = 8;

/** On the inside of a hairpin, one metre driven passes up to this many metres of the path. */
const MOST_PROGRESS_RATIO = 4;

/** A lost lap is looked for along the whole course, which is slow, so only this often. */
const SEARCH_EVERY_M = 10;

/** A point's gate lies within this distance of the path's nearest metre. */
const GATE_REACH_M = 5;

/** A lap that seems to rejoin further ahead than this share of the course has gone back instead. */
const LONGEST_CUT_SHARE = 1 / 3;

/** A row of a lap's samples, placed on the ruler. */
export interface Match extends Place {
  row: number;
}

export interface Progress {
  /** Each lies further along than the one before. */
  matches: Match[];
  /** The distance driven off the course or against it. */
  lostM: number;
}

function pointReader(
  { plane }: Ruler,
  { lat, lon }: LapSamples,
  offset: Point,
): (row: number) => Point {
  const { origin, metresPerDegreeLat, metresPerDegreeLon } = plane;
  return (row) => ({
    x: (lon[row] - origin.lon) * metresPerDegreeLon - offset.x,
    y: (lat[row] - origin.lat) * metresPerDegreeLat - offset.y,
  });
}

function rowsEvery(stepM: number, { distanceM, lat, lon }: LapSamples): number[] {
  const rows: number[] = [];
  let nextM = -Infinity;
  for (let row = 0; row < distanceM.length; row++) {
    if (distanceM[row] < nextM) continue;
    // A logger that is faster than its receiver repeats the last position.
    if (row > 0 && lat[row] === lat[row - 1] && lon[row] === lon[row - 1]) continue;
    rows.push(row);
    nextM = distanceM[row] + stepM;
  }
  return rows;
}

function within(reachM: number, place: Place | null): Place | null {
  return place && Math.abs(place.sideM) <= reachM ? place : null;
}

/** Finds a kart anywhere on the course, from where it is and where it goes next. */
function searchCourse(
  ruler: Ruler,
  point: Point,
  next: Point,
  last: Match | undefined,
): Place | null {
  const line = { ...toPosition(ruler.plane, point), heading: headingDeg(point, next) };
  const nearestM = metreOfLine(ruler, line);
  const placeNear = (metre: number): Place | null =>
    placeBetween(ruler, point, metre - GATE_REACH_M, metre + GATE_REACH_M);
  // Counting from the second time round keeps the metres just behind the line positive.
  if (!last) return within(OFF_COURSE_M, placeNear(nearestM + ruler.lengthM));

  const aheadM = wrapMetre(nearestM - last.alongM, ruler.lengthM);
  if (aheadM < GATE_REACH_M || aheadM > LONGEST_CUT_SHARE * ruler.lengthM) return null;
  return within(BACK_ON_COURSE_M, placeNear(last.alongM + aheadM));
}

/**
 * Places a lap on the ruler about every `stepM`. Each place is sought just ahead of the last, so
 * that a piece of track running alongside is never taken for this one.
 */
export function followCourse(
  ruler: Ruler,
  samples: LapSamples,
  offset: Point,
  stepM: number,
): Progress {
  const { distanceM } = samples;
  const pointAt = pointReader(ruler, samples, offset);
  const rows = rowsEvery(stepM, samples);
  const matches: Match[] = [];
  let last: Match | undefined;
  let searchAtM = -Infinity;
  let lostM = 0;

  for (let step = 0; step < rows.length - 1; step++) {
    const row = rows[step];
    const point = pointAt(row);
    let place: Place | null = null;
    if (last) {
      const reachM = MOST_PROGRESS_RATIO * (distanceM[row] - distanceM[last.row]);
      place = within(OFF_COURSE_M, placeBetween(ruler, point, last.alongM, last.alongM + reachM));
    }
    if (place || distanceM[row] >= searchAtM) {
      place ??= searchCourse(ruler, point, pointAt(rows[step + 1]), last);
      searchAtM = distanceM[row] + SEARCH_EVERY_M;
    }
    if (place) {
      last = { row, alongM: place.alongM, sideM: place.sideM };
      matches.push(last);
    } else {
      lostM += distanceM[rows[step + 1]] - distanceM[row];
    }
  }
  return { matches, lostM };
}
