import { parseTypedNumber } from '../parseTypedNumber';

it.each(['0.85', '0,85', ' ,85 '])('reads "%s" as 0.85', (typed) => {
  expect(parseTypedNumber(typed)).toBe(0.85);
});

it('reads an empty field as no value', () => {
  expect(parseTypedNumber('  ')).toBeNull();
});

it.each(['abc', '1,2,3', '0x10', '1e3', '-'])('does not take "%s" for a number', (typed) => {
  expect(parseTypedNumber(typed)).toBeNaN();
});
