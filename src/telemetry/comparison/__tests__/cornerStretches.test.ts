import { positionAt } from '../../layouts/metrePath';
import { baselineOf } from '../compareLaps';
import { simulateBaseline } from './simulatedLaps';

it('starts a corner’s stretch before its braking zone', async () => {
  const { hairpin } = await simulateBaseline();

  expect(hairpin.approach).toBe('brake');
  expect(hairpin.entryM - hairpin.fromM).toBeGreaterThan(10);
});

it('gives each corner a stretch, even on the line or a metre from the next', async () => {
  const { baseline, course, samples } = await simulateBaseline();
  const corners = [0, 1, 2, -1].map((metre, index) => ({
    n: index + 1,
    ...positionAt(baseline.ruler, metre),
  }));

  const { stretches } = baselineOf({ ...course, corners }, samples);

  expect(stretches.map(({ fromM, pointM, toM }) => fromM <= pointM && pointM < toM)).toEqual([
    true,
    true,
    true,
    true,
  ]);
});
