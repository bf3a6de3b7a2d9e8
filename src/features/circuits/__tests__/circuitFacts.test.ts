import { anOval } from '../../../../test/tracks';
import { distanceAway, placeOf, shapeFacts } from '../circuitFacts';

it.each([
  [120, 'kmh', 'You are here'],
  [8240, 'kmh', '8.2 km away'],
  [40_400, 'kmh', '40 km away'],
  [40_400, 'mph', '25 mi away'],
])('words %i m for a reader of %s as "%s"', (distanceM, speedUnit, words) => {
  expect(distanceAway(distanceM, speedUnit)).toBe(words);
});

it.each([
  [{ region: 'Veneto', country: 'IT' }, 'Veneto, Italy'],
  [{ region: '', country: 'IT' }, 'Italy'],
  [{ region: '', country: null }, ''],
])('places %j in "%s"', (circuit, words) => {
  expect(placeOf(circuit)).toBe(words);
});

it.each([
  [true, 'Clockwise'],
  [false, 'Not known'],
])('states a direction only where the map knows it (%s)', (directionKnown, value) => {
  const shape = { outline: anOval(), corners: [], directionKnown };

  expect(shapeFacts(shape, 494)).toContainEqual({ label: 'Direction', value });
});
