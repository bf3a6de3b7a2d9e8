import type { Pause } from '../pause';
import type { LapSpan, Recording } from '../recording';
import { cleanRecording } from './cleaning/cleanRecording';
import { lapsBetween } from './cleaning/lapSpans';
import { endOf } from './cleaning/timeline';
import { isoToMs } from './dates';
import { asClock, clockToMs, dateOnClock } from './tables/clock';
import { findColumn, headerAt, requireColumn, rowWith, valuesAfter } from './tables/header';
import { readLog, tableStages, timeLog } from './tables/readLog';
import type { Table } from './tables/table';

/** The Lap column can be one row late at each end of a lap, and rows are at most 100 ms apart. */
const SAME_LAP_MS = 200;

const namesRowOf = (table: Table): number => rowWith(table, 'record', 'time', 'latitude');

export function isRaceBoxCsv(table: Table): boolean {
  return namesRowOf(table) >= 0;
}

/** Rows such as `Lap 1, 33.821` above the names time the laps more finely than the Lap column. */
function withListedTimes(laps: LapSpan[], preamble: string[][], endMs: number): LapSpan[] {
  const listedMs = preamble
    .filter(([key]) => /^lap \d+$/i.test(key))
    .map(([, time = '']) => clockToMs(time));
  const between = laps.slice(1, -1);
  // The list can begin with the out-lap.
  const timesMs = [listedMs, listedMs.slice(1)].find((candidatesMs) =>
    between.every(
      (lap, n) => lap.kind === 'full' && Math.abs(lap.timeMs - candidatesMs[n]) <= SAME_LAP_MS,
    ),
  );
  if (between.length === 0 || !timesMs) return laps;

  const crossingsMs = [between[0].startMs];
  between.forEach((_, n) => crossingsMs.push(crossingsMs[n] + timesMs[n]));
  return lapsBetween(crossingsMs, endMs);
}

export async function readRaceBoxCsv(table: Table, pause: Pause): Promise<Recording> {
  const { parsing, timing, cleaning } = tableStages(pause);
  const namesRow = namesRowOf(table);
  const header = headerAt(table, namesRow);
  const roles = {
    clock: asClock(requireColumn(header, 'Time')),
    lat: requireColumn(header, 'Latitude'),
    lon: requireColumn(header, 'Longitude'),
    speed: findColumn(header, 'speed', 'kph', 'mph'),
    courseDeg: findColumn(header, 'heading'),
    lapNumber: findColumn(header, 'lap'),
  };
  const timed = await timeLog(await readLog(table, header, roles, parsing), timing);

  const preamble = table.topRows.slice(0, namesRow);
  const loggerLaps = withListedTimes(timed.loggerLaps, preamble, endOf(timed.timeline));
  const startedAt =
    dateOnClock(timed.timeline.zeroMs) ??
    new Date(isoToMs(valuesAfter(table, 'dateutc').join(' ')));
  return cleanRecording(
    { ...timed, format: 'RaceBox CSV', startedAt, loggerLaps, storedLine: null },
    cleaning,
  );
}
