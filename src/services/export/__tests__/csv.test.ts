import Papa from 'papaparse';
import { encodeCsv } from '../csv';

const textOf = (...cells) => new TextDecoder().decode(encodeCsv([cells]));

it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '\t=1+1', ' =1+1', '=1+1\nsecond line'])(
  'keeps %j as text',
  (text) => {
    expect(textOf(text)).toMatch(/^"'/);
  },
);

it('keeps a negative number a number', () => {
  expect(textOf(-0.35, null, 'Kart 1')).toBe('-0.35,,Kart 1\r\n');
});

it('starts no formula in a spreadsheet that splits at semicolons', () => {
  const { data } = Papa.parse(textOf(1, 'Late;=1+1\n=2+2;"=3+3'), { delimiter: ';' });

  expect(data.flat().filter((cell) => /^"*=/.test(cell))).toEqual([]);
});

it('is marked as UTF-8 for Excel', () => {
  expect([...encodeCsv([['°C']]).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});
