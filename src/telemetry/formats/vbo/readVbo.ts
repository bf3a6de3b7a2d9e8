import type { Pause } from '../../pause';
import type { Recording } from '../../recording';
import { convertInPlace, scaleInPlace } from '../arrays';
import { cleanRecording } from '../cleaning/cleanRecording';
import { lapsBetween } from '../cleaning/lapSpans';
import { endOf } from '../cleaning/timeline';
import { nearestWithTimeOfDay, unwrapMidnight } from '../dates';
import { findColumn, requireColumn } from '../tables/header';
import { readLog, tableStages, timeLog, type Log } from '../tables/readLog';
import type { Table } from '../tables/table';
import { raceBoboCrossingsMs } from './raceBoboCrossings';
import { statedStartMs, vboHeader, vboStartLine } from './vboHeader';

export function isVbo({ topText }: Table): boolean {
  return /\[column\s+names\]/i.test(topText) && /\[data\]/i.test(topText);
}

/** The time is the number hhmmss.ss, which loses its leading zero before 10:00. */
function timeOfDayMs(hhmmss: number): number {
  const hhmm = (hhmmss / 100) | 0;
  const minutes = ((hhmm / 100) | 0) * 60 + (hhmm % 100);
  return minutes * 60_000 + Math.round((hhmmss - hhmm * 100) * 1000);
}

/** Positions are in minutes of arc, and longitude counts west. */
async function convertUnits({ clockMs, lat, lon }: Log, pause: Pause): Promise<void> {
  await convertInPlace(clockMs, pause, timeOfDayMs);
  await unwrapMidnight(clockMs, pause);
  if (lat) await scaleInPlace(lat, 1 / 60, pause);
  if (lon) await scaleInPlace(lon, -1 / 60, pause);
}

export async function readVbo(table: Table, pause: Pause): Promise<Recording> {
  const { parsing, timing, cleaning } = tableStages(pause);
  const header = vboHeader(table);
  const roles = {
    clock: requireColumn(header, 'time'),
    lat: findColumn(header, 'lat', 'latitude'),
    lon: findColumn(header, 'long', 'lng', 'lon', 'longitude'),
    speed: findColumn(header, 'velocity', 'speed'),
    courseDeg: findColumn(header, 'heading'),
    satellites: findColumn(header, 'sats', 'satellites'),
  };
  const log = await readLog(table, header, roles, parsing);
  await convertUnits(log, timing);
  const timed = await timeLog(log, timing);
  const { zeroMs } = timed.timeline;

  const crossingsMs = /racebobo/i.test(table.topText) ? await raceBoboCrossingsMs(log, timing) : [];
  const loggerLaps = lapsBetween(
    crossingsMs.map((clockMs) => clockMs - zeroMs),
    endOf(timed.timeline),
  );
  const startedAt = new Date(nearestWithTimeOfDay(zeroMs, statedStartMs(table)));
  const recording = await cleanRecording(
    { ...timed, format: 'VBO', startedAt, loggerLaps, storedLine: null },
    cleaning,
  );

  const { gps } = recording;
  return {
    ...recording,
    storedLine: gps && vboStartLine(table, { lat: gps.lat[0], lon: gps.lon[0] }),
  };
}
