import { anOval, drawTrack, left, placeOf, right, straight } from '../../../../test/tracks';
import { resampleLoop } from '../metrePath';
import { lineOnLongestStraight, straightsOf } from '../straights';

it('finds the two straights of an oval', () => {
  const middlesM = straightsOf(resampleLoop(anOval())).map(
    ({ fromM, lengthM }) => fromM + lengthM / 2,
  );

  expect(middlesM).toEqual([100, 347]);
});

it('puts the line halfway down the longest straight, also one that the loop begins on', () => {
  const busStop = [left(90, 10), right(180, 10), left(90, 10)].flat();
  const wayBack = [straight(130), busStop, straight(30)].flat();
  const loop = drawTrack(straight(120), right(180, 15), wayBack, right(180, 15), straight(80));

  const line = lineOnLongestStraight(resampleLoop(loop));

  expect(placeOf(line)).toEqual([0, 20]);
});

it('puts the line at the start of a loop without a straight', () => {
  const circle = resampleLoop(drawTrack(right(360, 30)));

  expect(placeOf(lineOnLongestStraight(circle))).toEqual([0, 0]);
});
