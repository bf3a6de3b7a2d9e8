import { max, min, pairs, range } from 'd3-array';
import { simulateRun } from '../../../../dev/simulator/simulateRun';
import { CHANNELS } from '../../channels';
import { distanceBetweenM } from '../../geo';
import { sampleLap } from '../sampleLap';
import { at, withoutFixes } from './drives';

const run = simulateRun({ lapTimesMs: [52_310], gpsNoiseM: 0 });
const [outLap, lap] = run.loggerLaps;
const endMs = lap.startMs + lap.timeMs;
const TWO_SECONDS = { kind: 'in', startMs: 1000, timeMs: 2000 };

/** Four seconds of fixes, from a function of the time in seconds. */
function moving(rateHz, stateAt) {
  const timeMs = Float64Array.from(range(0, 4001, 1000 / rateHz));
  const states = Array.from(timeMs, (ms) => stateAt(ms / 1000));
  const gps = {
    timeMs,
    lat: Float64Array.from(states, ({ x, y }) => at(x, y).lat),
    lon: Float64Array.from(states, ({ x, y }) => at(x, y).lon),
    speedKmh: Float32Array.from(states, ({ mps }) => mps * 3.6),
    courseDeg: Float32Array.from(states, ({ courseDeg }) => courseDeg),
  };
  return { gps, channels: [] };
}

const brakingAtHalfG = (s) => ({ x: 0, y: 25 * s - 2.45 * s * s, mps: 25 - 4.9 * s, courseDeg: 0 });

/** 14 m/s on a radius of 20 m is 1 g. The course passes through north halfway. */
function turningRight(s) {
  const angle = 0.7 * (s - 2);
  const courseDeg = ((angle * 180) / Math.PI + 360) % 360;
  return { x: -20 * Math.cos(angle), y: 20 * Math.sin(angle), mps: 14, courseDeg };
}

const furthestFrom = (target, values) => max(values, (value) => Math.abs(value - target));

function channel(info, timesMs, values) {
  return { ...info, timeMs: Float64Array.from(timesMs), values: Float32Array.from(values) };
}

describe('rows', () => {
  it('run from 0 ms to the lap’s time', async () => {
    const { timeMs } = await sampleLap(run, lap);

    expect([timeMs[0], timeMs.at(-1)]).toEqual([0, 52_310]);
    expect(min(pairs(timeMs, (from, to) => to - from))).toBeGreaterThan(0);
  });

  it('carry the distance driven since the line', async () => {
    const { distanceM } = await sampleLap(moving(10, turningRight), TWO_SECONDS);

    expect([distanceM[0], distanceM.at(-1)]).toEqual([0, expect.closeTo(28)]);
  });

  it('thin a 100 Hz file to 25 a second', async () => {
    expect((await sampleLap(moving(100, turningRight), TWO_SECONDS)).timeMs).toHaveLength(51);
  });

  it('are fewer a second in a lap of ten minutes', async () => {
    const slowRun = simulateRun({ lapTimesMs: [52_000, 600_000], rateHz: 25 });

    expect((await sampleLap(slowRun, slowRun.loggerLaps[2])).timeMs.length).toBeLessThan(4000);
  });

  it('keep the detail of a sensor that is faster than the GPS', async () => {
    const channels = [channel(CHANNELS.rpm, [0, 1400, 1500, 1600], [9000, 9000, 12_000, 9000])];

    const samples = await sampleLap({ ...moving(1, turningRight), channels }, TWO_SECONDS);

    expect(max(samples.channels[0].values)).toBe(12_000);
  });

  it('reach the line when the fixes stop just short of it', async () => {
    const { lat, lon } = await sampleLap(withoutFixes(run, endMs - 200, Infinity), lap);

    expect(distanceBetweenM({ lat: lat.at(-1), lon: lon.at(-1) }, run.storedLine)).toBeLessThan(
      0.5,
    );
  });
});

describe.each([4, 10, 25, 100])('at %i Hz', (rateHz) => {
  it('braking gives negative lonG', async () => {
    const { lonG } = await sampleLap(moving(rateHz, brakingAtHalfG), TWO_SECONDS);

    expect(furthestFrom(-0.5, lonG)).toBeLessThan(0.01);
  });

  it('a right-hand corner gives positive latG', async () => {
    const { latG } = await sampleLap(moving(rateHz, turningRight), TWO_SECONDS);

    expect(furthestFrom(1, latG)).toBeLessThan(0.01);
  });

  it('latG comes from the path when the file has no course', async () => {
    const recording = moving(rateHz, turningRight);
    recording.gps.courseDeg = null;

    expect(furthestFrom(1, (await sampleLap(recording, TWO_SECONDS)).latG)).toBeLessThan(0.01);
  });
});

describe('missing fixes', () => {
  it('make no spike in G at the edges of a gap', async () => {
    const recording = withoutFixes(moving(10, turningRight), 1250, 2750);
    recording.gps.courseDeg = null;

    expect(max((await sampleLap(recording, TWO_SECONDS)).latG)).toBeLessThan(1.01);
  });

  it.each([
    ['its start', 0, lap.startMs + 2000],
    ['its end', endMs - 2000, Infinity],
    ['a long stretch', lap.startMs + 5000, lap.startMs + 25_000],
  ])('leave a full lap without samples when they include %s', async (_, fromMs, toMs) => {
    expect(await sampleLap(withoutFixes(run, fromMs, toMs), lap)).toBeNull();
  });

  it('leave an out-lap the part after the first fix', async () => {
    expect((await sampleLap(withoutFixes(run, 0, 19_950), outLap)).timeMs[0]).toBe(20_000);
  });
});

it('has no samples for a lap whose fixes never leave one spot', async () => {
  const underRoof = moving(10, () => ({ x: 0, y: 0, mps: 0, courseDeg: 0 }));

  expect(await sampleLap(underRoof, { ...TWO_SECONDS, kind: 'full' })).toBeNull();
});

describe('channels', () => {
  const sampled = async (...channels) =>
    (await sampleLap({ ...moving(10, turningRight), channels }, TWO_SECONDS)).channels;

  it('hold a gear until the next', async () => {
    const [gear] = await sampled(channel(CHANNELS.gear, [0, 2050, 4000], [2, 3, 4]));

    expect(new Set(gear.values)).toEqual(new Set([2, 3]));
  });

  it('leave out a sensor that stopped before the lap', async () => {
    expect(await sampled(channel(CHANNELS.water, [0, 500], [40, 41]))).toEqual([]);
  });
});
