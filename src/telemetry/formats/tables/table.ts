import Papa from 'papaparse';
import { labelsIn } from './headings';

/** Decoding and parsing this much takes a phone about 5 ms. Every format's header fits in it. */
const SLICE_BYTES = 32 * 1024;
const LINES_TO_FIND_DELIMITER = 100;

/** A text file of rows. Only its top is read at first, which is enough to tell its format. */
export interface Table {
  topText: string;
  /** The rows of `topText` with their cells trimmed, and without the empty ones. */
  topRows: string[][];
  /** For finding a row among `topRows`, however its words are spelled. */
  topLabels: string[][];
  /** What follows the top. */
  rest: Uint8Array;
  delimiter: string;
  newline: '\n' | '\r';
}

type Dialect = Pick<Table, 'delimiter' | 'newline'>;

/** As many whole lines from the front of `bytes` as fit in a slice. */
export function firstSlice(bytes: Uint8Array, newline: string): Uint8Array {
  if (bytes.length <= SLICE_BYTES) return bytes;
  return bytes.subarray(
    0,
    bytes.lastIndexOf(newline.charCodeAt(0), SLICE_BYTES) + 1 || SLICE_BYTES,
  );
}

/** A comma comes last, because it also stands inside numbers. */
function delimiterOf(text: string, newline: string): string {
  const lines = text
    .split(newline, LINES_TO_FIND_DELIMITER)
    .map((line) => line.trim())
    .filter(Boolean);
  const isOnMostLines = (delimiter: string): boolean =>
    lines.filter((line) => line.includes(delimiter)).length > lines.length / 2;
  return [';', '\t', '|'].find(isOnMostLines) ?? ',';
}

function singleSpaced(text: string): string {
  const isPadded =
    text.includes('  ') || text.includes('\t') || text.includes('\n ') || text.startsWith(' ');
  return isPadded ? text.replace(/[ \t]+/g, ' ').replace(/^ /gm, '') : text;
}

function parseRows(text: string, { delimiter, newline }: Dialect): string[][] {
  if (delimiter !== ' ') return Papa.parse<string[]>(text, { delimiter, newline }).data;
  // Text with spaces between its columns has no quoting.
  return singleSpaced(text)
    .split(newline)
    .map((line) => line.split(' '));
}

function isQuoted(line: string): boolean {
  return line.startsWith('"') && line.endsWith('"');
}

/**
 * Race Studio quotes every cell, which halves the parser's speed. Such rows are split between the
 * quotes instead. Null unless that gives each row its `width`.
 */
function parseQuotedRows(text: string, dialect: Dialect, width: number): string[][] | null {
  if (!text.startsWith('"')) return null;
  const betweenCells = `"${dialect.delimiter}"`;
  const rows = text
    .trimEnd()
    .split(dialect.newline)
    .map((line) => line.trimEnd())
    .map((line) => (isQuoted(line) ? line.slice(1, -1).split(betweenCells) : []));
  return rows.every((row) => row.length === width) ? rows : null;
}

/** The rows in a slice of a table that has `width` columns. */
export function rowsIn(slice: Uint8Array, dialect: Dialect, width: number): string[][] {
  const text = new TextDecoder().decode(slice);
  // Some loggers pad a file to a fixed size, and parsing megabytes of empty rows is slow.
  if (!/\d/.test(text)) return [];
  return parseQuotedRows(text, dialect, width) ?? parseRows(text, dialect);
}

export function openTable(bytes: Uint8Array, knownDelimiter?: string): Table {
  const newline = bytes.subarray(0, SLICE_BYTES).includes(0x0a) ? '\n' : '\r';
  const top = firstSlice(bytes, newline);
  const topText = new TextDecoder().decode(top);
  const delimiter = knownDelimiter ?? delimiterOf(topText, newline);
  const topRows = parseRows(topText, { delimiter, newline })
    .map((row) => row.map((cell) => cell.trim()))
    .filter((row) => row.some(Boolean));
  const topLabels = topRows.map(labelsIn);
  return { topText, topRows, topLabels, rest: bytes.subarray(top.length), delimiter, newline };
}
