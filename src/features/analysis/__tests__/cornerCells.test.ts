import { cornerCells } from '../corners/cornerCells';

const reference = {
  approach: 'brake',
  entryM: 110,
  entryKmh: 100,
  apexKmh: 60,
  exitKmh: 80,
  timeMs: 4000,
  deltaMs: 0,
};
const cellsFor = (changes, unit = 'kmh') =>
  cornerCells({ ...reference, ...changes }, reference, unit);

it.each([
  [{ entryM: 104 }, '104 m', '6 m earlier'],
  [{ entryM: 113 }, '113 m', '3 m later'],
  [{ approach: 'lift' }, 'Lift', 'Ref brakes'],
  [{ entryM: 0 }, 'Before line', undefined],
])('words the braking point of %j', (changes, value, difference) => {
  expect(cellsFor(changes)[0]).toEqual({ value, difference });
});

it('shows a slower apex as a loss, in the user’s unit', () => {
  expect(cellsFor({ apexKmh: 56.8 }, 'mph')[2]).toEqual({
    value: '35.3',
    difference: '−2.0',
    tone: 'loss',
  });
});

it('gives no colour to a difference in speed that could be GPS noise', () => {
  expect(cellsFor({ apexKmh: 60.4 })[2]).toEqual({ value: '60.4', difference: '+0.4' });
});

it('shows the time that the corner cost', () => {
  expect(cellsFor({ timeMs: 4180, deltaMs: 180 })[4]).toEqual({
    value: '4.180',
    difference: '+0.180',
    tone: 'loss',
  });
});

it('shows no differences without a reference', () => {
  const cells = cornerCells(reference, undefined, 'kmh');

  expect(cells.filter(({ difference }) => difference)).toEqual([]);
});
