import { cornerTicks } from '../cornerTicks';

const axis = { span: { fromM: 0, toM: 300 }, left: 0, right: 300 };
const first = { n: 1, pointM: 100, toM: 102 };

it('moves a number along its stretch, clear of the one before', () => {
  expect(cornerTicks([first, { n: 2, pointM: 104, toM: 150 }], axis)).toEqual([
    { n: 1, x: 100 },
    { n: 2, x: 112 },
  ]);
});

it('leaves out a number whose stretch has no room for it', () => {
  expect(cornerTicks([first, { n: 2, pointM: 104, toM: 108 }], axis)).toEqual([{ n: 1, x: 100 }]);
});
