import {
  anOval,
  drawTrack,
  drawTwice,
  left,
  right,
  straight,
  withNoise,
} from '../../../../test/tracks';
import { resampleLoop } from '../../layouts/metrePath';
import { findCornerMetres } from '../findCorners';

const cornersOf = (loop) => findCornerMetres(resampleLoop(loop));
const cornersInHalf = (...pieces) => cornersOf(drawTwice(...pieces)).length / 2;

it('puts one corner in the middle of each hairpin', () => {
  expect(cornersOf(anOval())).toEqual([223, 470]);
});

it('counts a hairpin that is drawn square as one corner', () => {
  expect(cornersInHalf(straight(150), right(90, 5), straight(10), right(90, 5))).toBe(1);
});

it('counts two right-handers with a short straight between them as two', () => {
  expect(cornersInHalf(straight(150), right(90, 12), straight(20), right(90, 12))).toBe(2);
});

it('counts a double apex as two, though the kart never straightens', () => {
  expect(cornersInHalf(straight(150), right(75, 15), right(30, 70), right(75, 15))).toBe(2);
});

it('counts a corner that tightens as one', () => {
  expect(cornersInHalf(straight(150), right(70, 50), right(110, 12))).toBe(1);
});

it('counts a chicane as two', () => {
  expect(
    cornersInHalf(straight(80), left(50, 15), right(50, 15), straight(80), right(180, 15)),
  ).toBe(3);
});

it('does not count a faint kink', () => {
  expect(cornersInHalf(straight(80), right(15, 30), straight(80), right(165, 15))).toBe(1);
});

it('does not count a long curved straight', () => {
  expect(cornersInHalf(straight(30), right(45, 160), straight(30), right(135, 15))).toBe(1);
});

it('counts a corner once when the loop begins inside it', () => {
  const loop = drawTwice(right(120, 15), straight(200), right(60, 15));

  expect(cornersOf(loop)).toHaveLength(2);
});

it.each([
  { everyM: 1, noiseM: 0.1 },
  { everyM: 2, noiseM: 0.3 },
  { everyM: 6, noiseM: 0.5 },
])(
  'finds the same corners in fixes $everyM m apart with $noiseM m of noise',
  ({ everyM, noiseM }) => {
    const track = drawTwice(
      straight(120),
      left(90, 15),
      straight(40),
      right(180, 12),
      straight(90),
      right(90, 25),
    );
    const fixes = track.filter((_, metre) => metre % everyM === 0);

    expect(cornersOf(withNoise(fixes, noiseM))).toHaveLength(6);
  },
);

it('reads a circle as one corner', () => {
  expect(cornersOf(drawTrack(right(360, 30)))).toHaveLength(1);
});

it('counts far-apart apexes as two, though the racing line hardly opens between them', () => {
  expect(cornersInHalf(straight(150), right(65, 30), right(50, 45), right(65, 30))).toBe(2);
});

it('counts the wide corners of a car circuit', () => {
  expect(cornersInHalf(straight(1200), right(90, 140), straight(600), right(90, 40))).toBe(2);
});
