import { anOval, at, shifted } from '../../../test/tracks';
import { circuitsByDistance, nearestCircuit } from '../nearby';
import { aCircuit } from './aCircuit';

const mainTrack = aCircuit({
  name: 'Main',
  centre: at(15, 200),
  shape: () => ({ outline: anOval(400) }),
});
const unmapped = aCircuit({ name: 'Unmapped', centre: at(50_000, 0) });

it('finds a circuit whose outline is within 2 km', () => {
  expect(nearestCircuit([unmapped, mainTrack], at(15, 2400))).toBe(mainTrack);
});

it('finds nothing beyond 2 km', () => {
  expect(nearestCircuit([unmapped, mainTrack], at(15, 2430))).toBeNull();
});

it('goes by the centre of a circuit without an outline', () => {
  expect(nearestCircuit([unmapped, mainTrack], at(49_000, 0))).toBe(unmapped);
});

it('picks the track that a position is on, though its neighbour’s centre is nearer', () => {
  const outline = shifted(anOval(60), () => [-70, 0]);
  const rentalTrack = aCircuit({ name: 'Rental', centre: at(-55, 30), shape: () => ({ outline }) });

  expect(nearestCircuit([rentalTrack, mainTrack], at(0, 30))).toBe(mainTrack);
});

it('prefers the team’s own circuit to the listed one that it lies on', () => {
  const outline = shifted(anOval(400), () => [5, 0]);
  const own = { ...mainTrack, custom: true, shape: () => ({ outline }) };

  expect(nearestCircuit([mainTrack, own], at(0, 30))).toBe(own);
});

it('lists circuits nearest first, with their distances', () => {
  expect(circuitsByDistance([unmapped, mainTrack], at(-500, 0))).toEqual([
    { circuit: mainTrack, distanceM: expect.closeTo(500, 0) },
    { circuit: unmapped, distanceM: expect.closeTo(50_500, 0) },
  ]);
});

it('leaves out a circuit without a position', () => {
  expect(circuitsByDistance([aCircuit({ name: 'Indoor' })], at(0, 0))).toEqual([]);
});
