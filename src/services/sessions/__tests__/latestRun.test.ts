import { aDriver } from '../../../../test/builders';
import { latestRun, recentSessions } from '../latestRun';
import { june, seasonSoFar } from './seasonSoFar';

let season;
beforeEach(() => {
  season = seasonSoFar();
});

it('goes by when a run was driven, not by when it was imported', () => {
  const latest = season.drive(52_000, { startedAt: june(20).toISOString() });
  season.drive(51_000, { startedAt: june(10).toISOString() });

  expect(latestRun(season.records()).session).toBe(latest);
});

it('is the given driver’s, though a team-mate ran later', () => {
  const own = season.drive(52_000);
  season.drive(51_000, { driverId: aDriver().id });

  expect(latestRun(season.records(), season.driver.id).session).toBe(own);
});

it('is held against the driver’s best before it', () => {
  [52_300, 52_900, 52_100].forEach((bestMs) => season.drive(bestMs));

  expect(latestRun(season.records()).gapToBestMs).toBe(-200);
});

it.each([
  ['driver', () => ({ driverId: aDriver().id })],
  ['layout', () => ({ layoutId: season.addLayout(120).id })],
  ['surface', () => ({ surface: 'wet' })],
])('is not held against a run with another %s', (_, difference) => {
  season.drive(60_000, difference());
  season.drive(52_000);

  expect(latestRun(season.records()).gapToBestMs).toBeNull();
});

it('lists the three latest sessions as recent', () => {
  const [, ...latest] = [1, 2, 3, 4].map(() => season.drive(52_000));

  expect(recentSessions(season.records())).toEqual(latest.reverse());
});
