import { rowAtTime, valueAtRow } from '../lookUp';
import { metreOfX, metresToDraw, valueScale } from '../plotGeometry';
import { spanAround } from '../spans';

const wholeLap = { fromM: 0, toM: 1213 };
const waves = Float64Array.from({ length: 1214 }, (_, metre) => Math.sin(metre / 20));

it.each([100, 311, 1213])('draws no more points than a chart %i wide has room for', (width) => {
  expect(metresToDraw(waves, wholeLap, width).length).toBeLessThanOrEqual(width);
});

it('keeps a peak and a dip that last a single metre', () => {
  const spiked = waves.with(501, 9).with(503, -9);

  expect(metresToDraw(spiked, wholeLap, 100)).toEqual(expect.arrayContaining([501, 503]));
});

it('draws every metre once there is room', () => {
  expect(metresToDraw(waves, { fromM: 10, toM: 13 }, 100)).toEqual([10, 11, 12, 13]);
});

it('puts a flat line in the middle of its chart', () => {
  const scale = valueScale([{ values: new Float64Array(1214) }], wholeLap, 0, 100);

  expect(scale(0)).toBeCloseTo(50);
});

it('holds the cursor at the end of the span when the finger goes past it', () => {
  const axis = { span: { fromM: 100, toM: 200 }, left: 40, right: 340 };

  expect([0, 190, 400].map((x) => metreOfX(axis, x))).toEqual([100, 150, 200]);
});

it('keeps a pinched metre under the fingers', () => {
  expect(spanAround(500, 0.25, 200, 1213)).toEqual({ fromM: 450, toM: 650 });
});

it('never zooms out beyond the lap', () => {
  expect(spanAround(1200, 0.5, 5000, 1213)).toEqual(wholeLap);
});

it('finds the metre at a time, past a place where the clock stood still', () => {
  expect(rowAtTime(Float64Array.of(0, 100, 100, 300), 200)).toBe(2.5);
});

it('leaves a kart that has finished on its last metre', () => {
  expect(rowAtTime(Float64Array.of(0, 100, 300), 900)).toBe(2);
});

it('reads a value between two metres', () => {
  expect(valueAtRow(Float64Array.of(60, 80), 0.25)).toBe(65);
});
