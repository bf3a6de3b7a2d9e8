import { Failure } from '../../../lib/errors';
import { stageOf, type Pause } from '../../pause';
import type { RawRecording } from '../cleaning/cleanRecording';
import { lapsFromNumbers } from '../cleaning/lapSpans';
import { isSensor } from '../cleaning/sensorNames';
import { timelineOf, type Timeline } from '../cleaning/timeline';
import { conversionFrom } from '../cleaning/units';
import { checkChannelCount } from '../limits';
import type { Column, Header } from './header';
import type { Heading } from './headings';
import { readColumns } from './readColumns';
import { restoreRpmThousands } from './rpmInThousands';
import type { Table } from './table';

/** Parsing the text is this much of the work of reading a table. */
const PARSING_SHARE = 0.85;
/** More rows than this behind the clock are a second run, which mustn't be dropped in silence. */
const MAX_RESTARTED_SHARE = 0.1;

const ROLES = ['lat', 'lon', 'speed', 'courseDeg', 'satellites', 'lapNumber', 'lapTime'] as const;
type Role = (typeof ROLES)[number];

/** What a format's columns mean. Any other column is a sensor, unless its name says otherwise. */
export interface Roles extends Partial<Record<Role, Column>> {
  /** Its `read` gives milliseconds. */
  clock: Column;
}

/** A table's numbers, one for each row. */
export interface Log extends Partial<Record<Role, Float64Array>> {
  clockMs: Float64Array;
  speedUnit: string;
  sensors: (Heading & { values: Float64Array })[];
}

/** Positions written as 45°30′N would otherwise read as a run without GPS. */
function checkReadable({ name, firstCells, read }: Column): void {
  const numbers = firstCells.filter((cell) => /\d/.test(cell));
  if (numbers.length === 0 || numbers.some((cell) => !Number.isNaN(read(cell)))) return;
  throw new Failure(
    'invalid',
    `“${numbers[0]}” in the ${name} column isn’t a number that Kerbline reads. Use plain numbers, such as -8.5.`,
  );
}

export async function readLog(
  table: Table,
  header: Header,
  roles: Roles,
  pause: Pause,
): Promise<Log> {
  const known = [roles.clock, ...ROLES.flatMap((role) => roles[role] ?? [])];
  const sensors = header.columns
    .filter(({ index }) => known.every((column) => column.index !== index))
    .filter(({ name, unit }) => isSensor(name, conversionFrom(unit).unit));
  known.forEach(checkReadable);
  checkChannelCount(sensors.length);
  await pause(0);
  const values = await readColumns(table, header, [...known, ...sensors], pause);

  const log: Log = {
    clockMs: values[0],
    speedUnit: roles.speed?.unit ?? '',
    sensors: sensors.map(({ name, unit }, n) => ({ name, unit, values: values[known.length + n] })),
  };
  for (const role of ROLES) {
    const column = roles[role];
    if (column) log[role] = values[known.indexOf(column)];
  }
  for (const sensor of log.sensors) {
    await restoreRpmThousands(sensor.name, sensor.values, stageOf(pause, 1, 1));
  }
  return log;
}

interface TimedLog extends Pick<RawRecording, 'fixes' | 'sensors' | 'loggerLaps'> {
  timeline: Timeline;
}

/** Puts a log's rows in order of time, from `startMs` on its clock or else from its first row. */
export async function timeLog(log: Log, pause: Pause, startMs?: number): Promise<TimedLog> {
  const { clockMs, lat, lon } = log;
  const timeline = await timelineOf(clockMs, stageOf(pause, 0, 0.5), startMs);
  if (timeline.restartedRows > clockMs.length * MAX_RESTARTED_SHARE) {
    throw new Failure(
      'invalid',
      'The time in this file starts again partway through. Export one whole run, with a time that keeps rising.',
    );
  }
  return {
    timeline,
    fixes: lat && lon ? { ...log, timeline, lat, lon } : null,
    sensors: log.sensors.map(({ name, unit, values }) => ({
      name,
      unit,
      read: () => ({ timeline, values }),
    })),
    loggerLaps: await lapsFromNumbers(log.lapNumber, timeline, stageOf(pause, 0.5, 1)),
  };
}

/** The three stages of reading any table, each with its share of the progress bar. */
export function tableStages(pause: Pause): Record<'parsing' | 'timing' | 'cleaning', Pause> {
  return {
    parsing: stageOf(pause, 0, PARSING_SHARE),
    timing: () => pause(PARSING_SHARE),
    cleaning: stageOf(pause, PARSING_SHARE, 1),
  };
}
