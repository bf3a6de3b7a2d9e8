import { chartDataOf } from '../chartData';
import { formatReading, formatTick } from '../readings';

function traceWith(name, ...sensors) {
  const channels = sensors.map((sensor) => ({ ...sensor, values: Float32Array.of(1, 2) }));
  const lap = {
    speedKmh: Float64Array.of(80, 160.9344),
    rows: Float64Array.of(0, 1),
    samples: { channels },
  };
  return { name, lap };
}
const chartOf = (channels, traces, unit = 'kmh') =>
  chartDataOf({ title: 'Chart', channels }, traces, unit);
const brakeIn = (unit) => ({ key: 'brake', name: 'Brake', unit });

it('gives speeds in the user’s unit', () => {
  const [speed] = chartOf(['speed'], [traceWith('Lap 1')], 'mph').series;

  expect(speed.unit).toBe('mph');
  expect(speed.lines[0].values[1]).toBeCloseTo(100);
});

it('draws the half of a pair that was recorded, and names the other', () => {
  const chart = chartOf(['custom:lambda', 'speed'], [traceWith('Lap 1')]);

  expect(chart).toMatchObject({
    series: [{ key: 'speed' }],
    gaps: ['Lambda wasn’t recorded in this session.'],
  });
});

it('names the lap that lacks a channel', () => {
  const chart = chartOf(['brake'], [traceWith('Lap 1', brakeIn('bar')), traceWith('Reference')]);

  expect(chart.gaps).toEqual(['Brake is missing for: Reference.']);
});

it('keeps a brake travel off the scale of a brake pressure', () => {
  const traces = [traceWith('Lap 1', brakeIn('bar')), traceWith('Reference', brakeIn('mm'))];

  expect(chartOf(['brake'], traces).series[0].lines).toHaveLength(1);
});

it('gives no sign to a reading that rounds to zero', () => {
  expect([0.59, -0.0001, -0.2].map((value) => formatReading(value, 3, true))).toEqual([
    '+0.590',
    '0.000',
    '−0.200',
  ]);
});

it('shortens thousands on a scale', () => {
  expect([800, 8000, 12_250].map((value) => formatTick(value))).toEqual(['800', '8k', '12.25k']);
});
