import { distanceBetweenM } from '../../geo';
import { inSlices, type Pause } from '../../pause';
import type { LapSpan } from '../../recording';
import { convertInPlace } from '../arrays';
import { lapSpan } from '../cleaning/lapSpans';
import { findColumn, type Header } from '../tables/header';
import type { Log, Roles } from '../tables/readLog';

export const FIX_MS = 100;
/** Alfano's export slips in a made-up fix, halfway between two real ones, this often. */
const MADE_UP_FIX_EVERY = 257;
/** Below this, the way covered in one step is too short to tell the time by. */
const MOVING_KMH = 15;
const SHORTEST_STEP_MS = 10;
const LONGEST_STEP_MS = 1000;
/** Rows that fall shorter of their lap than this have a part missing, and aren't stretched. */
const MAX_STRETCH = 1.02;

/** The rows from `firstRow` up to `endRow`, which lies on the line unless the file ends first. */
export interface AlfanoLap {
  firstRow: number;
  endRow: number;
  /** Null where the file lists none, as for the in-lap. */
  timeMs: number | null;
}

export function alfanoRoles(header: Header): Omit<Roles, 'clock'> {
  return {
    lat: findColumn(header, 'lat'),
    lon: findColumn(header, 'lon'),
    speed: findColumn(header, 'speedgps'),
    courseDeg: findColumn(header, 'orientation'),
  };
}

/** How long the kart took between two rows, where their positions and speed can tell. */
function travelMs({ lat, lon, speed }: Log, from: number, to: number): number | undefined {
  if (!lat || !lon || !speed) return undefined;
  const speedKmh = speed[to];
  const wayM = distanceBetweenM({ lat: lat[from], lon: lon[from] }, { lat: lat[to], lon: lon[to] });
  const timeMs = (3600 * wayM) / speedKmh;
  return speedKmh > MOVING_KMH && timeMs < LONGEST_STEP_MS
    ? Math.max(SHORTEST_STEP_MS, timeMs)
    : undefined;
}

function isBesideMadeUpFix(labelMs: number): boolean {
  const place = (labelMs / FIX_MS) % MADE_UP_FIX_EVERY;
  return place === 1 || place === 2;
}

/** Writes each row's time since its lap began into `timesMs`, and returns that of the line. */
async function timeRows(
  log: Log,
  lap: AlfanoLap,
  timesMs: Float64Array,
  pause: Pause,
): Promise<number> {
  const { clockMs: labelsMs } = log;
  let fixRow = lap.firstRow;
  let errorMs = 0;
  await inSlices(timesMs.length, pause, (from, to) => {
    for (let n = from; n < to; n++) {
      const row = lap.firstRow + n;
      // The Excel export leaves out up to three rows before a lap's last one.
      const isUneven = row === lap.endRow - 1 || isBesideMadeUpFix(labelsMs[row]);
      if (isUneven && labelsMs[row] - labelsMs[fixRow] === FIX_MS) {
        errorMs += FIX_MS - (travelMs(log, fixRow, row) ?? FIX_MS);
      }
      if (labelsMs[row] % FIX_MS === 0) fixRow = row;
      timesMs[n] = labelsMs[row] - errorMs;
    }
  });
  return labelsMs[fixRow] - errorMs + (travelMs(log, fixRow, lap.endRow) ?? FIX_MS);
}

/**
 * Alfano labels each lap's rows from 0 in even steps, but the steps onto the line and beside a
 * made-up fix aren't even, which puts rows up to 0.3 s out. This times those steps by the way
 * covered, fits the rows to their lap's time, and chains the laps on one clock.
 */
export async function chainLaps(
  log: Log,
  laps: AlfanoLap[],
  pause: Pause,
): Promise<{ clockMs: Float64Array; loggerLaps: LapSpan[] }> {
  const clockMs = new Float64Array(log.clockMs.length).fill(NaN);
  const loggerLaps: LapSpan[] = [];
  let endMs = 0;
  for (const lap of laps) {
    const timesMs = clockMs.subarray(lap.firstRow, lap.endRow);
    const rowsMs = await timeRows(log, lap, timesMs, pause);
    const lapMs = lap.timeMs ?? (rowsMs || 0);
    const reachesLine = lap.endRow < clockMs.length && lapMs / rowsMs < MAX_STRETCH;
    const stretch = reachesLine ? lapMs / rowsMs : 1;
    const startMs = endMs;
    await convertInPlace(timesMs, pause, (timeMs) => Math.round(startMs + timeMs * stretch));
    endMs += lapMs;
    clockMs[lap.endRow] = Math.round(startMs + rowsMs * stretch);
    const isInLap = lap.timeMs === null && lap === laps.at(-1);
    loggerLaps.push(lapSpan(isInLap ? 'in' : 'full', startMs, endMs));
  }
  return { clockMs, loggerLaps };
}
