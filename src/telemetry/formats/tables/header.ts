import { Failure } from '../../../lib/errors';
import { labelOf } from '../cleaning/sensorNames';
import { decimalMarkOf, numberReader, type CellReader } from './numbers';
import type { Table } from './table';

/** More rows than any format has above its column names. */
const MAX_PREAMBLE_ROWS = 400;
const SAMPLE_ROWS = 20;

export interface Heading {
  name: string;
  unit: string;
}

export interface Column extends Heading {
  index: number;
  /** The first few of its cells that aren't empty. */
  firstCells: string[];
  read: CellReader;
}

export interface Header {
  columns: Column[];
  /** Counted in the table's `topRows`. */
  firstDataRow: number;
}

const startsWithNumber = (cell: string): boolean => /^[+\-−]?[.,]?\d/.test(cell);

export function isDataRow(row: string[] | undefined): boolean {
  const cells = row?.filter(Boolean) ?? [];
  return cells.filter(startsWithNumber).length >= cells.length / 2;
}

/** The first of the top rows whose labels pass `test`, or −1. */
export function findRow({ topRows }: Table, test: (labels: string[]) => boolean): number {
  return topRows
    .slice(0, MAX_PREAMBLE_ROWS)
    .findIndex(
      (row) => !startsWithNumber(row.find(Boolean) ?? '') && test(row.filter(Boolean).map(labelOf)),
    );
}

/** The first of the top rows that has all of these labels, or −1. */
export function rowWith(table: Table, ...wanted: string[]): number {
  return findRow(table, (labels) => wanted.every((label) => labels.includes(label)));
}

/** The cells that follow a key, in a row such as `Date,2026-05-17`. */
export function valuesAfter(table: Table, key: string): string[] {
  const row = findRow(table, (labels) => labels[0] === key);
  return row < 0 ? [] : table.topRows[row].filter(Boolean).slice(1);
}

/** Splits “Speed (km/h)” or “Speed [km/h]”. */
export function headingOf(cell: string): Heading {
  const [brackets = '', unit = ''] = /[([]([^()[\]]*)[)\]]/.exec(cell) ?? [];
  return { name: cell.replace(brackets, '').trim(), unit: unit.trim() };
}

/** A column that doesn't show its own decimal mark takes that of the others. */
export function headerOf(table: Table, headings: Heading[], firstDataRow: number): Header {
  const rows = table.topRows.slice(firstDataRow, firstDataRow + SAMPLE_ROWS);
  const tableMark = decimalMarkOf(rows.flat());
  const columns = headings.map((heading, index) => {
    const firstCells = rows.map((row) => row[index]).filter(Boolean);
    return {
      ...heading,
      index,
      firstCells,
      read: numberReader(decimalMarkOf(firstCells) ?? tableMark),
    };
  });
  return { columns, firstDataRow };
}

/** The header of a table whose data follows one row of headings. */
export function headerAt(table: Table, namesRow: number): Header {
  return headerOf(table, table.topRows[namesRow].map(headingOf), namesRow + 1);
}

/** The column with the first of these labels that the header has. */
export function findColumn({ columns }: Header, ...labels: string[]): Column | undefined {
  const own = columns.map((column) => labelOf(column.name));
  const label = labels.find((candidate) => own.includes(candidate));
  return label === undefined ? undefined : columns[own.indexOf(label)];
}

export function requireColumn(header: Header, name: string, ...otherLabels: string[]): Column {
  const column = findColumn(header, labelOf(name), ...otherLabels);
  if (column) return column;
  throw new Failure('invalid', `This file has no “${name}” column. Export it again with one.`);
}
