import { sort, union } from 'd3-array';
import { Failure } from '../../../lib/errors';
import type { Pause } from '../../pause';
import type { Recording } from '../../recording';
import type { ZipMember } from '../archives/unzip';
import { cleanRecording } from '../cleaning/cleanRecording';
import { localDate } from '../dates';
import { checkLapCount } from '../limits';
import { headerAt, requireColumn, rowWith } from '../tables/header';
import { numberReader } from '../tables/numbers';
import { tableStages, timeLog } from '../tables/readLog';
import { readColumns } from '../tables/readColumns';
import { openTable, type Table } from '../tables/table';
import { readLapFiles } from './alfanoLapFiles';
import { chainLaps, type AlfanoLap } from './alfanoLog';

const LAP_FILE = /^LAP_(\d+)_.*\.csv$/i;
const SUMMARY_FILE = /^SN\d+_.*\.csv$/i;
const LINE_FILE = /^projection_orthogonale.*\.csv$/i;

export function isAlfanoMember(name: string): boolean {
  return [LAP_FILE, SUMMARY_FILE, LINE_FILE].some((pattern) => pattern.test(name));
}

export function isAlfanoZip(members: ZipMember[]): boolean {
  return members.some(({ name }) => LAP_FILE.test(name));
}

function summaryOf(members: ZipMember[]): Table {
  const [file, ...others] = members.filter(({ name }) => SUMMARY_FILE.test(name));
  if (others.length > 0) {
    throw new Failure('invalid', 'This zip holds several Alfano sessions. Export one at a time.');
  }
  const summary = file && openTable(file.bytes);
  if (summary && rowWith(summary, 'lap', 'timelap') >= 0) return summary;
  throw new Failure(
    'invalid',
    'This Alfano zip lacks the summary with its lap times. Export the whole session again.',
  );
}

async function lapTimesByNumber(summary: Table, pause: Pause): Promise<Map<number, number>> {
  const header = headerAt(summary, rowWith(summary, 'lap', 'timelap'));
  const columns = [requireColumn(header, 'lap'), requireColumn(header, 'time lap')];
  const [numbers, timesMs] = await readColumns(summary, header, columns, pause);
  checkLapCount(numbers.length);
  const laps = Array.from(numbers, (number, n): [number, number] => [number, timesMs[n]]);
  return new Map(laps.filter(([number, timeMs]) => number >= 0 && timeMs > 0));
}

function lapFilesOf(members: ZipMember[]): { number: number; bytes: Uint8Array }[] {
  const files = members
    .map(({ name, bytes }) => ({ number: Number(LAP_FILE.exec(name)?.[1]), bytes }))
    .filter(({ number }) => number >= 0);
  checkLapCount(files.length);
  return sort(files, ({ number }) => number);
}

/** A lap that the summary doesn't list is the in-lap. One without a file has no rows. */
function lapsOf(timesMs: Map<number, number>, rowCounts: Map<number, number>): AlfanoLap[] {
  let nextRow = 0;
  return sort(union(timesMs.keys(), rowCounts.keys())).map((number) => {
    const firstRow = nextRow;
    nextRow += rowCounts.get(number) ?? 0;
    return {
      firstRow,
      endRow: Math.max(firstRow, nextRow - 1),
      timeMs: timesMs.get(number) ?? null,
    };
  });
}

function storedLineOf(members: ZipMember[]): Recording['storedLine'] {
  const file = members.find(({ name }) => LINE_FILE.test(name));
  if (!file) return null;
  const [lat, lon, heading] = openTable(file.bytes).topRows.map((row) =>
    numberReader()(row[1] ?? ''),
  );
  return { lat, lon, heading: heading >= 0 && heading <= 360 ? heading : null };
}

export async function readAlfanoZip(members: ZipMember[], pause: Pause): Promise<Recording> {
  const { parsing, timing, cleaning } = tableStages(pause);
  const summary = summaryOf(members);
  const timesMs = await lapTimesByNumber(summary, () => pause(0));
  const files = lapFilesOf(members);
  const { log, rowCounts } = await readLapFiles(
    files.map(({ bytes }) => bytes),
    parsing,
  );

  const laps = lapsOf(timesMs, new Map(files.map(({ number }, n) => [number, rowCounts[n]])));
  const { clockMs, loggerLaps } = await chainLaps(log, laps, timing);
  const timed = await timeLog({ ...log, clockMs }, timing, 0);

  const [day, time] = summary.topRows[0];
  const startedAt = localDate(`${day} ${time}`, 'd-M-yyyy H:m');
  const storedLine = storedLineOf(members);
  return cleanRecording(
    { ...timed, format: 'Alfano zip', startedAt, loggerLaps, storedLine },
    cleaning,
  );
}
