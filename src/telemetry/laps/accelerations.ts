import { headingDeg, planeAround, RADIANS_PER_DEGREE, toPoint } from '../geo';
import type { GpsTrack } from '../recording';
import { GPS_GAP_MS, KMH_PER_MPS, positionOfFix, STANDING_KMH } from './drivenTrack';

/**
 * A change is measured from this long before a fix to this long after. That evens out a receiver's
 * noise, and is still well within a kart's shortest braking.
 */
const SMOOTHING_REACH_MS = 220;

const GRAVITY_MPS2 = 9.80665;
const G_PER_KMH_PER_MS = 1000 / KMH_PER_MPS / GRAVITY_MPS2;

/** For each fix, the two fixes between which its changes are measured. */
interface Windows {
  first: Int32Array;
  last: Int32Array;
}

/** A window takes in at least a fix's neighbours, but never reaches across a gap. */
function windowsOf(timeMs: Float64Array): Windows {
  const count = timeMs.length;
  const first = new Int32Array(count);
  const last = new Int32Array(count);
  for (let fix = 0, from = 0, to = 0; fix < count; fix++) {
    const nowMs = timeMs[fix];
    while (nowMs - timeMs[from] > SMOOTHING_REACH_MS) from++;
    while (to + 1 < count && timeMs[to + 1] - nowMs <= SMOOTHING_REACH_MS) to++;
    const widensBack = from === fix && fix > 0 && nowMs - timeMs[fix - 1] <= GPS_GAP_MS;
    const widensOn = to === fix && fix + 1 < count && timeMs[fix + 1] - nowMs <= GPS_GAP_MS;
    first[fix] = widensBack ? fix - 1 : from;
    last[fix] = widensOn ? fix + 1 : to;
  }
  return { first, last };
}

function courseOfPathDeg(gps: GpsTrack, { first, last }: Windows): Float32Array {
  const plane = planeAround(positionOfFix(gps, 0));
  const points = Array.from(gps.timeMs, (_, fix) => toPoint(plane, positionOfFix(gps, fix)));
  return Float32Array.from(points, (_, fix) => headingDeg(points[first[fix]], points[last[fix]]));
}

/** G at each fix. It comes from GPS, because an accelerometer's axes depend on its mounting. */
export function accelerationsOf(gps: GpsTrack): { lonG: Float32Array; latG: Float32Array } {
  const { timeMs, speedKmh } = gps;
  const windows = windowsOf(timeMs);
  const courseDeg = gps.courseDeg ?? courseOfPathDeg(gps, windows);
  const lonG = new Float32Array(timeMs.length);
  const latG = new Float32Array(timeMs.length);

  for (let fix = 0; fix < timeMs.length; fix++) {
    const first = windows.first[fix];
    const last = windows.last[fix];
    if (first === last) continue;
    const gPerKmh = G_PER_KMH_PER_MS / (timeMs[last] - timeMs[first]);
    lonG[fix] = (speedKmh[last] - speedKmh[first]) * gPerKmh;

    // A standing receiver's course is noise.
    if (speedKmh[first] <= STANDING_KMH || speedKmh[last] <= STANDING_KMH) continue;
    const turnDeg = ((courseDeg[last] - courseDeg[first] + 540) % 360) - 180;
    latG[fix] = speedKmh[fix] * turnDeg * RADIANS_PER_DEGREE * gPerKmh;
  }
  return { lonG, latG };
}
