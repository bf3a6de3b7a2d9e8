import { bisectCenter } from 'd3-array';
import { FORMAT_WRITERS } from '../../../../dev/formatWriters/formatWriters';
import { distanceBetweenM } from '../../geo';
import { readRecording } from '../readRecording';
import {
  channelKeys,
  fullLapTimesMs,
  LAP_TIMES_MS,
  read,
  run,
  topSpeedKmh,
  valuesOf,
} from './files';

const FORMATS = Object.keys(FORMAT_WRITERS);
const except = (...formats) => FORMATS.filter((format) => !formats.includes(format));
const readBack = (format, recording = run) => read(FORMAT_WRITERS[format](recording));

/** Where the kart was 20 s into its second full lap. */
function checkpointOf({ gps, loggerLaps }) {
  const lap = loggerLaps.filter(({ kind }) => kind === 'full')[1];
  const fix = bisectCenter(gps.timeMs, lap.startMs + 20_000);
  return { lat: gps.lat[fix], lon: gps.lon[fix] };
}

describe.each(FORMATS)('%s', (format) => {
  let recording;
  const progress = [];
  beforeAll(async () => {
    const file = { name: 'no extension', bytes: FORMAT_WRITERS[format](run) };
    recording = await readRecording(file, async (done) => void progress.push(done));
  });

  it('is told by its content', () => {
    expect(recording.format).toBe(format);
  });

  it('gives the logger’s own lap times', () => {
    expect(fullLapTimesMs(recording)).toEqual(LAP_TIMES_MS);
  });

  it('gives speed in km/h', () => {
    expect(topSpeedKmh(recording)).toBeCloseTo(topSpeedKmh(run), 0);
  });

  it('has laps and positions on one clock', () => {
    expect(distanceBetweenM(checkpointOf(recording), checkpointOf(run))).toBeLessThan(3);
  });

  it('reports progress that never goes back', () => {
    expect(progress.filter((done, n) => done < progress[n - 1] - 1e-9)).toEqual([]);
    expect(progress.at(-1)).toBeGreaterThan(0.8);
  });
});

it.each(except('RaceBox CSV'))('gives the RPM of %s under the app’s key', async (format) => {
  const topRpm = (recording) => Math.max(...valuesOf(recording, 'rpm'));

  expect(topRpm(await readBack(format)) / topRpm(run)).toBeCloseTo(1, 1);
});

it.each(except('Alfano CSV'))('dates the run in %s', async (format) => {
  expect((await readBack(format)).startedAt).toEqual(run.startedAt);
});

it.each(FORMATS)('leaves the dead channels out of %s', async (format) => {
  const channels = run.channels.map((channel) => ({
    ...channel,
    values: channel.values.map(() => 0),
  }));

  expect(channelKeys(await readBack(format, { ...run, channels }))).toEqual([]);
});

it.each(except('VBO'))('keeps the lap table of an indoor run in %s', async (format) => {
  const recording = await readBack(format, { ...run, gps: null });

  expect(recording.gps).toBeNull();
  expect(fullLapTimesMs(recording)).toEqual(LAP_TIMES_MS);
});

it.each(except('Alfano zip', 'RaceChrono RCZ'))(
  'keeps the whole laps of %s that was cut off',
  async (format) => {
    const bytes = FORMAT_WRITERS[format](run);

    const recording = await read(bytes.subarray(0, Math.round(bytes.length * 0.7)));

    expect(fullLapTimesMs(recording).slice(0, 2)).toEqual(LAP_TIMES_MS.slice(0, 2));
  },
);

it.each(
  ['2026-05-16T23:58:00Z', '2026-05-17T00:00:05Z', '2026-05-17T09:58:30Z'].flatMap((start) =>
    ['AiM XRK', 'VBO', 'RaceBox CSV'].map((format) => [format, start]),
  ),
)('keeps every fix of %s that starts at %s', async (format, start) => {
  const recording = await readBack(format, { ...run, startedAt: new Date(start) });

  expect(recording.startedAt).toEqual(new Date(start));
  expect(recording.gps.timeMs).toEqual((await readBack(format)).gps.timeMs);
});
