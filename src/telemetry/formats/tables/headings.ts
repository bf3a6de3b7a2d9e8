import { labelOf } from '../cleaning/sensorNames';
import { knownConversion } from '../cleaning/units';

export interface Heading {
  name: string;
  unit: string;
}

/** Splits `Speed (km/h)`, `Speed [km/h]` or `speed_kmh`. */
export function headingOf(cell: string): Heading {
  const brackets = /[([]([^()[\]]*)[)\]]/.exec(cell);
  if (brackets) return { name: cell.replace(brackets[0], '').trim(), unit: brackets[1].trim() };
  const suffixAt = cell.lastIndexOf('_');
  const unit = cell.slice(suffixAt + 1);
  // The ends of `engine_rpm` and `brake_f` belong to the name.
  const isUnit =
    suffixAt > 0 && knownConversion(unit) && !/^rpm$/i.test(unit) && !/^brake.*_f$/i.test(cell);
  return isUnit ? { name: cell.slice(0, suffixAt), unit } : { name: cell.trim(), unit: '' };
}

function startsWithNumber(cell: string): boolean {
  return /^[+\-−]?[.,]?\d/.test(cell);
}

export function isDataRow(row: string[] = []): boolean {
  const cells = row.filter(Boolean);
  return cells.filter(startsWithNumber).length >= cells.length / 2;
}

/** The labels of a row's cells, without the empty ones. A row of data has none. */
export function labelsIn(row: string[]): string[] {
  if (startsWithNumber(row.find(Boolean) ?? '')) return [];
  return row.filter(Boolean).map((cell) => labelOf(headingOf(cell).name));
}
