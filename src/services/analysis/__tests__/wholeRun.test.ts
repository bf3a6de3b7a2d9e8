import { simulateRun } from '../../../../dev/simulator/simulateRun';
import { neverPause } from '../../../telemetry/pause';
import { wholeRunOf } from '../wholeRun';

const { gps } = simulateRun({ lapTimesMs: Array(30).fill(53_000) });

it('thins a long recording’s line to the limit, and no further than it must', async () => {
  const { line } = await wholeRunOf(gps, 2000, neverPause);

  expect(line.length).toBeLessThanOrEqual(2000);
  expect(line.length).toBeGreaterThan(1400);
});

it('keeps every fix for the cursor', async () => {
  const { x } = await wholeRunOf(gps, 2000, neverPause);

  expect(x.length).toBe(gps.timeMs.length);
});
