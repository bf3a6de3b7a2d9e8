import { median } from 'd3-array';
import { Failure } from '../../../lib/errors';
import { conversionFrom } from '../cleaning/units';
import { isoToMs } from '../dates';
import type { Column } from './header';

const ISO_TIME = /^\d{4}-\d\d-\d\d[T ]\d\d?:\d\d:\d\d/i;
const TIME_OF_DAY = /^(\d\d?:)?\d\d?:\d\d([.,]\d+)?$/;
/** Unix time passed these in 2001, and no run is as long. */
const UNIX_SECONDS = 1e9;
const UNIX_MS = 1e12;

function mostMatch({ firstCells }: Column, pattern: RegExp): boolean {
  return firstCells.filter((cell) => pattern.test(cell)).length > firstCells.length / 2;
}

export function isTimeOfDay(column: Column): boolean {
  return mostMatch(column, TIME_OF_DAY);
}

/** Reads `h:mm:ss.sss`, with or without the hours and the minutes. */
export function clockToMs(cell: string): number {
  const parts = cell.replace(',', '.').split(':');
  return Math.round(1000 * parts.reduce((seconds, part) => seconds * 60 + parseFloat(part), 0));
}

/** Null for a clock that doesn't count Unix time. */
export function dateOnClock(clockMs: number): Date | null {
  return clockMs > UNIX_MS ? new Date(clockMs) : null;
}

function msPerUnit(column: Column, usualUnit: string): number {
  const { name, firstCells, read } = column;
  const typical = median(firstCells, (cell) => read(cell));
  if (typical === undefined) {
    throw new Failure(
      'invalid',
      `“${firstCells[0]}” in the ${name} column isn’t a time that Kerbline reads. Use seconds, or a time such as 2026-05-17T09:30:00.040Z.`,
    );
  }
  const stated = conversionFrom(column.unit);
  if (stated.unit === 'ms') return stated.scale;
  if (typical > UNIX_MS) return 1;
  if (typical > UNIX_SECONDS || (column.unit || usualUnit) === 's') return 1000;
  throw new Failure(
    'invalid',
    `The ${name} column doesn’t say whether it counts seconds or milliseconds. Name it “Time (s)” or “Time (ms)”.`,
  );
}

/** A time column that reads as milliseconds. `usualUnit` is the format's, if it has one. */
export function asClock(column: Column, usualUnit: 's' | '' = 's'): Column {
  if (column.firstCells.length === 0) return column;
  if (mostMatch(column, ISO_TIME)) return { ...column, read: isoToMs };
  if (isTimeOfDay(column)) return { ...column, read: clockToMs };
  const { read } = column;
  const scale = msPerUnit(column, usualUnit);
  return { ...column, read: (cell) => Math.round(read(cell) * scale) };
}
