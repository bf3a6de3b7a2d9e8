import { range } from 'd3-array';
import { neverPause } from '../../../telemetry/pause';
import { readLaps } from '../readLaps';

const laps = range(20).map((number) => ({ kind: 'full', sampleKey: `file ${number}` }));

it('asks for four files at a time', () => {
  const neverAnswers = jest.fn(() => new Promise(() => undefined));

  void readLaps(laps, neverAnswers, neverPause);

  expect(neverAnswers).toHaveBeenCalledTimes(4);
});

it('gives every lap of a long run its own samples', async () => {
  const sampled = await readLaps(laps, async (sampleKey) => sampleKey, neverPause);

  expect(sampled).toEqual(laps.map((lap) => ({ ...lap, samples: lap.sampleKey })));
});
