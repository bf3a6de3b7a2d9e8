import { max, min } from 'd3-array';
import { distanceBetweenM } from '../../../src/telemetry/geo';
import { interpolate } from '../../../src/telemetry/laps/interpolate';
import { sampleLap } from '../../../src/telemetry/laps/sampleLap';
import { simulateRun } from '../simulateRun';

const lapTimesMs = [52_000, 52_400];
const lapOf = (run, number) => sampleLap(run, run.loggerLaps[number]);

it('gives the same recording for the same seed', () => {
  expect(simulateRun({ lapTimesMs, seed: 7 })).toEqual(simulateRun({ lapTimesMs, seed: 7 }));
});

it('drives two laps of the same time differently', async () => {
  const run = simulateRun({ lapTimesMs: [52_000, 52_000], gpsNoiseM: 0 });
  const [first, second] = [await lapOf(run, 1), await lapOf(run, 2)];

  expect(max(first.speedKmh, (kmh, row) => kmh - second.speedKmh[row])).toBeGreaterThan(1);
});

it('has the kart on the line when a lap’s time is up', async () => {
  const run = simulateRun({ lapTimesMs, gpsNoiseM: 0 });

  const { lat, lon } = await lapOf(run, 2);

  expect(distanceBetweenM({ lat: lat.at(-1), lon: lon.at(-1) }, run.storedLine)).toBeLessThan(0.05);
});

it('brakes about as hard as a kart does', async () => {
  const { lonG } = await lapOf(simulateRun({ lapTimesMs }), 1);

  expect(min(lonG)).toBeCloseTo(-1, 0);
});

it('crosses the line the other way when reversed', () => {
  const forwards = simulateRun({ lapTimesMs }).storedLine;
  const backwards = simulateRun({ lapTimesMs, reversed: true }).storedLine;

  expect(Math.abs(forwards.heading - backwards.heading)).toBeCloseTo(180, 0);
});

it('loses planted time at its place alone', async () => {
  const losses = [{ lap: 2, atM: 500, lossMs: 400 }];
  const run = simulateRun({ lapTimesMs, losses, variation: 0, gpsNoiseM: 0 });
  const timesMs = ({ distanceM, timeMs }) => interpolate(distanceM, timeMs, [460, 540]);

  const [clean, slowed] = [timesMs(await lapOf(run, 1)), timesMs(await lapOf(run, 2))];

  expect(slowed[0] - clean[0]).toBeCloseTo(0, -1);
  expect(slowed[1] - clean[1]).toBeCloseTo(400, -1);
});
