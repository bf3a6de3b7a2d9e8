import { bisectLeft } from 'd3-array';
import {
  moved,
  withEarlierBraking,
  withSlowerApex,
  withSlowerExit,
  withTimeLost,
} from '../../../../dev/checkRecordings/comparisons/alterLap';
import {
  simulateBaseline,
  simulateLaps,
  withGpsGap,
} from '../../comparison/__tests__/simulatedLaps';
import { baselineOf, compareLap } from '../../comparison/compareLaps';
import { moveStartLine } from '../../layouts/editCourse';
import { positionAt } from '../../layouts/metrePath';
import { findingsOf } from '../findings';

function debriefOf(baseline, samples) {
  const rivals = [{ number: null, lap: baseline.reference }];
  return findingsOf(compareLap(baseline, samples), rivals, baseline.stretches);
}

const kindsOf = (findings) => findings.flatMap(({ causes }) => causes.map(({ kind }) => kind));

describe('a planted loss', () => {
  it('is put down to earlier braking', async () => {
    const { baseline, reference, hairpin } = await simulateBaseline();

    expect(debriefOf(baseline, withEarlierBraking(reference, hairpin, 8))).toMatchObject([
      {
        corner: hairpin.n,
        causes: [{ kind: 'brakesEarlier', distanceM: expect.closeTo(7, -0.5) }],
      },
    ]);
  });

  it('is put down to a slower apex', async () => {
    const { baseline, reference, hairpin } = await simulateBaseline();

    expect(debriefOf(baseline, withSlowerApex(reference, hairpin, 4))).toMatchObject([
      { corner: hairpin.n, causes: [{ kind: 'slowerApex', speedKmh: expect.closeTo(4, 0) }] },
    ]);
  });

  it('is put down to a slower exit', async () => {
    const { baseline, reference, hairpin } = await simulateBaseline();

    expect(debriefOf(baseline, withSlowerExit(reference, hairpin, 4))).toMatchObject([
      { corner: hairpin.n, causes: [{ kind: 'slowerExit', speedKmh: expect.closeTo(4, 0) }] },
    ]);
  });

  it('is put down to a longer line when the speed is the same', async () => {
    const { baseline, samples } = await simulateBaseline();
    const longer = (values) => values.map((value) => value * 1.012);
    const wider = (values) => values.map((value) => values[0] + (value - values[0]) * 1.012);
    const { lat, lon, timeMs, distanceM } = samples;
    const lap = {
      ...samples,
      lat: wider(lat),
      lon: wider(lon),
      timeMs: longer(timeMs),
      distanceM: longer(distanceM),
    };

    expect(debriefOf(baseline, lap)[0].causes).toMatchObject([{ kind: 'longerLine' }]);
  });
});

it('names the three corners that lose the most, the largest first', async () => {
  const { baseline, reference } = await simulateBaseline();
  const slower = [200, 500, 100, 300].reduce(
    (lap, lossMs, index) => compareLap(baseline, withTimeLost(lap, lap.corners[index], lossMs)),
    reference,
  );

  expect(debriefOf(baseline, slower.samples).map(({ corner }) => corner)).toEqual([2, 4, 1]);
});

describe('no advice is given', () => {
  it('for a lap against itself', async () => {
    const { baseline, samples } = await simulateBaseline();

    expect(debriefOf(baseline, samples)).toEqual([]);
  });

  it('for the same driving with other GPS errors', async () => {
    const { baseline } = await simulateBaseline({ variation: 0 });
    const [, again] = await simulateLaps({ variation: 0, seed: 2 });

    expect(debriefOf(baseline, moved(again, { x: 3, y: 0 }))).toEqual([]);
  });

  it('for time that only the logger’s clock lost', async () => {
    const { baseline, samples, hairpin } = await simulateBaseline();
    const timeMs = samples.timeMs.map((ms, row) =>
      samples.distanceM[row] > hairpin.apexM ? ms + 100 : ms,
    );

    expect(debriefOf(baseline, { ...samples, timeMs })).toEqual([]);
  });

  it('for a corner in a GPS gap', async () => {
    const { baseline, reference, hairpin } = await simulateBaseline();
    const slower = withTimeLost(reference, hairpin, 400);

    expect(debriefOf(baseline, withGpsGap(slower, hairpin.apexM - 25, hairpin.apexM + 25))).toEqual(
      [],
    );
  });
});

it('doesn’t take a jolt in the reference’s speed for a cause', async () => {
  const { course, samples, reference, hairpin } = await simulateBaseline({ rateHz: 25 });
  const joltRow = bisectLeft(samples.distanceM, hairpin.apexM + 25);
  const speedKmh = samples.speedKmh.map((kmh, row) =>
    Math.abs(row - joltRow) <= 1 ? kmh + 5 : kmh,
  );

  const findings = debriefOf(
    baselineOf(course, { ...samples, speedKmh }),
    withSlowerApex(reference, hairpin, 4),
  );

  expect(kindsOf(findings)).toEqual(['slowerApex']);
});

it('gives no braking distance when the braking began before the start line', async () => {
  const { baseline, course, samples, reference, hairpin } = await simulateBaseline();
  const lateLine = moveStartLine(course, positionAt(baseline.ruler, hairpin.entryM - 5));

  const findings = debriefOf(
    baselineOf(lateLine, samples),
    withEarlierBraking(reference, hairpin, 14),
  );

  expect(kindsOf(findings)).toEqual(['slowerEntry']);
});
