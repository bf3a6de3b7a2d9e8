import { drawTwice, left, right, straight } from '../../../../test/tracks';
import { curvatureOf } from '../curvature';
import { resampleLoop } from '../metrePath';

const curvatureRound = (...pieces) => curvatureOf(resampleLoop(drawTwice(...pieces)));

it('is one over the radius in a right-hand corner', () => {
  expect(curvatureRound(straight(100), right(180, 20))[131]).toBeCloseTo(1 / 20, 3);
});

it('is negative in a left-hand corner', () => {
  expect(curvatureRound(straight(100), left(180, 20))[131]).toBeCloseTo(-1 / 20, 3);
});

it('is zero on a straight that runs south, where headings wrap round', () => {
  expect(curvatureRound(straight(100), right(180, 20))[213]).toBeCloseTo(0, 5);
});
