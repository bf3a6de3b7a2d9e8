import { Failure } from '../../../lib/errors';
import type { Pause } from '../../pause';
import { joinNumbers } from '../arrays';
import { checkSampleCount } from '../limits';
import type { Column, Header } from './header';
import { numberReader } from './numbers';
import { firstSlice, rowsIn, type Table } from './table';

/** More rows than this with too many values are a fault of the whole file, not damage. */
const MAX_OVERFULL_SHARE = 0.1;

function readColumn(rows: string[][], { index, read }: Column): Float64Array {
  const count = rows.length;
  const values = new Float64Array(count);
  // Nearly every cell is a plain number, and those are converted here without a call.
  const isPlain = read === numberReader('.');
  let lastCell = '';
  let value = read(lastCell);
  for (let row = 0; row < count; row++) {
    const cell = rows[row][index] ?? '';
    // A slow sensor repeats its value for many rows, and converting is the costly part.
    if (cell !== lastCell) value = (isPlain && +cell) || read(cell);
    values[row] = value;
    lastCell = cell;
  }
  return values;
}

/** A file that was cut off ends in part of a row, and so perhaps in part of a number. */
function withoutTornEnd(rows: string[][], width: number): string[][] {
  const isTorn = (rows.at(-1)?.length ?? 0) < Math.min(width, rows.at(-2)?.length ?? width);
  return isTorn ? rows.slice(0, -1) : rows;
}

function* slicesOfRows(table: Table, header: Header): Generator<[rows: string[][], done: number]> {
  const width = header.columns.length;
  let rows = table.topRows.slice(header.firstDataRow);
  let { rest } = table;
  while (rest.length > 0) {
    yield [rows, 1 - rest.length / table.rest.length];
    const slice = firstSlice(rest, table.newline);
    rows = rowsIn(slice, table, width);
    rest = rest.subarray(slice.length);
  }
  yield [withoutTornEnd(rows, width), 1];
}

function tooManyValues(): Failure {
  return new Failure(
    'invalid',
    'The rows of this file have more values than it has column names. If its numbers have decimal commas, save it with semicolons between the columns.',
  );
}

/** Reads some of a table's columns as numbers, from each row that has a value in the first. */
export async function readColumns(
  table: Table,
  header: Header,
  columns: Column[],
  pause: Pause,
): Promise<Float64Array[]> {
  const width = header.columns.length;
  const keyIndex = columns[0].index;
  const parts = columns.map((): Float64Array[] => []);
  let rowCount = 0;
  let overfullCount = 0;

  for (const [allRows, done] of slicesOfRows(table, header)) {
    const rows = allRows.filter((row) => {
      // Two rows run together when the end of the first is lost.
      const isOverfull = row.length > width && /^[+-]?\d/.test(row[width]);
      if (isOverfull) overfullCount++;
      return !isOverfull && row[keyIndex] && row[keyIndex] !== '\r';
    });
    rowCount += rows.length;
    checkSampleCount(rowCount * columns.length);
    columns.forEach((column, n) => parts[n].push(readColumn(rows, column)));
    await pause(done);
  }
  if (overfullCount > rowCount * MAX_OVERFULL_SHARE) throw tooManyValues();

  const values: Float64Array[] = [];
  for (const part of parts) {
    values.push(joinNumbers(part.splice(0)));
    await pause(1);
  }
  return values;
}
