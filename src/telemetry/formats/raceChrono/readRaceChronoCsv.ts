import type { Pause } from '../../pause';
import type { Recording } from '../../recording';
import { cleanRecording } from '../cleaning/cleanRecording';
import { asClock, dateOnClock } from '../tables/clock';
import {
  findColumn,
  findRow,
  headerOf,
  requireColumn,
  type Column,
  type Header,
} from '../tables/header';
import { headingOf, isDataRow, type Heading } from '../tables/headings';
import { readLog, tableStages, timeLog } from '../tables/readLog';
import type { Table } from '../tables/table';

const LEFT_OUT: Heading = { name: '', unit: '' };

function namesRowOf(table: Table): number {
  return findRow(
    table,
    (labels) =>
      labels.some((label) => /^time(stamp)?$/.test(label)) &&
      labels.some((label) => /^lap(number)?$/.test(label)),
  );
}

export function isRaceChronoCsv(table: Table): boolean {
  return /racechrono/i.test(table.topText) && namesRowOf(table) >= 0;
}

/** Speed occurs once for each source, and only that from GPS is wanted. */
function fromSource(heading: Heading, source: string): Heading {
  const isOtherSpeed = /^speed$/i.test(heading.name) && !/^$|gps/i.test(source);
  return isOtherSpeed || /calc/i.test(source) ? LEFT_OUT : heading;
}

/** Version 3 has rows of names, units and sources. Version 2 has one row, of `Speed (m/s) *calc`. */
function raceChronoHeader(table: Table): Header {
  const { topRows } = table;
  const namesRow = namesRowOf(table);
  let row = namesRow + 1;
  const units = isDataRow(topRows[row]) ? [] : topRows[row++];
  const sources = topRows[row]?.some((cell) => /^(\d+: *[a-z]|calc)/i.test(cell))
    ? topRows[row++]
    : [];

  const headings = topRows[namesRow].map((cell, index) => {
    const [text, source = sources[index] ?? ''] = cell.split('*');
    const heading = units.length > 0 ? { name: text, unit: units[index] ?? '' } : headingOf(text);
    return fromSource(heading, source);
  });
  return headerOf(table, headings, row);
}

/** The lap number is empty outside laps. */
function emptyAsZero(column: Column): Column {
  return { ...column, read: (cell) => column.read(cell) || 0 };
}

export async function readRaceChronoCsv(table: Table, pause: Pause): Promise<Recording> {
  const { parsing, timing, cleaning } = tableStages(pause);
  const header = raceChronoHeader(table);
  const roles = {
    clock: asClock(requireColumn(header, 'timestamp', 'time')),
    lapNumber: emptyAsZero(requireColumn(header, 'lap_number', 'lap')),
    lat: findColumn(header, 'latitude'),
    lon: findColumn(header, 'longitude'),
    speed: findColumn(header, 'speed'),
    courseDeg: findColumn(header, 'bearing'),
  };
  const timed = await timeLog(await readLog(table, header, roles, parsing), timing);
  const startedAt = dateOnClock(timed.timeline.zeroMs);
  return cleanRecording(
    { ...timed, format: 'RaceChrono CSV', startedAt, storedLine: null },
    cleaning,
  );
}
