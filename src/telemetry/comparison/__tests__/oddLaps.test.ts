import { bisectLeft, pairs, range } from 'd3-array';
import { positionAt } from '../../layouts/metrePath';
import { compareLap, compareLaps } from '../compareLaps';
import { fromRows, largest, simulateBaseline, simulateLaps, withGpsGap } from './simulatedLaps';

const refusal = (words) =>
  expect.objectContaining({ kind: 'invalid', message: expect.stringContaining(words) });

/** Visits these rows 100 ms apart, and drives 2 m wherever it doesn't go on to the next row. */
function redriven(samples, rows) {
  const lap = fromRows(samples, rows);
  pairs(rows).forEach(([from, to], index) => {
    const goesOn = to === from + 1;
    lap.timeMs[index + 1] =
      lap.timeMs[index] + (goesOn ? samples.timeMs[to] - samples.timeMs[from] : 100);
    lap.distanceM[index + 1] =
      lap.distanceM[index] + (goesOn ? samples.distanceM[to] - samples.distanceM[from] : 2);
  });
  return lap;
}

/** Slides back for a second, and so loses two. */
function withSpin(samples, atM) {
  const row = bisectLeft(samples.distanceM, atM);
  return redriven(samples, [
    ...range(row),
    ...range(row, row - 10, -1),
    ...range(row - 10, samples.timeMs.length),
  ]);
}

function withCut(samples, fromM, toM) {
  const [from, to] = [fromM, toM].map((metre) => bisectLeft(samples.distanceM, metre));
  return redriven(samples, [...range(from), ...range(to, samples.timeMs.length)]);
}

function isSound({ elapsedMs, deltaMs, speedKmh, lat, corners }) {
  const figures = corners.flatMap(({ approach, ...numbers }) => Object.values(numbers));
  return (
    [...deltaMs, ...speedKmh, ...lat, ...figures].every(Number.isFinite) &&
    pairs(elapsedMs).every(([beforeMs, afterMs]) => afterMs >= beforeMs)
  );
}

describe.each([
  ['a spin', (samples, atM) => withSpin(samples, atM)],
  ['a GPS gap', (samples, atM) => withGpsGap(samples, atM - 50, atM + 50)],
  ['a cut', (samples, atM) => withCut(samples, atM - 50, atM + 50)],
])('a lap with %s', (_, spoil) => {
  it('has only finite values and a clock that never runs back', async () => {
    const { course, samples } = await simulateBaseline();

    const unsoundAtM = range(90, course.lengthM - 90, 37).filter((atM) => {
      const { reference, laps } = compareLaps(course, spoil(samples, atM), [samples]);
      return !isSound(reference) || !isSound(laps[0]);
    });

    expect(unsoundAtM).toEqual([]);
  });

  it('differs from the clean lap only there', async () => {
    const { baseline, samples, hairpin } = await simulateBaseline();

    const { deltaMs } = compareLap(baseline, spoil(samples, hairpin.apexM));

    const sinceThenMs = deltaMs.slice(hairpin.apexM + 70).map((ms) => ms - deltaMs.at(-1));
    expect(largest([...deltaMs.slice(0, hairpin.apexM - 70), ...sinceThenMs])).toBeLessThan(20);
  });
});

it('puts the time of a stop at the metre where the kart stood', async () => {
  const { baseline, samples } = await simulateBaseline();
  const row = bisectLeft(samples.distanceM, 300);
  const stopped = fromRows(samples, [...range(row + 1), ...range(row, samples.timeMs.length)]);
  const timeMs = stopped.timeMs.map((ms, index) => (index > row ? ms + 9000 : ms));

  const { deltaMs } = compareLap(baseline, { ...stopped, timeMs });

  expect(deltaMs[306] - deltaMs[296]).toBeCloseTo(9000, -1);
});

describe('a lap that doesn’t go round the course', () => {
  it.each([
    ['an out-lap', 0],
    ['an in-lap', 2],
  ])('is refused when it is %s', async (_, number) => {
    const { baseline } = await simulateBaseline();
    const laps = await simulateLaps();

    expect(() => compareLap(baseline, laps[number])).toThrow(refusal('whole circuit'));
  });

  it('is refused when the logger missed the line and it goes round twice', async () => {
    const { baseline, samples } = await simulateBaseline();
    const rows = range(samples.timeMs.length);

    expect(() => compareLap(baseline, redriven(samples, [...rows, ...rows]))).toThrow(
      refusal('once round'),
    );
  });

  it('is refused when it runs the other way', async () => {
    const { baseline } = await simulateBaseline();
    const [, reversed] = await simulateLaps({ reversed: true });

    expect(() => compareLap(baseline, reversed)).toThrow(refusal('another layout or direction'));
  });

  it('is refused when it takes a shorter layout', async () => {
    const { baseline } = await simulateBaseline();
    const loop = [...range(300), ...range(800, baseline.lengthM)].map((metre) =>
      Object.values(positionAt(baseline.ruler, metre)),
    );
    const [, short] = await simulateLaps({ loop, lapTimesMs: [40_000] });

    expect(() => compareLap(baseline, short)).toThrow(refusal('another layout'));
  });

  it('is refused when it was driven at another circuit', async () => {
    const { baseline, samples } = await simulateBaseline();
    const elsewhere = { ...samples, lat: samples.lat.map((lat) => lat + 1) };

    expect(() => compareLap(baseline, elsewhere)).toThrow(refusal('another layout'));
  });
});
