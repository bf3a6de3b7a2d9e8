import { stageOf, type Pause } from '../../pause';
import { convertInPlace, joinNumbers } from '../arrays';
import { labelOf } from '../cleaning/sensorNames';
import { damagedArchive } from '../archives/unzip';
import { checkSampleCount } from '../limits';
import { headerAt, rowWith, type Column } from '../tables/header';
import { readLog, type Log } from '../tables/readLog';
import { openTable } from '../tables/table';
import { alfanoRoles, FIX_MS } from './alfanoLog';

const TIME_AND_GPS_COLUMNS = 5;

/** A lap file holds whole numbers: a value is `(number - zero) / perUnit`. */
const SCALES: [labels: RegExp, perUnit: number, zero: number][] = [
  [/^(lat|lon)$/, 1e6, 0],
  [/^(speed\w+|t\d)$/, 10, 0],
  [/^orientation$/, 100, 0],
  [/^gf[xyz]$/, 100, 1000],
];

function inRealUnits(column: Column): Column {
  const [, perUnit = 1, zero = 0] =
    SCALES.find(([labels]) => labels.test(labelOf(column.name))) ?? [];
  return { ...column, read: (cell) => (column.read(cell) - zero) / perUnit };
}

async function readLapFile(bytes: Uint8Array, pause: Pause): Promise<Log> {
  const table = openTable(bytes);
  if (rowWith(table, 'partiel') !== 0) throw damagedArchive();
  const { columns, firstDataRow } = headerAt(table, 0);
  const header = { columns: columns.map(inRealUnits), firstDataRow };
  // There is no time column, so the first column holds its place and the rows are counted.
  const log = await readLog(table, header, { ...alfanoRoles(header), clock: columns[0] }, pause);
  await convertInPlace(log.clockMs, stageOf(pause, 1, 1), (_, row) => row * FIX_MS);
  return log;
}

function joinLogs(logs: Log[]): Log {
  const join = (columnOf: (log: Log) => Float64Array | undefined): Float64Array =>
    joinNumbers(logs.map((log) => columnOf(log) ?? new Float64Array(log.clockMs.length).fill(NaN)));
  return {
    clockMs: join((log) => log.clockMs),
    lat: join((log) => log.lat),
    lon: join((log) => log.lon),
    speed: join((log) => log.speed),
    speedUnit: 'km/h',
    courseDeg: join((log) => log.courseDeg),
    sensors: logs[0].sensors.map(({ name, unit }) => ({
      name,
      unit,
      values: join((log) => log.sensors.find((sensor) => sensor.name === name)?.values),
    })),
  };
}

/** The rows of all these lap files as one log, and how many came from each. */
export async function readLapFiles(
  files: Uint8Array[],
  pause: Pause,
): Promise<{ log: Log; rowCounts: number[] }> {
  const logs: Log[] = [];
  let sampleCount = 0;
  for (const [n, bytes] of files.entries()) {
    logs.push(await readLapFile(bytes, stageOf(pause, n / files.length, (n + 1) / files.length)));
    sampleCount += logs[n].clockMs.length * (TIME_AND_GPS_COLUMNS + logs[0].sensors.length);
    checkSampleCount(sampleCount);
  }
  return { log: joinLogs(logs), rowCounts: logs.map((log) => log.clockMs.length) };
}
