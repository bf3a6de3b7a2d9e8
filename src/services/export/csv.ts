import Papa from 'papaparse';

export type Cell = string | number | null;

export const LINE_END = '\r\n';

/** Without it, Excel reads "°C" and accented names in another encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

const FORMULA_START = /^\s*[=+\-@]/;

/**
 * A spreadsheet that splits at semicolons ignores our quotes, so the text after a semicolon or a
 * line break would start a cell, and could run as a formula.
 */
function asOneCell(text: string): string {
  return text.replaceAll(';', '; ').replace(/\s+/g, ' ');
}

/** The start of a CSV file, in which text stays text and numbers stay numbers. */
export function encodeCsv(rows: Cell[][]): Uint8Array {
  const cells = rows.map((row) =>
    row.map((cell) => (typeof cell === 'string' ? asOneCell(cell) : cell)),
  );
  const text = Papa.unparse(cells, { escapeFormulae: FORMULA_START, newline: LINE_END });
  return new TextEncoder().encode(BYTE_ORDER_MARK + text + LINE_END);
}
