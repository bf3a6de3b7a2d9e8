import { pairs } from 'd3-array';
import type { Pause } from '../../pause';
import type { LapSpan, Recording } from '../../recording';
import { cleanRecording, nothingRecorded } from '../cleaning/cleanRecording';
import { lapsBetween } from '../cleaning/lapSpans';
import { endOf } from '../cleaning/timeline';
import { spelledDate } from '../dates';
import { asClock } from '../tables/clock';
import {
  findColumn,
  findRow,
  headerOf,
  requireColumn,
  rowWith,
  valuesAfter,
  type Header,
} from '../tables/header';
import { isDataRow } from '../tables/headings';
import { readLog, tableStages, timeLog } from '../tables/readLog';
import type { Table } from '../tables/table';

/** Rows that go on this long after the last marker show that it was a crossing. */
const AFTER_CROSSING_MS = 2000;

export function isAimCsv(table: Table): boolean {
  return rowWith(table, 'format', 'aimcsvfile') >= 0;
}

function countsTheColumns(row: string[] = []): boolean {
  const numbers = row.filter(Boolean).map(Number);
  return numbers.length > 1 && pairs(numbers).every(([left, right]) => right === left + 1);
}

/** Names, then units. Race Studio 2 has the names twice, and numbers the columns after the units. */
function aimHeader(table: Table): Header {
  const { topRows } = table;
  // The other row that starts with "Time" holds the time of day.
  const namesRow = findRow(
    table,
    (labels) =>
      labels.includes('time') && labels.filter((label) => /^[a-z]{3}/.test(label)).length > 1,
  );
  if (namesRow < 0) throw nothingRecorded();

  const names = topRows[namesRow];
  let row = namesRow + 1;
  if (topRows[row]?.find(Boolean) === names.find(Boolean)) row++;
  const units = isDataRow(topRows[row]) ? [] : topRows[row++];
  if (countsTheColumns(topRows[row])) row++;
  const headings = names.map((name, index) => ({ name, unit: units[index] ?? '' }));
  return headerOf(table, headings, row);
}

/** The markers are running seconds, in one cell or in many. The last ends the recording. */
function lapsOf(table: Table, lastRowMs: number): LapSpan[] {
  const numbers =
    valuesAfter(table, 'beaconmarkers')
      .join(' ')
      .match(/\d+([.,]\d+)?/g) ?? [];
  const markersMs = numbers.map((marker) => 1000 * Number(marker.replace(',', '.')));
  const lastMs = markersMs.at(-1);
  if (lastMs === undefined || pairs(markersMs).some(([left, right]) => right < left)) return [];
  if (lastRowMs > lastMs + AFTER_CROSSING_MS) return lapsBetween(markersMs, lastRowMs);
  return lapsBetween(markersMs.slice(0, -1), lastMs);
}

export async function readAimCsv(table: Table, pause: Pause): Promise<Recording> {
  const { parsing, timing, cleaning } = tableStages(pause);
  const header = aimHeader(table);
  // "GPS Heading" is left out: Race Studio resamples it the long way round when it passes south.
  const roles = {
    clock: asClock(requireColumn(header, 'Time')),
    lat: findColumn(header, 'gpslatitude'),
    lon: findColumn(header, 'gpslongitude'),
    speed: findColumn(header, 'gpsspeed'),
  };
  const log = await timeLog(await readLog(table, header, roles, parsing), timing, 0);

  const [day, time] = ['date', 'time'].map((key) => valuesAfter(table, key).join(' '));
  const loggerLaps = lapsOf(table, endOf(log.timeline));
  const startedAt = spelledDate(day, time);
  return cleanRecording(
    { ...log, format: 'AiM CSV', startedAt, loggerLaps, storedLine: null },
    cleaning,
  );
}
