import { range, sum } from 'd3-array';
import { moved, withTimeLost } from '../../../../dev/checkRecordings/comparisons/alterLap';
import { planeAround, toPosition } from '../../geo';
import { moveStartLine } from '../../layouts/editCourse';
import { positionAt, resampleLoop } from '../../layouts/metrePath';
import { simulatedLoop } from '../../../../dev/simulator/track';
import { compareLap, compareLaps } from '../compareLaps';
import { largest, simulateBaseline, simulateLaps } from './simulatedLaps';

async function compareTwoLaps() {
  const { course, samples } = await simulateBaseline();
  const [, slower] = await simulateLaps({ lapTimesMs: [52_900], seed: 2 });
  const { laps, lengthM } = compareLaps(course, samples, [slower]);
  return { course, lengthM, lap: laps[0] };
}

describe('the delta trace', () => {
  it('has a value for each metre of the course', async () => {
    const { course, lap } = await compareTwoLaps();

    expect(lap.deltaMs).toHaveLength(course.lengthM + 1);
  });

  it('runs from zero to the difference of the lap times', async () => {
    const { lap } = await compareTwoLaps();

    expect([lap.deltaMs[0], lap.deltaMs.at(-1)]).toEqual([0, 590]);
  });

  it.each([3, 15])(
    'stays flat for a lap that the receiver put %d m to one side',
    async (offsetM) => {
      const { baseline, samples } = await simulateBaseline();

      const lap = compareLap(baseline, moved(samples, { x: 0.6 * offsetM, y: -0.8 * offsetM }));

      expect(largest(lap.deltaMs)).toBeLessThan(5);
    },
  );

  it('stays flat when the odd fix repeats the position before it', async () => {
    const { baseline, samples } = await simulateBaseline();
    const stale = (values) => values.map((value, row) => (row % 4 === 3 ? values[row - 1] : value));

    const lap = compareLap(baseline, {
      ...samples,
      lat: stale(samples.lat),
      lon: stale(samples.lon),
    });

    expect(largest(lap.deltaMs)).toBeLessThan(15);
  });

  it('stays flat when the odd fix is stamped 50 ms late', async () => {
    const { baseline, samples } = await simulateBaseline();
    const late = (values) =>
      values.map((value, row) => (row % 9 === 4 ? (values[row - 1] + value) / 2 : value));

    const lap = compareLap(baseline, {
      ...samples,
      lat: late(samples.lat),
      lon: late(samples.lon),
    });

    expect(largest(lap.deltaMs)).toBeLessThan(15);
  });

  it.each([20, 600, -40])(
    'stays flat for the same driving timed %d m down the track',
    async (lineM) => {
      const path = resampleLoop(simulatedLoop());
      const planFrom = (startM) => ({
        variation: 0,
        gpsNoiseM: 0,
        loop: range(startM, startM + path.lengthM).map((metre) =>
          Object.values(positionAt(path, metre)),
        ),
      });
      const { baseline } = await simulateBaseline(planFrom(0));
      const [, timedElsewhere] = await simulateLaps(planFrom(lineM));

      expect(largest(compareLap(baseline, timedElsewhere).deltaMs)).toBeLessThan(15);
    },
  );
});

describe('the corners of a lap', () => {
  it('tile it from line to line', async () => {
    const { lap, lengthM } = await compareTwoLaps();

    expect([...lap.corners.map(({ fromM }) => fromM), lengthM]).toEqual([
      0,
      ...lap.corners.map(({ toM }) => toM),
    ]);
  });

  it('have times that add up to the lap', async () => {
    const { lap } = await compareTwoLaps();

    expect(sum(lap.corners, ({ timeMs }) => timeMs)).toBeCloseTo(52_900);
  });

  it('have deltas that add up to the gap', async () => {
    const { lap } = await compareTwoLaps();

    expect(sum(lap.corners, ({ deltaMs }) => deltaMs)).toBeCloseTo(590);
  });

  it('each have their apex inside their own stretch', async () => {
    const { lap } = await compareTwoLaps();

    expect(lap.corners.filter(({ fromM, apexM, toM }) => apexM < fromM || apexM >= toM)).toEqual(
      [],
    );
  });

  it('show 0.4 s lost in one of them in that corner alone', async () => {
    const { baseline, reference, hairpin } = await simulateBaseline();

    const { corners } = compareLap(baseline, withTimeLost(reference, hairpin, 400));

    expect(corners.filter(({ deltaMs }) => Math.abs(deltaMs) > 5)).toMatchObject([
      { n: hairpin.n, deltaMs: expect.closeTo(400, -1.5) },
    ]);
  });
});

it('draws a lap with a GPS offset on top of the reference', async () => {
  const { baseline, reference, samples } = await simulateBaseline();

  const lap = compareLap(baseline, moved(samples, { x: 0, y: 3 }));

  expect(lap.lat[500]).toBeCloseTo(reference.lat[500], 6);
});

it.each([-3, 3])(
  'keeps a lap’s two ends apart when its line is %d m from the layout’s',
  async (lineM) => {
    const { baseline, course, samples } = await simulateBaseline();
    const speedKmh = Float32Array.from(samples.timeMs, (timeMs) => (timeMs < 26_000 ? 60 : 90));
    const nearby = moveStartLine(course, positionAt(baseline.ruler, lineM));

    const { reference } = compareLaps(nearby, { ...samples, speedKmh }, []);

    expect([reference.speedKmh[0], reference.speedKmh.at(-1)]).toEqual([60, 90]);
  },
);

it('compares laps of a 4 km ring that has no corners', async () => {
  const plane = planeAround({ lat: 45, lon: 9 });
  const loop = range(0, 2 * Math.PI, 0.01).map((angle) =>
    Object.values(toPosition(plane, { x: 640 * Math.cos(angle), y: 640 * Math.sin(angle) })),
  );
  const { baseline } = await simulateBaseline({ loop, lapTimesMs: [120_000] });
  const [, slower] = await simulateLaps({ loop, lapTimesMs: [121_000] });

  const { corners, deltaMs } = compareLap(baseline, slower);

  expect(corners).toEqual([]);
  expect(deltaMs[2010]).toBeCloseTo(500, -2);
});
