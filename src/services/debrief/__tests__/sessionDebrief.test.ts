import { randomUUID } from 'node:crypto';
import { runOf } from '../../../../dev/inspect/readRun';
import { simulateRun } from '../../../../dev/simulator/simulateRun';
import { aLap, aLayout, aSession } from '../../../../test/builders';
import { Failure } from '../../../lib/errors';
import { compareLaps } from '../../../telemetry/comparison/compareLaps';
import { neverPause } from '../../../telemetry/pause';
import { sessionDebrief } from '../sessionDebrief';

const session = aSession();
const [best, second] = [1, 2].map((number) =>
  aLap({ sessionId: session.id, number, sampleKey: randomUUID() }),
);
const older = { session: aSession(), lap: aLap({ sampleKey: randomUUID() }) };
const own = { session, lap: best };

let run;
let wrongWayRound;

beforeAll(async () => {
  const losses = [{ lap: 1, atM: 400, lossMs: 500 }];
  run = await runOf('run', simulateRun({ lapTimesMs: [52_300, 52_500, 51_800], losses }));
  const reversed = await runOf('reversed', simulateRun({ lapTimesMs: [51_000], reversed: true }));
  wrongWayRound = reversed.validLaps[0].samples;
});

/** `changed` gives other samples, or a failure, by sample key. */
function debriefAgainst(reference, changed = {}) {
  const files = {
    [best.sampleKey]: run.sampledLaps[1].samples,
    [second.sampleKey]: run.sampledLaps[2].samples,
    [older.lap.sampleKey]: run.sampledLaps[3].samples,
    ...changed,
  };
  async function read(sampleKey) {
    if (files[sampleKey] instanceof Failure) throw files[sampleKey];
    return files[sampleKey];
  }
  return sessionDebrief(
    { layout: aLayout(run.course), laps: [best, second], reference },
    read,
    neverPause,
  );
}

it('measures the best lap’s corners against the reference', async () => {
  const debrief = await debriefAgainst(older);

  expect(debrief).toMatchObject({ referenceUse: 'compared', lap: best });
  expect(debrief.findings[0].fasterLap).toBe(older.lap);
});

it('measures a personal best against the lap that was faster in that corner', async () => {
  const debrief = await debriefAgainst(own);

  expect(debrief).toMatchObject({ referenceUse: 'personalBest', lap: best });
  expect(debrief.findings[0].fasterLap).toBe(second);
});

it('gives a personal best the very loss that comparing those two laps shows', async () => {
  const [, bestLap, fasterLap] = run.sampledLaps;
  const [{ deltaMs, corners }] = compareLaps(run.course, fasterLap.samples, [bestLap.samples]).laps;

  const [{ finding }] = (await debriefAgainst(own)).findings;

  const { fromM, toM } = corners.find(({ n }) => n === finding.corner);
  expect(finding.lossMs).toBeCloseTo(deltaMs[toM] - deltaMs[fromM]);
});

it('goes by the session’s own laps while the reference isn’t on the phone', async () => {
  const debrief = await debriefAgainst(older, { [older.lap.sampleKey]: new Failure('offline') });

  expect(debrief.referenceUse).toBe('notOnPhone');
  expect(debrief.findings[0].fasterLap).toBe(second);
});

it('goes by the session’s own laps when the reference can’t be aligned', async () => {
  const debrief = await debriefAgainst(older, { [older.lap.sampleKey]: wrongWayRound });

  expect(debrief.referenceUse).toBe('unusable');
  expect(debrief.findings[0].fasterLap).toBe(second);
});

it('claims no personal best for the lap that stands in for one that can’t be aligned', async () => {
  const debrief = await debriefAgainst(own, { [best.sampleKey]: wrongWayRound });

  expect(debrief).toMatchObject({ referenceUse: 'unusable', lap: second });
});

it('leaves out a lap whose file is damaged', async () => {
  const debrief = await debriefAgainst(older, { [best.sampleKey]: new Failure('invalid') });

  expect(debrief).toMatchObject({ referenceUse: 'compared', lap: second });
});

it('gives no figures from only some of the laps while the rest can’t be fetched', async () => {
  const debrief = debriefAgainst(older, { [second.sampleKey]: new Failure('offline') });

  await expect(debrief).rejects.toMatchObject({ kind: 'offline' });
});
