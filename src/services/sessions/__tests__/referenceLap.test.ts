import { randomUUID } from 'node:crypto';
import { aLap, aSession } from '../../../../test/builders';
import { full, fullFromOtherPhone, reversed } from '../../../../test/layouts';
import { recordsWith } from '../../../../test/recordsWith';
import { comparableLaps, referenceCandidates, referenceLap } from '../referenceLap';

const driverId = randomUUID();
const today = aSession({ driverId, layoutId: full.id });
const lastMonth = aSession({
  driverId,
  layoutId: fullFromOtherPhone.id,
  startedAt: '2026-05-14T12:00:00Z',
});
const otherWayRound = aSession({ driverId, layoutId: reversed.id });
const teamMates = aSession({ layoutId: full.id });
const indoors = aSession({ driverId, layoutId: null });

const lapOf = (session, timeMs, fields) =>
  aLap({ sessionId: session.id, timeMs, sampleKey: randomUUID(), ...fields });

const seasonWith = (laps, others) =>
  recordsWith({
    layout: [full, fullFromOtherPhone, reversed],
    session: [today, lastMonth, otherWayRound, teamMates, indoors],
    lap: laps,
    ...others,
  });

const todaysBest = lapOf(today, 52_310);
const record = lapOf(lastMonth, 51_800);

it('is the driver’s best lap on the layout, from any session', () => {
  const records = seasonWith([todaysBest, lapOf(lastMonth, 52_000), record]);

  expect(referenceLap(records, today)).toEqual({ session: lastMonth, lap: record });
});

it('becomes the next best when the best is marked invalid', () => {
  const records = seasonWith([todaysBest, record], {
    lapValidity: [{ id: record.id, valid: false }],
  });

  expect(referenceLap(records, today).lap).toEqual(todaysBest);
});

it('can be a lap that a member marked valid', () => {
  const cut = lapOf(today, 50_000, { valid: false, invalidReason: 'cut' });
  const records = seasonWith([todaysBest, cut], { lapValidity: [{ id: cut.id, valid: true }] });

  expect(referenceLap(records, today).lap).toEqual(cut);
});

it.each([
  ['a team-mate’s lap', lapOf(teamMates, 50_000)],
  ['a lap of another layout', lapOf(otherWayRound, 50_000)],
  ['an invalid lap', lapOf(today, 50_000, { valid: false })],
  ['a lap without samples', lapOf(today, 50_000, { sampleKey: null })],
  ['an in-lap, even a valid one', lapOf(today, 20_000, { kind: 'in' })],
])('is never %s', (_, faster) => {
  expect(referenceLap(seasonWith([faster, todaysBest]), today).lap).toEqual(todaysBest);
});

it('is the earlier of two equal times', () => {
  const records = seasonWith([lapOf(today, record.timeMs), record]);

  expect(referenceLap(records, today).lap).toEqual(record);
});

it('is missing for a session without a layout', () => {
  expect(referenceLap(seasonWith([record]), indoors)).toBeNull();
});

it('can be limited to the same surface', () => {
  const records = seasonWith([todaysBest, record], {
    conditions: [{ id: today.id, surface: 'wet' }],
  });

  expect(referenceLap(records, today, { sameSurface: true }).lap).toEqual(todaysBest);
});

it('takes a session without a noted surface as dry', () => {
  const records = seasonWith([todaysBest, record], {
    conditions: [{ id: today.id, surface: 'dry' }],
  });

  expect(referenceLap(records, today, { sameSurface: true }).lap).toEqual(record);
});

it('offers each session’s best on the layout, fastest first and team-mates’ included', () => {
  const laps = [
    todaysBest,
    lapOf(today, 52_900),
    record,
    lapOf(teamMates, 52_000),
    lapOf(otherWayRound, 50_000),
  ];

  const candidates = referenceCandidates(seasonWith(laps), today);

  expect(candidates.map(({ lap }) => lap.timeMs)).toEqual([51_800, 52_000, 52_310]);
});

it('offers every full lap with samples of a session, in driving order', () => {
  const records = seasonWith([
    lapOf(today, 60_000, { number: 3, valid: false }),
    lapOf(today, 52_000, { number: 2, sampleKey: null }),
    lapOf(today, 52_000, { number: 1 }),
    lapOf(today, 30_000, { number: 0, kind: 'out' }),
  ]);

  expect(comparableLaps(records, today).map(({ number }) => number)).toEqual([1, 3]);
});
