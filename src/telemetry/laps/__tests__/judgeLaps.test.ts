import { drive, LAP, lapsIn, lapsOf, START, withoutFixes } from './drives';

const SHORT_CUT = [{ x: 0, y: 100 }, { x: 150, y: 100 }, { x: 150, y: -100 }, START];

async function verdicts(recording) {
  const { laps } = await lapsIn(recording);
  return laps.filter(({ kind }) => kind === 'full').map((lap) => lap.invalidReason ?? 'valid');
}

describe('with GPS', () => {
  const fourLaps = drive(START, LAP, LAP, LAP, LAP, LAP);
  const marked = (timesMs) => ({ ...fourLaps, loggerLaps: lapsOf(timesMs, 5000) });

  it('never takes a cut lap for the best', async () => {
    expect(await verdicts(drive(START, LAP, SHORT_CUT, LAP, LAP))).toEqual([
      'valid',
      'cut',
      'valid',
    ]);
  });

  it('accepts a line that shortens a little with each lap', async () => {
    const laps = [200, 200, 200, 200, 195, 190, 185, 185].map((x) => [
      { x: 0, y: 100 },
      { x, y: 100 },
      { x, y: -100 },
      START,
    ]);

    expect(await verdicts(drive(START, ...laps))).not.toContain('cut');
  });

  it('doesn’t take a tidy lap for a cut beside a single scrappy one', async () => {
    const scrappy = [{ x: 0, y: 100 }, { x: 216, y: 100 }, { x: 216, y: -100 }, START];

    expect(await verdicts(drive(START, LAP, scrappy, LAP))).toEqual(['valid', 'valid']);
  });

  it('tells which of only two laps was cut', async () => {
    expect(await verdicts(drive(START, SHORT_CUT, LAP, LAP))).toEqual(['cut', 'valid']);
  });

  it('doesn’t measure the course by a lap that left the track', async () => {
    const excursion = [{ x: 0, y: 150, kmh: 30 }, ...LAP.slice(2)];

    expect(await verdicts(drive(START, LAP, { x: 0, y: 20 }, excursion, LAP))).toEqual([
      'valid',
      'slow',
    ]);
  });

  it('accepts one lap far faster than the rest that went all the way round', async () => {
    const slow = LAP.map((waypoint) => ({ ...waypoint, kmh: 50 }));

    const reasons = await verdicts(drive(START, slow, slow, slow, slow, slow, LAP, LAP));

    expect(reasons).toEqual(['slow', 'slow', 'slow', 'slow', 'slow', 'valid']);
  });

  it('marks both pieces of a lap that the logger split as cut', async () => {
    expect(await verdicts(marked([40_000, 6000, 34_000, 40_000]))).toEqual([
      'valid',
      'cut',
      'cut',
      'valid',
    ]);
  });

  it('finds no valid lap when the logger split every one', async () => {
    expect(await verdicts(marked([15_000, 25_000, 15_000, 25_000]))).not.toContain('valid');
  });

  it('doesn’t measure the course by a lap whose end the logger missed', async () => {
    expect(await verdicts(marked([40_000, 80_000]))).toEqual(['valid', 'slow']);
  });

  it('doesn’t take a GPS gap across a corner for a cut', async () => {
    expect(await verdicts(withoutFixes(fourLaps, 57_000, 63_000))).not.toContain('cut');
  });

  it('keeps laps valid that the samples don’t reach', async () => {
    const recording = withoutFixes(marked([40_000, 40_000, 40_000]), 60_000, Infinity);

    expect(await verdicts(recording)).toEqual(['valid', 'valid', 'valid']);
  });

  it('judges by time when the fixes never leave one spot', async () => {
    const underRoof = drive(START, { x: 0, y: -70, kmh: 1 });

    expect(await verdicts({ ...underRoof, loggerLaps: lapsOf([40_000, 41_000]) })).toEqual([
      'valid',
      'valid',
    ]);
  });
});

describe('without GPS', () => {
  const timed = (timesMs) => ({ gps: null, loggerLaps: lapsOf(timesMs) });

  it('keeps a lap of exactly 107% of the best', async () => {
    expect(await verdicts(timed([50_000, 53_500]))).toEqual(['valid', 'valid']);
  });

  it('marks a lap over 107% of the best as slow', async () => {
    expect(await verdicts(timed([50_000, 53_501]))).toEqual(['valid', 'slow']);
  });

  it('marks both pieces of a lap that the logger split as cut', async () => {
    expect(await verdicts(timed([16_800, 2600, 14_280, 16_600]))).toEqual([
      'valid',
      'cut',
      'cut',
      'valid',
    ]);
  });

  it('marks a lap of a few seconds as cut', async () => {
    expect(await verdicts(timed([1560, 42_720]))).toEqual(['cut', 'valid']);
  });

  it('marks one lap far ahead of a steady pace as cut', async () => {
    const reasons = await verdicts(timed([50_000, 50_200, 45_000, 50_100, 50_400]));

    expect(reasons).toEqual(['valid', 'valid', 'cut', 'valid', 'valid']);
  });

  it('marks each of several lone laps ahead of a steady pace as cut', async () => {
    const reasons = await verdicts(timed([30_000, 50_000, 50_200, 45_000, 50_100, 50_400]));

    expect(reasons).toEqual(['cut', 'valid', 'valid', 'cut', 'valid', 'valid']);
  });

  it('accepts a qualifying lap among a few warm-up laps', async () => {
    expect(await verdicts(timed([60_000, 58_000, 50_000, 59_000]))).toEqual([
      'slow',
      'slow',
      'valid',
      'slow',
    ]);
  });

  it('accepts two fast laps that bear each other out', async () => {
    expect(await verdicts(timed([60_000, 60_100, 60_200, 60_300, 50_000, 50_300]))).not.toContain(
      'cut',
    );
  });
});
