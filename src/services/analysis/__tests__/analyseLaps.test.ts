import { runOf } from '../../../../dev/inspect/readRun';
import { simulateRun } from '../../../../dev/simulator/simulateRun';
import { aLap, aSession } from '../../../../test/builders';
import { Failure } from '../../../lib/errors';
import { neverPause } from '../../../telemetry/pause';
import { analyseLaps } from '../analyseLaps';

const session = aSession();
const driven = (sampleKey, fields) => ({
  session,
  isValid: true,
  lap: { ...aLap(fields), sampleKey },
});

const quick = driven('quick', { number: 1, timeMs: 52_310 });
const slow = driven('slow', { number: 2, timeMs: 52_900 });
const backwards = driven('backwards', { number: 3, timeMs: 52_000 });
const notOnPhone = driven('elsewhere', { number: 4, timeMs: 51_800 });

let layout, stored;
beforeAll(async () => {
  const run = await runOf('run', simulateRun({ lapTimesMs: [52_310, 52_900] }));
  const reversed = await runOf('run', simulateRun({ lapTimesMs: [52_000], reversed: true }));
  layout = run.course;
  stored = { quick: run.validLaps[0], slow: run.validLaps[1], backwards: reversed.validLaps[0] };
});

async function read(sampleKey) {
  if (!stored[sampleKey]) throw new Failure('offline');
  return stored[sampleKey].samples;
}
const analyse = (selection) =>
  analyseLaps({ layout, reference: null, ...selection }, read, neverPause);

it('doesn’t list a selected lap again when it is the reference', async () => {
  const { analysis } = await analyse({ laps: [quick, slow], reference: quick });

  expect(analysis.laps.map(({ lap }) => lap)).toEqual([slow.lap]);
});

it.each([
  ['goes the other way', backwards, /another layout or direction/],
  ['has no samples', driven(null), /no GPS/],
  ['is an out-lap', driven('slow', { kind: 'out' }), /in the pits/],
])('says why a lap that %s is left out, and charts the others', async (_, odd, reason) => {
  const { analysis, problems } = await analyse({ laps: [odd, slow], reference: quick });

  expect(problems.map(({ failure }) => failure.message)).toEqual([expect.stringMatching(reason)]);
  expect(analysis.laps[0].compared.deltaMs.at(-1)).toBe(590);
});

it('holds the laps against the fastest of them when the reference can’t be fetched', async () => {
  const { analysis } = await analyse({ laps: [slow, quick], reference: notOnPhone });

  expect(analysis.reference.lap).toBe(quick.lap);
});

it('charts a lone lap without a reference that can’t be fetched', async () => {
  const { analysis } = await analyse({ laps: [slow], reference: notOnPhone });

  expect(analysis).toMatchObject({ reference: null, laps: [{ lap: slow.lap }] });
});

it('doesn’t chart the reference alone in place of the selected lap', async () => {
  const { analysis } = await analyse({ laps: [notOnPhone], reference: quick });

  expect(analysis).toBeNull();
});

it('measures along the lap itself in a session without a layout', async () => {
  const { analysis } = await analyse({ laps: [slow], layout: null });

  expect(analysis.lengthM / layout.lengthM).toBeCloseTo(1, 1);
});

it('asks for every lap’s file without waiting for the first', () => {
  const neverAnswers = jest.fn(() => new Promise(() => undefined));

  void analyseLaps({ layout, laps: [slow], reference: quick }, neverAnswers, neverPause);

  expect(neverAnswers.mock.calls).toEqual([['quick'], ['slow']]);
});
