import type { Pause } from '../pause';
import type { Recording } from '../recording';
import { cleanRecording } from './cleaning/cleanRecording';
import { isoToMs, unwrapMidnight } from './dates';
import { asClock, dateOnClock, isTimeOfDay } from './tables/clock';
import {
  findColumn,
  findRow,
  headerAt,
  requireColumn,
  valuesAfter,
  type Header,
} from './tables/header';
import { readLog, tableStages, timeLog, type Roles } from './tables/readLog';
import type { Table } from './tables/table';

const TIME = ['time', 'timestamp', 'epoch', 'utc', 'utctime', 'datetime', 'elapsedtime'];
const LATITUDE = ['latitude', 'lat', 'gpslatitude', 'gpslat'];
const LONGITUDE = ['longitude', 'lon', 'lng', 'long', 'gpslongitude', 'gpslon'];
const SPEED = ['speed', 'gpsspeed', 'velocity'];
const LAP = ['lap', 'lapnumber'];

/** Any two of the main columns show what the file is meant to be, so a refusal can say what it lacks. */
function namesRowOf(table: Table): number {
  return findRow(table, (labels) => {
    const has = (names: string[]): boolean => names.some((name) => labels.includes(name));
    return [TIME, LATITUDE, LONGITUDE, SPEED, LAP].filter(has).length >= 2;
  });
}

export function isPlainCsv(table: Table): boolean {
  return namesRowOf(table) >= 0;
}

function rolesOf(header: Header): Roles {
  const lapNumber = findColumn(header, ...LAP);
  const isIndoors = lapNumber && !findColumn(header, ...LATITUDE, ...LONGITUDE);
  return {
    lat: isIndoors ? undefined : requireColumn(header, 'Latitude', ...LATITUDE),
    lon: isIndoors ? undefined : requireColumn(header, 'Longitude', ...LONGITUDE),
    clock: asClock(requireColumn(header, 'Time', ...TIME), ''),
    speed: findColumn(header, ...SPEED),
    courseDeg: findColumn(header, 'heading', 'course', 'bearing'),
    satellites: findColumn(header, 'satellites', 'sats'),
    lapNumber,
  };
}

/** The CSV for home-built loggers, which docs/formats.md describes. */
export async function readPlainCsv(table: Table, pause: Pause): Promise<Recording> {
  const { parsing, timing, cleaning } = tableStages(pause);
  const header = headerAt(table, namesRowOf(table));
  const roles = rolesOf(header);
  const log = await readLog(table, header, roles, parsing);
  if (isTimeOfDay(roles.clock)) await unwrapMidnight(log.clockMs, timing);
  const timed = await timeLog(log, timing);

  const startedAt =
    dateOnClock(timed.timeline.zeroMs) ??
    new Date(isoToMs(valuesAfter(table, 'started').join(' ')));
  return cleanRecording({ ...timed, format: 'Plain CSV', startedAt, storedLine: null }, cleaning);
}
