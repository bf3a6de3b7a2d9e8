import { min, range } from 'd3-array';
import { BADGE_DP, labelPlaces } from '../cornerLabels';

const REACH = 12;
const apart = (a, b) => Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y));

it('puts a corner’s number on the outside of a hairpin', () => {
  const hairpin = range(-10, 11).map((x) => ({ x, y: (x * x) / 5 }));

  const [place] = labelPlaces([{ x: 0, y: 0 }], hairpin, REACH);

  expect(place.y).toBeCloseTo(-REACH);
});

it('keeps the whole badge off a hairpin that points diagonally', () => {
  const hairpin = range(-10, 11).map((t) => ({ x: (t * t) / 5 + t, y: (t * t) / 5 - t }));

  const [place] = labelPlaces([{ x: 0, y: 0 }], hairpin, REACH);

  expect(min(hairpin, (point) => apart(point, place))).toBeGreaterThan(BADGE_DP / 2 + 2);
});

it('keeps the badges of two close corners apart', () => {
  const bend = range(-30, 31).map((x) => ({ x, y: (x * x) / 40 }));

  const [first, second] = labelPlaces([bend[27], bend[33]], bend, REACH);

  expect(apart(first, second)).toBeGreaterThanOrEqual(BADGE_DP);
});

it('never puts a number nearer to the corner across the way', () => {
  const hairpin = range(-15, 16).map((x) => ({ x, y: (x * x) / 10 }));
  const facing = hairpin.map(({ x, y }) => ({ x: x + 4, y: -20 - y }));
  const corners = [hairpin[15], facing[15]];

  const [{ x, y }] = labelPlaces(corners, [...hairpin, ...facing], REACH);

  const [toOwn, toOther] = corners.map((corner) => Math.hypot(corner.x - x, corner.y - y));
  expect(toOwn).toBeLessThan(toOther);
});
