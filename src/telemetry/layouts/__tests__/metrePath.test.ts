import { cross, minIndex, range } from 'd3-array';
import { anOval, at, placeOf } from '../../../../test/tracks';
import { toPoint } from '../../geo';
import { lineAt, metreOfLine, nearestMetre, positionAt, resampleLoop } from '../metrePath';

const loopThrough = (...positions) => positions.map(({ lat, lon }) => [lat, lon]);
const square = resampleLoop(loopThrough(at(0, 0), at(0, 100), at(100, 100), at(100, 0)));

it('measures a loop with the side that closes it', () => {
  expect(square.lengthM).toBe(400);
});

it('has a point at each metre along the loop', () => {
  expect(placeOf(positionAt(square, 130))).toEqual([30, 100]);
});

it('carries on round the loop before its start', () => {
  expect(placeOf(positionAt(square, -10))).toEqual([10, 0]);
});

it('passes over repeated points', () => {
  const path = resampleLoop(loopThrough(at(0, 0), at(0, 0), at(0, 30), at(0, 30), at(40, 30)));

  expect([...path.x, ...path.y].every(Number.isFinite)).toBe(true);
});

it('heads a line in the driving direction', () => {
  expect(lineAt(square, 150).heading).toBe(90);
});

it('finds the metre nearest to a position', () => {
  expect(nearestMetre(square, at(108, 60))).toBe(240);
});

it('finds the same nearest metre as trying every one, from inside and outside a loop', () => {
  const oval = resampleLoop(anOval());
  const positions = cross(range(-90.3, 150, 17), range(-90.3, 300, 23), at);
  const tryEveryMetre = (position) => {
    const { x, y } = toPoint(oval.plane, position);
    return minIndex(range(oval.lengthM), (m) => Math.hypot(oval.x[m] - x, oval.y[m] - y));
  };

  expect(positions.map((position) => nearestMetre(oval, position))).toEqual(
    positions.map(tryEveryMetre),
  );
});

it('finds a line on its own straight when the one coming back is nearer', () => {
  expect(metreOfLine(resampleLoop(anOval()), { ...at(20, 80), heading: 0 })).toBe(80);
});
