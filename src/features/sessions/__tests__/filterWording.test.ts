import { aDriver } from '../../../../test/builders';
import { filterName, periodName } from '../filterWording';

it.each([
  ['14 Jun 2026', new Date(2026, 5, 14, 8)],
  ['12 Jun – 14 Jun 2026', new Date(2026, 5, 12)],
  ['1 Nov 2025 – 14 Jun 2026', new Date(2025, 10, 1)],
])('names picked days as %s', (name, from) => {
  expect(periodName({ from, to: new Date(2026, 5, 14, 9) })).toBe(name);
});

it('names only the parts of a filter that are set', () => {
  const driver = aDriver();
  const choices = { drivers: [driver], karts: [], circuits: [] };

  expect(filterName({ driverId: driver.id, period: 'last7Days' }, choices)).toBe(
    'Junior driver · Last 7 days',
  );
});
