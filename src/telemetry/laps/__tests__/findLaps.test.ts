import { simulateRun } from '../../../../dev/simulator/simulateRun';
import { distanceBetweenM } from '../../geo';
import { at, drive, fullTimesMs, LAP, lapsIn, lapsOf, LINE, START } from './drives';

const run = simulateRun({ lapTimesMs: [52_310, 52_900], gpsNoiseM: 0 });
const twoLaps = drive(START, LAP, LAP, LAP);
const withoutLine = { ...twoLaps, storedLine: null };

describe('with the logger’s marks', () => {
  it('numbers the out-lap 0 and the full laps from 1', async () => {
    expect((await lapsIn(run)).laps).toMatchObject([
      { number: 0, kind: 'out', valid: false, invalidReason: 'out' },
      { number: 1, kind: 'full', valid: true, timeMs: 52_310 },
      { number: 2, kind: 'full', valid: true, timeMs: 52_900 },
      { number: 3, kind: 'in', valid: false, invalidReason: 'in' },
    ]);
  });

  it('starts at lap 1 when the file has no out-lap', async () => {
    const { laps } = await lapsIn({ ...run, loggerLaps: run.loggerLaps.slice(1) });

    expect(laps.map(({ number }) => number)).toEqual([1, 2, 3]);
  });

  it('prefers the logger’s times to those of the path', async () => {
    const loggerLaps = lapsOf([40_020, 39_980], 5000);

    expect(await fullTimesMs({ ...twoLaps, loggerLaps })).toEqual([40_020, 39_980]);
  });

  it('times by the path when told to ignore the marks', async () => {
    const marked = { ...twoLaps, loggerLaps: lapsOf([40_020, 39_980], 5000) };

    expect(await fullTimesMs(marked, { ignoreLoggerLaps: true })).toEqual([40_000, 40_000]);
  });

  it('keeps to the logger’s line when told to ignore its times', async () => {
    const marked = { ...withoutLine, loggerLaps: lapsOf([40_000], 7000) };

    expect((await lapsIn(marked, { ignoreLoggerLaps: true })).laps[1].startMs).toBe(7000);
  });

  it('puts the line where the kart was at the marks', async () => {
    const { startLine } = await lapsIn({ ...twoLaps, loggerLaps: lapsOf([40_000], 15_000) });

    expect(distanceBetweenM(startLine, at(100, 100))).toBeLessThan(0.1);
    expect(startLine.heading).toBeCloseTo(90);
  });

  it('keeps the lap table of a recording without GPS', async () => {
    expect(await fullTimesMs({ ...run, gps: null })).toEqual([52_310, 52_900]);
  });

  it('times by the path when the logger never saw its line', async () => {
    const loggerLaps = [{ kind: 'out', startMs: 0, timeMs: twoLaps.durationMs }];

    expect(await fullTimesMs({ ...twoLaps, loggerLaps })).toEqual([40_000, 40_000]);
  });
});

describe('without marks', () => {
  it.each([4, 10, 25])('matches the logger within 2 ms at %i Hz', async (rateHz) => {
    const recording = simulateRun({ lapTimesMs: [52_310], gpsNoiseM: 0, rateHz });

    const [timeMs] = await fullTimesMs({ ...recording, loggerLaps: [] });

    expect(Math.abs(timeMs - 52_310)).toBeLessThanOrEqual(2);
  });

  it('makes an out-lap and an in-lap of the rest', async () => {
    expect((await lapsIn(drive(START, LAP, LAP))).laps).toMatchObject([
      { kind: 'out', startMs: 0, timeMs: 5000 },
      { kind: 'full', startMs: 5000, timeMs: 40_000 },
      { kind: 'in', startMs: 45_000, timeMs: 34_900 },
    ]);
  });

  it('prefers the file’s line to a known one', async () => {
    const startLines = [{ ...at(100, 100), heading: 90 }];

    expect((await lapsIn(twoLaps, { startLines })).startLine).toEqual(LINE);
  });

  it('faces a stored point the way that the kart drives past it', async () => {
    const storedLine = { ...at(100, -104), heading: null };

    expect((await lapsIn({ ...twoLaps, storedLine })).startLine.heading).toBeCloseTo(270);
  });

  it('passes over a stored line from another track', async () => {
    const recording = { ...twoLaps, storedLine: { lat: 51, lon: -1, heading: null } };

    expect((await lapsIn(recording, { startLines: [LINE] })).startLine).toEqual(LINE);
  });

  it('picks the known line that the path crosses', async () => {
    const startLines = [{ ...at(100, 0), heading: 0 }, LINE];

    expect((await lapsIn(withoutLine, { startLines })).startLine).toEqual(LINE);
  });

  it('passes over a known line that only the way to the track crosses', async () => {
    const recording = { ...drive({ x: 0, y: -300 }, LAP, LAP, LAP), storedLine: null };
    const startLines = [{ ...at(0, -200), heading: 0 }, LINE];

    expect((await lapsIn(recording, { startLines })).startLine).toEqual(LINE);
  });

  it('turns a known line round for a reversed run', async () => {
    const startLines = [{ ...LINE, heading: 180 }];

    expect((await lapsIn(withoutLine, { startLines })).startLine).toEqual(LINE);
  });

  it('prefers the line of a layout that runs the same way', async () => {
    const startLines = [{ ...at(100, 100), heading: 270 }, LINE];

    expect((await lapsIn(withoutLine, { startLines })).startLine).toEqual(LINE);
  });

  it('puts a line on the longest straight of an unknown track', async () => {
    const triangle = [{ x: 0, y: 200 }, { x: 120, y: 50 }, START];

    const found = await lapsIn({ ...drive(START, triangle, triangle, triangle), storedLine: null });

    expect(distanceBetweenM(found.startLine, at(0, 50))).toBeLessThan(5);
    expect(found.laps.map(({ kind }) => kind)).toEqual(['out', 'full', 'full', 'in']);
  });

  it('finds the loop when the logger stayed on for the drive home', async () => {
    const recording = drive(START, LAP, LAP, LAP, { x: -30_000, y: -100 });

    expect(await fullTimesMs({ ...recording, storedLine: null })).toEqual([40_000, 40_000]);
  });

  it.each([
    ['never comes back', drive(START, { x: 0, y: 3000 })],
    ['crosses the line once', drive(START, LAP)],
    ['has a single fix', drive(START, { x: 0, y: -98 })],
    ['has no GPS', { ...twoLaps, gps: null }],
  ])('gives no lap for a recording that %s', async (_, recording) => {
    expect(await lapsIn(recording)).toEqual({ laps: [], startLine: null });
  });
});
