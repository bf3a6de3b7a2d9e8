import { median } from 'd3-array';
import { inSlices, type Pause } from '../../pause';
import type { Recording } from '../../recording';
import { convertInPlace, scaleInPlace, spreadRows } from '../arrays';
import { cleanRecording } from '../cleaning/cleanRecording';
import { kmhPerUnit } from '../cleaning/speed';
import { localDate } from '../dates';
import { checkLapCount } from '../limits';
import { asClock } from '../tables/clock';
import { headerAt, requireColumn, rowWith } from '../tables/header';
import { readLog, tableStages, timeLog, type Log } from '../tables/readLog';
import type { Table } from '../tables/table';
import { alfanoRoles, chainLaps, FIX_MS, type AlfanoLap } from './alfanoLog';

/** `Time` starts again with each lap, so a lap number later than this is a damaged row's. */
const LAP_START_MS = 500;

const namesRowOf = (table: Table): number => rowWith(table, 'lap', 'timelap', 'time');

export function isAlfanoCsv(table: Table): boolean {
  return namesRowOf(table) >= 0;
}

/** A lap's number and time are filled in only on its first row. */
async function lapsOf({ clockMs, lapNumber, lapTime }: Log, pause: Pause): Promise<AlfanoLap[]> {
  if (!lapNumber || !lapTime) return [];
  const firstRows: number[] = [];
  let current = NaN;
  await inSlices(clockMs.length, pause, (from, to) => {
    for (let row = from; row < to; row++) {
      const startsLap = clockMs[row] < LAP_START_MS && Number.isInteger(lapNumber[row]);
      if (!startsLap || lapNumber[row] === current) continue;
      current = lapNumber[row];
      firstRows.push(row);
    }
  });
  checkLapCount(firstRows.length);
  return firstRows.map((firstRow, n) => ({
    firstRow,
    endRow: firstRows[n + 1] ?? clockMs.length,
    timeMs: lapTime[firstRow] > 0 ? Math.round(1000 * lapTime[firstRow]) : null,
  }));
}

/** The export states no units, and at 100 Hz it makes up nine coarse positions after each fix. */
async function tidyGps(
  { clockMs, lat, lon, speed, speedUnit, courseDeg }: Log,
  pause: Pause,
): Promise<void> {
  if (!lat || !lon) return;
  if (speed) {
    const scale = kmhPerUnit(speedUnit, { timeMs: clockMs, lat, lon }, speed);
    await scaleInPlace(speed, scale, pause);
  }
  if (courseDeg && (median(spreadRows(lat.length), (row) => courseDeg[row] || null) ?? 0) > 360) {
    await scaleInPlace(courseDeg, 1 / 100, pause);
  }
  await convertInPlace(lat, pause, (value, row) => (clockMs[row] % FIX_MS === 0 ? value : NaN));
}

/** Only the file's name has the date, as in `…_301025_17H02_…`. */
function dateInName(fileName: string): Date | null {
  const [, day, hours, minutes] = /_(\d{6})_(\d\d)H(\d\d)/i.exec(fileName) ?? [];
  return day ? localDate(`${day} ${hours} ${minutes}`, 'ddMMyy H m') : null;
}

export async function readAlfanoCsv(
  table: Table,
  fileName: string,
  pause: Pause,
): Promise<Recording> {
  const { parsing, timing, cleaning } = tableStages(pause);
  const header = headerAt(table, namesRowOf(table));
  const roles = {
    ...alfanoRoles(header),
    clock: asClock(requireColumn(header, 'Time')),
    lapNumber: requireColumn(header, 'Lap'),
    lapTime: requireColumn(header, 'Time Lap'),
  };
  const log = await readLog(table, header, roles, parsing);
  await tidyGps(log, timing);
  const { clockMs, loggerLaps } = await chainLaps(log, await lapsOf(log, timing), timing);
  const timed = await timeLog({ ...log, clockMs, speedUnit: 'km/h' }, timing, 0);

  const startedAt = dateInName(fileName);
  return cleanRecording(
    { ...timed, format: 'Alfano CSV', startedAt, loggerLaps, storedLine: null },
    cleaning,
  );
}
