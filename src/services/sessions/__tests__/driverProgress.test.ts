import { aSetup } from '../../../../test/builders';
import { driverProgress } from '../driverProgress';
import { seasonSoFar } from './seasonSoFar';

let season;
beforeEach(() => {
  season = seasonSoFar();
});

const courses = () => driverProgress(season.records(), season.driver.id).courses;
const bests = () => courses().map(({ layoutName, best }) => [layoutName, best.lap.timeMs]);
const points = () => courses()[0].trends[0].points;

it('has a best lap for each layout, the one driven last first', () => {
  season.drive(52_000);
  season.drive(38_000, { layoutId: season.addLayout(120, { name: 'Short' }).id });

  expect(bests()).toEqual([
    ['Short', 38_000],
    [expect.stringMatching(/ m clockwise$/), 52_000],
  ]);
});

it('reads a course that two phones each learned as one', () => {
  season.drive(52_000);
  season.drive(51_500, { layoutId: season.addLayout(200).id });

  expect(bests()).toEqual([[null, 51_500]]);
});

it('keeps a run without GPS apart, since its layout is unknown', () => {
  season.drive(52_000);
  season.drive(38_000, { layoutId: null });

  expect(bests()).toEqual([
    ['Unknown layout', 38_000],
    [null, 52_000],
  ]);
});

it('gives an equalled best to the session that set it first', () => {
  const first = season.drive(52_000);
  season.drive(52_000);

  expect(courses()[0].best.session).toBe(first);
});

it('has no course for a run without a valid lap', () => {
  season.drive(null);

  expect(courses()).toEqual([]);
});

it('keeps the best so far through a slower day', () => {
  [54_000, 53_000, 53_600, 52_500].forEach((bestMs) => season.drive(bestMs));

  expect(points().map(({ bestSoFarMs }) => bestSoFarMs)).toEqual([54_000, 53_000, 53_000, 52_500]);
});

it('gives wet sessions a trend of their own, after the dry one', () => {
  const wet = season.drive(64_000, { surface: 'wet' });
  const dry = season.drive(52_000);

  expect(courses()[0].trends).toMatchObject([
    { surface: 'dry', points: [{ session: dry }] },
    { surface: 'wet', points: [{ session: wet }] },
  ]);
});

it('puts a setup change on the first session that ran it', () => {
  const after = season.add('setup', aSetup({ vehicleId: season.kart.id }));
  season.drive(53_000);
  season.drive(52_500, { setupId: after.id });
  season.drive(52_400, { setupId: after.id });

  expect(points().map(({ setupChange }) => setupChange)).toEqual([
    null,
    { before: season.setup, after },
    null,
  ]);
});
