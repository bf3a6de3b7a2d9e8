import { median } from 'd3-array';
import { RADIANS_PER_DEGREE } from '../../geo';
import { inSlices, stageOf, type Pause } from '../../pause';
import { convertInPlace, spreadRows } from '../arrays';
import { payloadLength, type XrkIndex } from './xrkIndex';

const FIX_BYTES = 56;
export const WEEK_MS = 604_800_000;
/** GPS time began on 6 January 1980, and has run 18 leap seconds ahead of UTC since 2017. */
export const GPS_EPOCH_MS = Date.UTC(1980, 0, 6) - 18_000;
/** The logger's clock drifts about 60 ms from GPS time in ten minutes. A jump is a fault. */
const CLOCK_DRIFT_SHARE = 0.0001;
const CLOCK_JUMP_MS = 500;

// The WGS 84 ellipsoid.
export const EQUATOR_RADIUS_CM = 637_813_700;
const FLATTENING = 1 / 298.257223563;
export const ECCENTRICITY_SQUARED = FLATTENING * (2 - FLATTENING);
const POLAR_RADIUS_CM = EQUATOR_RADIUS_CM * (1 - FLATTENING);
const POLAR_BULGE_CM = (POLAR_RADIUS_CM * ECCENTRICITY_SQUARED) / (1 - ECCENTRICITY_SQUARED);
const EQUATOR_BULGE_CM = EQUATOR_RADIUS_CM * ECCENTRICITY_SQUARED;
export const KMH_PER_CM_S = 0.036;

interface Motion {
  lat: Float64Array;
  lon: Float64Array;
  speed: Float64Array;
  courseDeg: Float64Array;
}

interface XrkGps extends Motion {
  clockMs: Float64Array;
  /** The UTC time at which the logger's clock read 0. */
  poweredOnAtMs: number;
}

/** Fix types 2 to 4 have a position. Records of nothing but zeros occur with any type. */
function hasFix(index: XrkIndex, at: number): boolean {
  const { bytes, view } = index;
  if (payloadLength(index, at) < FIX_BYTES) return false;
  return bytes[at + 14] >= 2 && bytes[at + 14] <= 4 && view.getInt32(at + 16, true) !== 0;
}

/** The receiver gives position and velocity from the Earth's centre. This is Bowring's formula. */
function readMotion(view: DataView, at: number, motion: Motion, row: number): void {
  const x = view.getInt32(at + 16, true);
  const y = view.getInt32(at + 20, true);
  const z = view.getInt32(at + 24, true);
  const fromAxis = Math.sqrt(x * x + y * y);
  const angle = Math.atan2(z * EQUATOR_RADIUS_CM, fromAxis * POLAR_RADIUS_CM);
  const lat = Math.atan2(
    z + POLAR_BULGE_CM * Math.sin(angle) ** 3,
    fromAxis - EQUATOR_BULGE_CM * Math.cos(angle) ** 3,
  );
  motion.lat[row] = lat / RADIANS_PER_DEGREE;
  motion.lon[row] = Math.atan2(y, x) / RADIANS_PER_DEGREE;

  const vx = view.getInt32(at + 32, true);
  const vy = view.getInt32(at + 36, true);
  const vz = view.getInt32(at + 40, true);
  const east = (x * vy - y * vx) / fromAxis;
  const north = Math.cos(lat) * vz - (Math.sin(lat) * (x * vx + y * vy)) / fromAxis;
  motion.speed[row] = KMH_PER_CM_S * Math.sqrt(vx * vx + vy * vy + vz * vz);
  motion.courseDeg[row] = Math.atan2(east, north) / RADIANS_PER_DEGREE;
}

/** How far the logger's clock is ahead at the first fix that agrees with most of the others. */
function firstLeadMs(view: DataView, fixesAt: number[], gpsMsAt: (at: number) => number): number {
  const leadMsAt = (at: number): number => view.getInt32(at, true) - gpsMsAt(at);
  const someFixesAt = spreadRows(fixesAt.length).map((row) => fixesAt[row]);
  const usualMs = median(someFixesAt, leadMsAt) ?? 0;
  const driftMs = CLOCK_DRIFT_SHARE * (median(someFixesAt, gpsMsAt) ?? 0);
  const firstAt = fixesAt.find((at) => Math.abs(leadMsAt(at) - usualMs) <= CLOCK_JUMP_MS + driftMs);
  return firstAt === undefined ? usualMs : leadMsAt(firstAt);
}

/** The logger's time of each fix. Where that is corrupt, it is rebuilt from the time of week. */
async function readClock(view: DataView, fixesAt: number[], pause: Pause): Promise<Float64Array> {
  const firstOfWeekMs = view.getUint32(fixesAt[0] + 4, true);
  const gpsMsAt = (at: number): number => {
    const elapsedMs = view.getUint32(at + 4, true) - firstOfWeekMs;
    return elapsedMs < -WEEK_MS / 2 ? elapsedMs + WEEK_MS : elapsedMs;
  };
  let leadMs = firstLeadMs(view, fixesAt, gpsMsAt);

  const clockMs = new Float64Array(fixesAt.length);
  await convertInPlace(clockMs, pause, (_, row) => {
    const gpsMs = gpsMsAt(fixesAt[row]);
    const ownLeadMs = view.getInt32(fixesAt[row], true) - gpsMs;
    if (Math.abs(ownLeadMs - leadMs) <= CLOCK_JUMP_MS) leadMs = ownLeadMs;
    return gpsMs + leadMs;
  });
  return clockMs;
}

function utcMsAt(view: DataView, at: number): number {
  return GPS_EPOCH_MS + view.getUint16(at + 12, true) * WEEK_MS + view.getUint32(at + 4, true);
}

async function findFixes(index: XrkIndex, pause: Pause): Promise<number[]> {
  const payloadsAt = index.payloadsAt.get('GPS') ?? index.payloadsAt.get('GPS1') ?? [];
  const fixesAt: number[] = [];
  await inSlices(payloadsAt.length, pause, (from, to) => {
    for (let n = from; n < to; n++) if (hasFix(index, payloadsAt[n])) fixesAt.push(payloadsAt[n]);
  });
  return fixesAt;
}

export async function xrkGps(index: XrkIndex, pause: Pause): Promise<XrkGps | null> {
  const { view } = index;
  const fixesAt = await findFixes(index, stageOf(pause, 0, 0.1));
  if (fixesAt.length === 0) return null;

  const clockMs = await readClock(view, fixesAt, stageOf(pause, 0.1, 0.3));
  const column = (): Float64Array => new Float64Array(fixesAt.length);
  const motion = { lat: column(), lon: column(), speed: column(), courseDeg: column() };
  await inSlices(fixesAt.length, stageOf(pause, 0.3, 1), (from, to) => {
    for (let row = from; row < to; row++) readMotion(view, fixesAt[row], motion, row);
  });

  // A receiver may not know the week yet at its first fixes.
  const middle = Math.floor(fixesAt.length / 2);
  return { ...motion, clockMs, poweredOnAtMs: utcMsAt(view, fixesAt[middle]) - clockMs[middle] };
}
