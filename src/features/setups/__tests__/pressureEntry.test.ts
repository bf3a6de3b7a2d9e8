import { tyrePressureSchema } from '../../../../domain/fields';
import { barOf, entryOf, pressureRangeMessage, stepPressure } from '../pressureEntry';

it.each([
  ['bar', 'Enter a number from 0.3 to 2.5 bar'],
  ['psi', 'Enter a number from 4.4 to 36.2 psi'],
])('gives the limits in %s', (unit, message) => {
  expect(pressureRangeMessage(unit)).toBe(message);
});

it.each([
  [4.3, false],
  [4.4, true],
  [36.2, true],
  [36.3, false],
])('agrees with the stored limits about %d psi', (psi, accepted) => {
  expect(tyrePressureSchema.safeParse(barOf(psi, 'psi', null)).success).toBe(accepted);
});

it('returns to the very same pressure after a step up and a step down in psi', () => {
  const stepped = stepPressure(stepPressure(entryOf(0.7, 'psi'), 'psi', 1), 'psi', -1);

  expect(barOf(stepped, 'psi', 0.7)).toBe(0.7);
});

it('steps without a floating-point tail', () => {
  expect(stepPressure(0.65, 'bar', 1)).toBe(0.7);
});

it('stops at the limits', () => {
  expect([stepPressure(0.32, 'bar', -1), stepPressure(36, 'psi', 1)]).toEqual([0.3, 36.2]);
});

it.each([null, NaN])('starts from a usual pressure when the field holds %s', (entry) => {
  expect(stepPressure(entry, 'bar', 1)).toBe(0.7);
});
