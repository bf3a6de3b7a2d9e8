import { formatPressure, formatSpeed, pressureToBar } from '../units';

it('shows a speed in miles an hour', () => {
  expect(formatSpeed(100, 'mph', 1)).toBe('62.1 mph');
});

it('shows a pressure in psi', () => {
  expect(formatPressure(0.85, 'psi')).toBe('12.3 psi');
});

it('turns a pressure typed in psi into bar', () => {
  expect(pressureToBar('psi', 14.5)).toBeCloseTo(1, 3);
});
