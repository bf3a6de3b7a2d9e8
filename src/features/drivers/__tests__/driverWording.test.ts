import { aDriver } from '../../../../test/builders';
import { driverDeletionWarning, driverFacts } from '../driverWording';

it('shows the race number 0', () => {
  expect(driverFacts(aDriver({ number: 0, category: 'Mini' }))).toBe('No. 0 · Mini');
});

it.each([
  [0, 'nothing else is deleted'],
  [1, 'deletes 1 session, with its laps'],
  [14, 'deletes 14 sessions, with their laps'],
])('says what goes with a driver of %i sessions', (sessionCount, words) => {
  expect(driverDeletionWarning(sessionCount)).toContain(words);
});
