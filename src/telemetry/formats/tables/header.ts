import { Failure } from '../../../lib/errors';
import { labelOf } from '../cleaning/sensorNames';
import { headingOf, isDataRow, type Heading } from './headings';
import { decimalMarkOf, numberReader, type CellReader } from './numbers';
import type { Table } from './table';

const SAMPLE_ROWS = 20;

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

/** The first of the top rows whose labels pass `test`, or −1. */
export function findRow({ topLabels }: Table, test: (labels: string[]) => boolean): number {
  return topLabels.findIndex(test);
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

/** The header of a table with one row of headings, and perhaps one of units under it. */
export function headerAt(table: Table, namesRow: number): Header {
  const [names, next] = table.topRows.slice(namesRow, namesRow + 2);
  const units = isDataRow(next) || next[0] === names[0] ? [] : next;
  const headings = names
    .map(headingOf)
    .map(({ name, unit }, index) => ({ name, unit: unit || (units[index] ?? '') }));
  return headerOf(table, headings, namesRow + (units.length > 0 ? 2 : 1));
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
