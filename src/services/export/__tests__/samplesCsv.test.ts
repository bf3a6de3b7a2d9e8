import { max } from 'd3-array';
import { simulateRun } from '../../../../dev/simulator/simulateRun';
import { readRecording } from '../../../telemetry/formats/readRecording';
import { decodeLapSamples } from '../../../telemetry/laps/lapFile';
import { neverPause } from '../../../telemetry/pause';
import { processRun } from '../../../telemetry/processRun';
import { samplesCsv } from '../samplesCsv';

const LAP_TIMES_MS = [52_903, 52_317, 52_571];
const original = simulateRun({ lapTimesMs: LAP_TIMES_MS });

let laps;
beforeEach(async () => {
  const run = await processRun(original, {}, neverPause);
  laps = run.laps.map((lap) => ({ lap, samples: decodeLapSamples(lap.file) }));
});

const exported = (speedUnit = 'kmh') =>
  samplesCsv({ startedAt: original.startedAt.toISOString(), laps, speedUnit }, neverPause);
const linesOf = (bytes) => new TextDecoder().decode(bytes).split('\r\n');
const readBack = (bytes) => readRecording({ name: 'samples.csv', bytes }, neverPause);
const fullLapTimesMs = ({ loggerLaps }) =>
  loggerLaps.filter(({ kind }) => kind === 'full').map(({ timeMs }) => timeMs);
const peaks = ({ channels }) =>
  channels.map(({ key, values }) => [key, max(values).toPrecision(3)]);

it('is read back with the same start and lap times', async () => {
  const recording = await readBack(await exported());

  expect(recording.startedAt).toEqual(original.startedAt);
  expect(fullLapTimesMs(recording)).toEqual(LAP_TIMES_MS);
});

it('is read back with the same sensors', async () => {
  expect(peaks(await readBack(await exported()))).toEqual(peaks(original));
});

it.each([
  ['kmh', 'Speed (km/h)'],
  ['mph', 'Speed (mph)'],
])('gives speeds in %s, and says so', async (unit, heading) => {
  const bytes = await exported(unit);

  expect(linesOf(bytes)[1]).toContain(heading);
  expect(max((await readBack(bytes)).gps.speedKmh)).toBeCloseTo(max(original.gps.speedKmh), 1);
});

it('keeps the first and last lap of a run without an out-lap or in-lap', async () => {
  laps = laps.filter(({ lap }) => lap.kind === 'full');

  expect(fullLapTimesMs(await readBack(await exported()))).toEqual(LAP_TIMES_MS);
});

it('keeps the time of a lap without GPS', async () => {
  laps[2].samples = undefined;

  expect(fullLapTimesMs(await readBack(await exported()))).toEqual(LAP_TIMES_MS);
});

it('keeps a sensor’s name as text, and its negative values as numbers', async () => {
  const { channels, timeMs } = laps[0].samples;
  channels.push({ key: 'custom:x', name: '=1+1', unit: '', values: timeMs.map(() => -1.5) });

  const [, header, firstRow] = linesOf(await exported());

  expect(header).toMatch(/,"'=1\+1"$/);
  expect(firstRow).toMatch(/,-1\.5$/);
});
