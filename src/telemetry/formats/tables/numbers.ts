/** Gives NaN for a cell that holds no value. */
export type CellReader = (cell: string) => number;

type DecimalMark = '.' | ',';

// "8,198" can be either kind of number, so it is no evidence. "0,198" and "8,19" are.
const SURELY_DECIMAL_POINT = /\.(\d{1,2}|\d{4,})$|(^[+-]?0\d*|\d{4}|,\d{3})\.\d+$/;
const SURELY_DECIMAL_COMMA = /,(\d{1,2}|\d{4,})$|(^[+-]?0\d*|\d{4}|\.\d{3}),\d+$/;
const THOUSANDS_BY_COMMA = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.|$)/;
const THOUSANDS_BY_POINT = /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,|$)/;
/** The last is a no-break space that wasn't saved as UTF-8. */
const OTHER_THOUSANDS_MARKS = /[\s'’\ufffd]/g;

/** The decimal mark that these cells use, if they show it. */
export function decimalMarkOf(cells: string[]): DecimalMark | undefined {
  const commas = cells.filter((cell) => cell.includes(',') && SURELY_DECIMAL_COMMA.test(cell));
  if (commas.length === 0)
    return cells.some((cell) => SURELY_DECIMAL_POINT.test(cell)) ? '.' : undefined;
  return commas.length > cells.filter((cell) => SURELY_DECIMAL_POINT.test(cell)).length ? ',' : '.';
}

/** A number as a spreadsheet formats it, such as 8,198 or −1 234,5. */
function readFormatted(cell: string, thousands: RegExp, thousandsMark: string): number {
  const bare = cell.replace(OTHER_THOUSANDS_MARKS, '').replace('−', '-');
  if (bare === '') return NaN;
  const ungrouped = thousands.test(bare) ? bare.replaceAll(thousandsMark, '') : bare;
  return Number(ungrouped.replace(',', '.'));
}

function readWithPoint(cell: string): number {
  const value = +cell;
  // A blank cell converts to 0 too.
  if (value || (value === 0 && cell.includes('0'))) return value;
  return cell === '' ? NaN : readFormatted(cell, THOUSANDS_BY_COMMA, ',');
}

function readWithComma(cell: string): number {
  if (cell.includes('.')) return readFormatted(cell, THOUSANDS_BY_POINT, '.');
  return readWithPoint(cell.replace(',', '.'));
}

export function numberReader(decimalMark: DecimalMark = '.'): CellReader {
  return decimalMark === '.' ? readWithPoint : readWithComma;
}
