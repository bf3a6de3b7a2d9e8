import { median } from 'd3-array';
import { Failure } from '../../../lib/errors';
import { distanceBetweenM } from '../../geo';
import type { GpsTrack } from '../../recording';
import { spreadRows } from '../arrays';
import { conversionFrom } from './units';

/** Long enough to average out GPS noise, and short enough not to cut a hairpin. */
const HALF_CHORD_MS = 200;
const MAX_HALF_CHORD_FIXES = 10;
/** Below this, GPS noise is much of the movement. */
const MOVING_KMH = 15;
const MIN_MOVING_FIXES = 5;
/** The possible units are at least 60% apart. */
const UNIT_TOLERANCE = 0.2;
const POSSIBLE_UNITS = ['km/h', 'mph', 'm/s'];

type Path = Pick<GpsTrack, 'timeMs' | 'lat' | 'lon'>;

/** The speed at which the positions move around one fix. */
export function pathSpeedKmh({ timeMs, lat, lon }: Path, fix: number): number {
  const lastFix = timeMs.length - 1;
  const stepMs = fix < lastFix ? timeMs[fix + 1] - timeMs[fix] : timeMs[fix] - timeMs[fix - 1];
  const reach = Math.min(MAX_HALF_CHORD_FIXES, Math.ceil(HALF_CHORD_MS / stepMs));
  const from = Math.max(0, fix - reach);
  const to = Math.min(lastFix, fix + reach);
  const chordM = distanceBetweenM(
    { lat: lat[from], lon: lon[from] },
    { lat: lat[to], lon: lon[to] },
  );
  return (3600 * chordM) / (timeMs[to] - timeMs[from]);
}

function kmhPerUnitFromPath(path: Path, speeds: ArrayLike<number>): number {
  const ratios = spreadRows(path.timeMs.length)
    .map((fix) => ({ pathKmh: pathSpeedKmh(path, fix), logged: speeds[fix] }))
    .filter(({ pathKmh, logged }) => pathKmh > MOVING_KMH && logged > 0)
    .map(({ pathKmh, logged }) => pathKmh / logged);
  const ratio = median(ratios);
  // A kart that never moved is as slow in one unit as in another.
  if (ratio === undefined || ratios.length < MIN_MOVING_FIXES) return 1;

  const match = POSSIBLE_UNITS.map(conversionFrom).find(
    ({ scale }) => Math.abs(ratio / scale - 1) < UNIT_TOLERANCE,
  );
  if (match) return match.scale;
  throw new Failure(
    'invalid',
    'The speed in this file has no unit, and fits its GPS path in neither km/h, mph nor m/s. Name the unit in the column’s heading, as in “Speed (km/h)”.',
  );
}

/** What to multiply a path's speeds by: from the stated unit, or else from the whole path. */
export function kmhPerUnit(statedUnit: string, path: Path, speeds: ArrayLike<number>): number {
  const { unit, scale } = conversionFrom(statedUnit);
  if (unit === '') return kmhPerUnitFromPath(path, speeds);
  if (unit === 'km/h') return scale;
  throw new Failure(
    'invalid',
    `The speed in this file is in “${statedUnit}”. Export it in km/h, mph, m/s or knots.`,
  );
}
