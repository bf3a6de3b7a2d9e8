import { bisectLeft } from 'd3-array';
import { CHANNELS } from '../../channels';
import { channelByMetre } from '../channelByMetre';
import { compareLap } from '../compareLaps';
import { simulateBaseline, withChannel } from './simulatedLaps';

it('gives a sensor’s value at each metre', async () => {
  const { baseline, samples } = await simulateBaseline();
  const lap = compareLap(
    baseline,
    withChannel(samples, CHANNELS.water, (row) => 40 + samples.distanceM[row] / 100),
  );

  expect(channelByMetre(lap, 'water')[500]).toBeCloseTo(45, 1);
});

it.each([0, 1, 2])(
  'keeps a peak of the revs that falls between two metres (%d)',
  async (rowsOn) => {
    const { baseline, samples, hairpin } = await simulateBaseline({ rateHz: 25 });
    const peakRow = bisectLeft(samples.distanceM, hairpin.apexM) + rowsOn;
    const lap = compareLap(
      baseline,
      withChannel(samples, CHANNELS.rpm, (row) => (row === peakRow ? 15_000 : 9000)),
    );

    expect(Math.max(...channelByMetre(lap, 'rpm'))).toBe(15_000);
  },
);

it('never gives half a gear', async () => {
  const { baseline, samples } = await simulateBaseline();
  const lap = compareLap(
    baseline,
    withChannel(samples, CHANNELS.gear, (row) => 2 + (row % 2)),
  );

  expect(new Set(channelByMetre(lap, 'gear'))).toEqual(new Set([2, 3]));
});

it('gives the GPS channels by their keys too', async () => {
  const { reference } = await simulateBaseline();

  expect(channelByMetre(reference, 'speed')).toBe(reference.speedKmh);
});

it('gives null for a channel that the logger didn’t record', async () => {
  const { reference } = await simulateBaseline();

  expect(channelByMetre(reference, 'exhaust')).toBeNull();
});
