import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { max } from 'd3-array';
import { simulateRun } from '../../../../dev/simulator/simulateRun';
import { Failure } from '../../../lib/errors';
import { CHANNELS } from '../../channels';
import { distanceBetweenM } from '../../geo';
import { decodeLapSamples, encodeLapSamples } from '../lapFile';
import { sampleLap } from '../sampleLap';

const version1 = new Uint8Array(readFileSync(join(__dirname, 'fixtures/version1.lap')));

const VERSION_1_LAP = {
  timeMs: Float64Array.of(0, 100, 250),
  distanceM: Float32Array.of(0, 2.5, 6.25),
  lat: Float64Array.of(45.0625, 45.125, 45.25),
  lon: Float64Array.of(-9.5, -9.5, -9.5),
  speedKmh: Float32Array.of(90, 90.5, 89.25),
  lonG: Float32Array.of(0.25, 0, -1),
  latG: Float32Array.of(-2, 0, 1.5),
  channels: [{ ...CHANNELS.water, values: Float32Array.of(50, 50.5, 51) }],
};

const stored = async (samples) => decodeLapSamples(await encodeLapSamples(samples));

function simulatedLap() {
  const run = simulateRun({ lapTimesMs: [60_000], rateHz: 25 });
  return sampleLap(run, run.loggerLaps[1]);
}

async function worstPositionErrorM(samples) {
  const { lat, lon } = await stored(samples);
  return max(samples.lat, (_, row) =>
    distanceBetweenM(
      { lat: lat[row], lon: lon[row] },
      { lat: samples.lat[row], lon: samples.lon[row] },
    ),
  );
}

it('opens a file of version 1', () => {
  expect(decodeLapSamples(version1)).toEqual(VERSION_1_LAP);
});

it('opens a file that lies at an odd offset of a larger buffer', () => {
  expect(decodeLapSamples(Uint8Array.of(0, ...version1).subarray(1))).toEqual(VERSION_1_LAP);
});

it('stores a minute at 25 Hz in under 30 kB', async () => {
  expect((await encodeLapSamples(await simulatedLap())).length).toBeLessThan(30_000);
});

it('keeps a lap’s positions within 2 cm', async () => {
  expect(await worstPositionErrorM(await simulatedLap())).toBeLessThan(0.02);
});

it('keeps positions within 2 cm when one fix is on another continent', async () => {
  const samples = { ...VERSION_1_LAP, lon: Float64Array.of(9.1234567, -122.7654321, 9.1234891) };

  expect(await worstPositionErrorM(samples)).toBeLessThan(0.02);
});

it('keeps the times of an hour-long lap to the millisecond', async () => {
  const timeMs = Float64Array.of(0, 1_234_567, 3_600_001);

  expect((await stored({ ...VERSION_1_LAP, timeMs })).timeMs).toEqual(timeMs);
});

it('keeps gears whole', async () => {
  const channels = [{ ...CHANNELS.gear, values: Float32Array.of(1, 3, 6) }];

  expect((await stored({ ...VERSION_1_LAP, channels })).channels).toEqual(channels);
});

it('refuses a file with any one byte changed', () => {
  for (let offset = 0; offset < version1.length; offset++) {
    const damaged = version1.map((byte, index) => (index === offset ? byte ^ 1 : byte));

    expect(() => decodeLapSamples(damaged)).toThrow(Failure);
  }
});

it('refuses a file that is cut off anywhere', () => {
  for (let length = 0; length < version1.length; length++) {
    expect(() => decodeLapSamples(version1.subarray(0, length))).toThrow('damaged');
  }
});

it('asks for an update when the file is from a later release', () => {
  const newer = version1.slice();
  newer[4] = 2;

  expect(() => decodeLapSamples(newer)).toThrow('Update the app');
});
