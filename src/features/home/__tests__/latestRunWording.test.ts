import { aLap, aSession } from '../../../../test/builders';
import { latestRunWording } from '../latestRunWording';

const run = { session: aSession(), bestLap: aLap(), surface: 'dry', gapToBestMs: null };

it.each([
  [-180, 'dry', { text: 'New personal best by 0.180 s', isNewBest: true }],
  [0, 'dry', { text: 'Equals personal best', isNewBest: false }],
  [520, 'dry', { text: '0.520 s off personal best', isNewBest: false }],
  [-1200, 'wet', { text: 'New best in the wet by 1.200 s', isNewBest: true }],
])('words a gap of %d ms in the %s', (gapToBestMs, surface, standing) => {
  expect(latestRunWording({ ...run, gapToBestMs, surface }).standing).toEqual(standing);
});

it('claims no personal best on a first visit', () => {
  expect(latestRunWording(run).standing).toBeNull();
});

it('says so when the run has no valid lap', () => {
  expect(latestRunWording({ ...run, bestLap: undefined }).time).toBe('No valid lap');
});
