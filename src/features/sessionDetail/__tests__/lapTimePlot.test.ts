import { aLap } from '../../../../test/builders';
import { lapTimePlot } from '../lapTimePlot';

function plotOf(timesMs) {
  const laps = timesMs.map((timeMs, index) => ({ lap: aLap({ number: index + 1, timeMs }) }));
  return lapTimePlot(laps, { width: 300, height: 150 });
}

it('draws a slower lap higher up', () => {
  const [slower, faster] = plotOf([53_000, 52_000]).dots;

  expect(slower.y).toBeLessThan(faster.y);
});

it('draws laps a hundredth apart nearly level', () => {
  const [first, second] = plotOf([52_000, 52_010]).dots;

  expect(Math.abs(first.y - second.y)).toBeLessThan(3);
});

it('labels only whole laps', () => {
  expect(plotOf([53_000, 52_000]).lapLabels.map(({ number }) => number)).toEqual([1, 2]);
});

it('labels a few of 150 laps', () => {
  expect(plotOf(Array(150).fill(52_000)).lapLabels.length).toBeLessThanOrEqual(8);
});
