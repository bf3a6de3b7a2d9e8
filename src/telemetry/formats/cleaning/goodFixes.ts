import { median } from 'd3-array';
import type { Position } from '../../../../domain/records/circuit';
import { Failure } from '../../../lib/errors';
import { inSlices, stageOf, type Pause } from '../../pause';
import type { GpsTrack } from '../../recording';
import { convertInPlace, scaleInPlace, spreadRows } from '../arrays';
import { kmhPerUnit, pathSpeedKmh } from './speed';
import type { Timeline } from './timeline';

/** About 5 km, which takes in any circuit from its middle. */
const VENUE_DEG = 0.05;
/** About 50 m of GPS error, and then several times what a kart can cover. */
const JUMP_DEG = 0.0005;
const JUMP_DEG_PER_MS = 0.000004;
/** Faster than anything on a circuit, in any unit of speed. */
const IMPOSSIBLE_SPEED = 500;

/** GPS columns as the file has them. */
export interface RawFixes {
  timeline: Timeline;
  lat: Float64Array;
  lon: Float64Array;
  speed?: Float64Array;
  /** Empty when the file doesn't say. */
  speedUnit: string;
  courseDeg?: Float64Array;
  satellites?: Float64Array;
}

interface VenueFixes extends RawFixes {
  /** Where most of the fixes are. The first good one is near it. */
  venue: Position;
}

/** A receiver without a fix reports 0, 0. */
export function isOnEarth({ lat, lon }: Position): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && Math.hypot(lat, lon) > VENUE_DEG;
}

function venueOf(positions: Position[]): Position | null {
  const onEarth = positions.filter(isOnEarth);
  const lat = median(onEarth, (position) => position.lat);
  const lon = median(onEarth, (position) => position.lon);
  if (lat !== undefined && lon !== undefined) {
    // Indoors, some loggers repeat the last position that they knew.
    const everMoves = onEarth.some((position) => position.lat !== lat || position.lon !== lon);
    return everMoves ? { lat, lon } : null;
  }

  const strange = positions.filter((position) => Math.hypot(position.lat, position.lon) > 90);
  if (strange.length <= positions.length / 2) return null;
  throw new Failure(
    'invalid',
    `The positions in this file, such as ${strange[0].lat}, ${strange[0].lon}, aren’t degrees of latitude and longitude. Export it again, and don’t save it from a spreadsheet.`,
  );
}

/** Adds the good fixes among some of the timeline's rows to a track, and returns its new length. */
function extend(
  track: GpsTrack,
  length: number,
  raw: VenueFixes,
  from: number,
  to: number,
): number {
  const { timeMs, lat, lon, speedKmh, courseDeg } = track;
  const { lat: rawLat, lon: rawLon, speed, courseDeg: course, satellites, venue } = raw;
  const { rows, timeMs: rowTimesMs } = raw.timeline;
  let kept = length;
  let lastLat = kept ? lat[kept - 1] : venue.lat;
  let lastLon = kept ? lon[kept - 1] : venue.lon;
  let lastMs = kept ? timeMs[kept - 1] : 0;
  for (let n = from; n < to; n++) {
    const row = rows[n];
    const rowMs = rowTimesMs[n];
    const rowLat = rawLat[row];
    const rowLon = rawLon[row];
    const rowSpeed = speed ? speed[row] : 0;
    const northDeg = rowLat - lastLat;
    const eastDeg = rowLon - lastLon;
    const reachDeg = kept ? JUMP_DEG + JUMP_DEG_PER_MS * (rowMs - lastMs) : VENUE_DEG;
    const isInReach = northDeg * northDeg + eastDeg * eastDeg < reachDeg * reachDeg;
    const hasFix = rowLat !== 0 && satellites?.[row] !== 0;
    if (!(isInReach && hasFix && rowSpeed >= 0 && rowSpeed < IMPOSSIBLE_SPEED)) continue;

    timeMs[kept] = lastMs = rowMs;
    lat[kept] = lastLat = rowLat;
    lon[kept] = lastLon = rowLon;
    speedKmh[kept] = rowSpeed;
    if (course && courseDeg) courseDeg[kept] = compassDeg(course[row]) ?? courseDeg[kept - 1] ?? 0;
    kept++;
  }
  return kept;
}

async function trackOf(raw: VenueFixes, pause: Pause): Promise<GpsTrack> {
  const count = raw.timeline.rows.length;
  const [timeMs, lat, lon] = [0, 1, 2].map(() => new Float64Array(count));
  const speedKmh = new Float32Array(count);
  const courseDeg = raw.courseDeg ? new Float32Array(count) : null;
  let length = 0;
  await inSlices(count, pause, (from, to) => {
    length = extend({ timeMs, lat, lon, speedKmh, courseDeg }, length, raw, from, to);
  });
  return {
    timeMs: timeMs.subarray(0, length),
    lat: lat.subarray(0, length),
    lon: lon.subarray(0, length),
    speedKmh: speedKmh.subarray(0, length),
    courseDeg: courseDeg && courseDeg.subarray(0, length),
  };
}

/** Some files count from −180°, and some leave the course out at a standstill. */
function compassDeg(courseDeg: number): number | null {
  if (courseDeg >= 0 && courseDeg <= 360) return courseDeg;
  return courseDeg < 0 && courseDeg >= -360 ? courseDeg + 360 : null;
}

/** Leaves out rows without a fix and fixes that jump off the path. Null when none are left. */
export async function goodFixes(raw: RawFixes, pause: Pause): Promise<GpsTrack | null> {
  const positionAt = (row: number): Position => ({ lat: raw.lat[row], lon: raw.lon[row] });
  const someRows = spreadRows(raw.lat.length);
  const venue = venueOf(someRows.map(positionAt));
  if (!venue) return null;

  const [speed, courseDeg, satellites] = [raw.speed, raw.courseDeg, raw.satellites].map((column) =>
    someRows.some((row) => column?.[row]) ? column : undefined,
  );
  const live = { ...raw, speed, courseDeg, satellites, venue };
  const track = await trackOf(live, stageOf(pause, 0, 0.8));
  if (track.timeMs.length < 2) return null;

  const lastStage = stageOf(pause, 0.8, 1);
  if (speed) {
    const scale = kmhPerUnit(raw.speedUnit, track, track.speedKmh);
    await scaleInPlace(track.speedKmh, scale, lastStage);
  } else {
    await convertInPlace(track.speedKmh, lastStage, (_, fix) => pathSpeedKmh(track, fix));
  }
  return track;
}
