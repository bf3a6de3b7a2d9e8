import { sum } from 'd3-array';
import Papa from 'papaparse';
import { FORMAT_WRITERS } from '../../../../dev/formatWriters/formatWriters';
import { read, run, textOf } from './files';

const DELIMITERS = {
  'AiM CSV': ',',
  'Alfano CSV': ';',
  'RaceBox CSV': ',',
  'RaceChrono CSV': ',',
  'Plain CSV': ',',
};

const save = (rows, options) => Papa.unparse(rows, { newline: '\n', ...options });
const eachCell = (rows, change) => rows.map((row) => row.map(change));
const decimalComma = (cell) => cell.replace(/^(-?\d+)\.(\d+)$/, '$1,$2');
const thousands = (mark) => (cell) => cell.replace(/^(\d\d?)(\d{3})\b(?!-)/, `$1${mark}$2`);
const withRowAfter = (rows, rowFor) =>
  rows.flatMap((row, n) => (n % 97 === 50 ? [row, rowFor(n)] : [row]));

const WAYS_TO_SAVE = {
  'without quotes or a last line end': (rows) => save(rows),
  'with every cell quoted': (rows) => save(rows, { quotes: true }),
  'with semicolons and decimal commas': (rows) =>
    save(eachCell(rows, decimalComma), { delimiter: ';' }),
  'with decimal commas in quotes': (rows) => save(eachCell(rows, decimalComma), { quotes: true }),
  'with tabs': (rows) => save(rows, { delimiter: '\t' }),
  'with 8,198 for 8198': (rows) => save(eachCell(rows, thousands(','))),
  'with 8.198 for 8198': (rows) =>
    save(eachCell(eachCell(rows, decimalComma), thousands('.')), { delimiter: ';' }),
  'with a byte-order mark': (rows) => `\ufeff${save(rows, { quotes: true })}`,
  'with CRLF': (rows) => save(rows, { newline: '\r\n', quotes: true }),
  'with CR': (rows) => save(rows, { newline: '\r' }),
  'with a title row': (rows) => save([['Heat 2; new tyres'], [], ...rows]),
  'with empty rows': (rows) =>
    save([[], ...withRowAfter(rows, (n) => rows[n].map(() => '')), [], []]),
  'with rows padded by a spreadsheet': (rows) =>
    save(rows.map((row) => [...row, ...Array(12 - row.length).fill('')])),
  'in capitals': (rows) => save(rows).toUpperCase(),
  'in small letters': (rows) => save(rows).toLowerCase(),
  'with repeated timestamps': (rows) => save(withRowAfter(rows, (n) => rows[n])),
  'with backward timestamps': (rows) => save(withRowAfter(rows, (n) => rows[n - 3])),
};

/** Short enough to show what differs, and changed by any one sample. */
function digestOf({ gps, channels, ...rest }) {
  return {
    ...rest,
    gps: Object.values(gps).map((values) => sum(values ?? [])),
    channels: channels.map(({ timeMs, values, ...info }) => [info, sum(timeMs), sum(values)]),
  };
}

describe.each(Object.entries(DELIMITERS))('%s', (format, delimiter) => {
  const text = textOf(FORMAT_WRITERS[format](run));
  const rows = Papa.parse(text.trimEnd(), { delimiter }).data;

  it.each(Object.entries(WAYS_TO_SAVE))('reads the same when saved %s', async (_, saveAgain) => {
    expect(digestOf(await read(saveAgain(rows)))).toEqual(digestOf(await read(text)));
  });
});

describe('VBO', () => {
  const text = textOf(FORMAT_WRITERS.VBO(run));

  it.each([
    ['with CRLF and a space after each row', text.replaceAll('\n', ' \r\n')],
    ['with a byte-order mark', `\ufeff${text}`],
    ['with padded columns', text.replaceAll(' ', '   ').replaceAll('\n012', '\n  012')],
    ['with empty rows', text.replaceAll('\n', '\n\n')],
    ['in capitals', text.toUpperCase()],
    ['without the leading zero of 09:30', text.replaceAll('\n012 09', '\n012 9')],
    ['with decimal commas', text.replace(/(\d)\.(\d+\s)/g, '$1,$2')],
    ['with a lone quote in a comment', text.replace('[comments]\n', '[comments]\n"Heat 2\n')],
  ])('reads the same when saved %s', async (_, savedAgain) => {
    expect(digestOf(await read(savedAgain))).toEqual(digestOf(await read(text)));
  });
});
