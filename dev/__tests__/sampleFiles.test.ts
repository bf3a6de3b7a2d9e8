import { readRecording } from '../../src/telemetry/formats/readRecording';
import { findLaps } from '../../src/telemetry/laps/findLaps';
import { neverPause } from '../../src/telemetry/pause';
import { sampleFiles } from '../sampleFiles';

const [first, second] = sampleFiles(new Date(2026, 4, 17, 8));

async function validTimesMs(file) {
  const { laps } = await findLaps(await readRecording(file, neverPause), {}, neverPause);
  return laps.filter(({ valid }) => valid).map(({ timeMs }) => timeMs);
}

it('has a best lap of 52.310 s and one of 52.900 s in the first file', async () => {
  const timesMs = await validTimesMs(first);

  expect(Math.min(...timesMs)).toBe(52_310);
  expect(timesMs).toContain(52_900);
});

it('has a best lap of 51.800 s in the second file', async () => {
  expect(Math.min(...(await validTimesMs(second)))).toBe(51_800);
});

it('ends the first run before the second starts', async () => {
  const { startedAt, durationMs } = await readRecording(first, neverPause);

  expect(startedAt.getTime() + durationMs).toBeLessThan(Date.parse(second.date));
});

it('gives the same bytes at any hour of a day', () => {
  const [atNight] = sampleFiles(new Date(2026, 4, 17, 23, 59));

  expect(Buffer.compare(atNight.bytes, first.bytes)).toBe(0);
});
