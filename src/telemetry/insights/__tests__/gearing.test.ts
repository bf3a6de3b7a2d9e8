import { least } from 'd3-array';
import { CHANNELS } from '../../channels';
import { simulateBaseline, withChannel } from '../../comparison/__tests__/simulatedLaps';
import { compareLap } from '../../comparison/compareLaps';
import { gearingOptions } from '../gearing';
import { revsOf } from '../revs';

async function revsWith(rpmAt) {
  const { baseline, samples } = await simulateBaseline();
  const lap = withChannel(samples, CHANNELS.rpm, (row) => rpmAt(samples.speedKmh[row], row));
  return revsOf(compareLap(baseline, lap), baseline.ruler);
}

const limited = (speedKmh) => Math.min(13_000, Math.max(9000, speedKmh * 125));

describe('the revs', () => {
  it('peak on the longest straight and are lowest in the slowest corner', async () => {
    const { reference } = await simulateBaseline();
    const slowestCorner = least(reference.corners, ({ apexKmh }) => apexKmh).n;

    expect(await revsWith(limited)).toEqual({ peakRpm: 13_000, lowestRpm: 9000, slowestCorner });
  });

  it.each([17_735, 0])('are unmoved by single readings of %d', async (spikeRpm) => {
    const spiky = (speedKmh, row) => (row % 6 === 0 ? spikeRpm : limited(speedKmh));

    expect(await revsWith(spiky)).toMatchObject({ peakRpm: 13_000, lowestRpm: 9000 });
  });

  it('are unknown when the lead has come off', async () => {
    expect(await revsWith(() => 0)).toBeNull();
  });

  it('are unknown without an rpm channel', async () => {
    const { baseline, samples } = await simulateBaseline();

    expect(revsOf(compareLap(baseline, { ...samples, channels: [] }), baseline.ruler)).toBeNull();
  });
});

describe('the gearing options', () => {
  const revs = { peakRpm: 16_000, lowestRpm: 8000, slowestCorner: 4 };

  it('scale the revs by one rear tooth less and one more', () => {
    expect(gearingOptions(revs, '11/80')).toEqual([
      { gearing: '11/79', rearTeethChange: -1, peakRpm: 15_800, lowestRpm: 7900 },
      { gearing: '11/81', rearTeethChange: 1, peakRpm: 16_200, lowestRpm: 8100 },
    ]);
  });

  it('are none when the setup has no gearing', () => {
    expect(gearingOptions(revs, '')).toEqual([]);
  });
});
