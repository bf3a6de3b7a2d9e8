import { randomUUID } from 'node:crypto';
import { aLap, aSession } from '../../../../test/builders';
import { Failure } from '../../../lib/errors';
import { recordsOf } from '../../records/snapshot';
import { createFetchAhead } from '../fetchAhead';

const driverId = randomUUID();
const LAST_YEAR = '2025-06-14T12:00:00.000Z';

function oneLapSession(timeMs, fields) {
  const session = aSession({ driverId, ...fields });
  return { session, lap: aLap({ sessionId: session.id, timeMs, sampleKey: randomUUID() }) };
}

const recent = Array.from({ length: 30 }, () => oneLapSession(53_000));
const oldSession = (timeMs, fields) => oneLapSession(timeMs, { startedAt: LAST_YEAR, ...fields });
const keysOf = (sessions) => new Set(sessions.map(({ lap }) => lap.sampleKey));

function fetchAheadFor(sessions, otherRecords = []) {
  const records = recordsOf([
    ...sessions.map(({ session }) => ({ kind: 'session', record: session })),
    ...sessions.map(({ lap }) => ({ kind: 'lap', record: lap })),
    ...otherRecords,
  ]);
  const fetched = new Set();
  const fetch = jest.fn(async (key) => void fetched.add(key));
  return { run: createFetchAhead({ records: () => records }, { fetch }), fetch, fetched };
}

it('fetches recent sessions, and of older ones only each driver’s best lap on a course', async () => {
  const bests = [
    oldSession(51_800),
    oldSession(55_000, { driverId: randomUUID() }),
    oldSession(55_000, { layoutId: randomUUID() }),
    oldSession(55_000, { circuitId: 'osm-way-2' }),
  ];
  const { run, fetched } = fetchAheadFor([oldSession(52_000), ...bests, ...recent]);

  await run();

  expect(fetched).toEqual(keysOf([...recent, ...bests]));
});

it('fetches the next best lap when the best has been marked invalid', async () => {
  const [best, nextBest] = [oldSession(51_800), oldSession(52_000)];
  const verdict = { kind: 'lapValidity', record: { id: best.lap.id, valid: false } };
  const { run, fetched } = fetchAheadFor([best, nextBest, ...recent], [verdict]);

  await run();

  expect(fetched).toEqual(keysOf([...recent, nextBest]));
});

it('fetches a driver’s best wet lap as well as the faster dry one', async () => {
  const [dry, wet] = [oldSession(51_800), oldSession(61_000)];
  const conditions = { kind: 'conditions', record: { id: wet.session.id, surface: 'wet' } };
  const { run, fetched } = fetchAheadFor([dry, wet, ...recent], [conditions]);

  await run();

  expect(fetched).toEqual(keysOf([...recent, dry, wet]));
});

it('finishes next time when the connection drops', async () => {
  const { run, fetch, fetched } = fetchAheadFor(recent);
  fetch.mockRejectedValueOnce(new Failure('offline'));

  await run().catch(run);

  expect(fetched).toEqual(keysOf(recent));
});
