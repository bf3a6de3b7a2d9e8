import { max, median, range } from 'd3-array';
import type { Position } from '../../../domain/records/circuit';
import type { GpsTrack, Recording } from '../recording';
import { DRIVING_KMH } from './drivenTrack';

/** Enough to see every lap of a long day, and few enough to take a few milliseconds. */
const MOST_FIXES = 2000;

/** Cuts the map into cells of about 50 m. */
const CELLS_PER_DEGREE = 2000;

/** A winding track passes through one cell up to this often in a lap. */
const MOST_PASSES_A_LAP = 4;

function spreadFixes({ timeMs }: GpsTrack): number[] {
  return range(0, timeMs.length, Math.ceil(timeMs.length / MOST_FIXES));
}

/**
 * Fixes from the places that the kart drove through most often, in order of time. That leaves out
 * the paddock, stray fixes, and the road home with the logger still on.
 */
export function fixesOnTrack(gps: GpsTrack): number[] {
  const arrivalsByCell = new Map<string, number[]>();
  let lastCell = '';
  for (const fix of spreadFixes(gps)) {
    const row = Math.round(gps.lat[fix] * CELLS_PER_DEGREE);
    const column = Math.round(gps.lon[fix] * CELLS_PER_DEGREE);
    const cell = `${row} ${column}`;
    if (cell === lastCell || gps.speedKmh[fix] < DRIVING_KMH) continue;
    arrivalsByCell.set(cell, [...(arrivalsByCell.get(cell) ?? []), fix]);
    lastCell = cell;
  }
  const cells = [...arrivalsByCell.values()];
  const mostArrivals = max(cells, (arrivals) => arrivals.length) ?? 0;
  return cells
    .filter((arrivals) => arrivals.length * MOST_PASSES_A_LAP >= mostArrivals)
    .flat()
    .sort((a, b) => a - b);
}

/** A position amid the track where the recording was made. Null without GPS. */
export function centreOf({ gps }: Recording): Position | null {
  if (!gps) return null;
  const onTrack = fixesOnTrack(gps);
  const fixes = onTrack.length > 0 ? onTrack : spreadFixes(gps);
  const lat = median(fixes, (fix) => gps.lat[fix]);
  const lon = median(fixes, (fix) => gps.lon[fix]);
  return lat === undefined || lon === undefined ? null : { lat, lon };
}
