import { bisectLeft, bisectRight } from 'd3-array';
import type { GpsTrack, LapSpan } from '../recording';
import { CARRY_ON_MS, endOfLapMs } from './coverage';
import { GPS_GAP_MS } from './drivenTrack';

/** Keeps every fix of a 25 Hz receiver. Files with more rows only interpolate between fixes. */
const SHORTEST_STEP_MS = 35;

/** Between a slow receiver's fixes, rows are about this far apart, for the sake of the other sensors. */
const USUAL_STEP_MS = 100;

/** A lap with a long stop in it gets fewer rows a second, which keeps its file small. */
const MOST_ROWS = 4000;

/** Smoothing at the lap's ends needs the fixes of this long before and after it. */
const MARGIN_MS = 1000;

/** The lap's fixes and a few on either side, at up to 25 a second. */
export function fixesAround(gps: GpsTrack, lap: LapSpan): GpsTrack {
  const { timeMs } = gps;
  const first = Math.max(0, bisectRight(timeMs, lap.startMs - MARGIN_MS) - 1);
  const last = bisectLeft(timeMs, endOfLapMs(lap) + MARGIN_MS, 0, timeMs.length - 1);
  const stepMs = Math.max(SHORTEST_STEP_MS, lap.timeMs / MOST_ROWS);
  const kept: number[] = [];
  for (let fix = first, dueMs = -Infinity; fix <= last; fix++) {
    if (timeMs[fix] < dueMs && fix < last) continue;
    kept.push(fix);
    dueMs = timeMs[fix] + stepMs;
  }

  function keptOf(values: ArrayLike<number>): Float64Array {
    const result = new Float64Array(kept.length);
    for (let row = 0; row < kept.length; row++) result[row] = values[kept[row]];
    return result;
  }
  return {
    timeMs: keptOf(timeMs),
    lat: keptOf(gps.lat),
    lon: keptOf(gps.lon),
    speedKmh: new Float32Array(keptOf(gps.speedKmh)),
    courseDeg: gps.courseDeg && new Float32Array(keptOf(gps.courseDeg)),
  };
}

/** Whole milliseconds into the lap: its two ends, as far as the fixes reach, and each fix. */
export function rowTimesMs({ timeMs }: GpsTrack, lap: LapSpan): Float64Array {
  const fixesMs = timeMs.map((atMs) => Math.round(atMs - lap.startMs));
  const rowsMs = fixesMs[0] <= CARRY_ON_MS ? [0] : [fixesMs[0]];
  const usualStepMs = Math.max(USUAL_STEP_MS, lap.timeMs / MOST_ROWS);
  for (let fix = 1; fix < fixesMs.length; fix++) {
    const stepMs = fixesMs[fix] - fixesMs[fix - 1];
    const parts = stepMs > GPS_GAP_MS ? 1 : Math.max(1, Math.floor(stepMs / usualStepMs));
    for (let part = 1; part <= parts; part++) {
      const rowMs = fixesMs[fix - 1] + Math.round((stepMs * part) / parts);
      if (rowMs > 0 && rowMs < lap.timeMs) rowsMs.push(rowMs);
    }
  }
  if (fixesMs[fixesMs.length - 1] >= lap.timeMs - CARRY_ON_MS) rowsMs.push(lap.timeMs);
  return new Float64Array(rowsMs);
}
