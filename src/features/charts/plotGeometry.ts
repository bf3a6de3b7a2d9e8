import { range } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import type { Span } from '../../telemetry/comparison/comparison';
import { lowestMetre, peakMetre } from '../../telemetry/comparison/series';
import type { TraceLine } from './chartData';

export const VALUE_TICK_COUNT = 3;

/** A scale never spans less than this, or a flat line would show its noise as mountains. */
const LEAST_SPREAD = 0.05;

export type Scale = ScaleLinear<number, number>;

/** The distance axis that all charts of a stack share: `span` runs from `left` to `right`. */
export interface DistanceAxis {
  span: Span;
  left: number;
  right: number;
  /** Of the whole chart, with its margins. */
  width: number;
}

export function xOfMetre({ span, left, right }: DistanceAxis, metre: number): number {
  'worklet';
  return left + ((metre - span.fromM) / (span.toM - span.fromM)) * (right - left);
}

/** How far across the plot `x` lies, from 0 to 1. */
export function shareOfX({ left, right }: DistanceAxis, x: number): number {
  'worklet';
  return Math.min(Math.max((x - left) / (right - left), 0), 1);
}

export function metreOfX(axis: DistanceAxis, x: number): number {
  'worklet';
  return axis.span.fromM + shareOfX(axis, x) * (axis.span.toM - axis.span.fromM);
}

export function extentOf(lines: TraceLine[], { fromM, toM }: Span): [number, number] {
  return [
    Math.min(...lines.map(({ values }) => values[lowestMetre(values, fromM, toM)])),
    Math.max(...lines.map(({ values }) => values[peakMetre(values, fromM, toM)])),
  ];
}

/** Fills the height with what is in view, so that zooming in also spreads the lines apart. */
export function valueScale(lines: TraceLine[], span: Span, top: number, bottom: number): Scale {
  const [lowest, highest] = extentOf(lines, span);
  const padding = Math.max(0, LEAST_SPREAD - (highest - lowest)) / 2;
  return scaleLinear([lowest - padding, highest + padding], [bottom, top]).nice();
}

/** At most `mostPoints` metres of the span: the lowest and the highest of each equal part. */
export function metresToDraw(
  values: Float64Array,
  { fromM, toM }: Span,
  mostPoints: number,
): number[] {
  if (toM - fromM < mostPoints) return range(fromM, toM + 1);

  const partCount = Math.max(1, Math.floor(mostPoints / 2) - 1);
  const partM = Math.ceil((toM - fromM) / partCount);
  const metres = [fromM];
  for (let firstM = fromM + 1; firstM < toM; firstM += partM) {
    const lastM = Math.min(firstM + partM, toM) - 1;
    const dipM = lowestMetre(values, firstM, lastM);
    const peakM = peakMetre(values, firstM, lastM);
    metres.push(Math.min(dipM, peakM), Math.max(dipM, peakM));
  }
  metres.push(toM);
  return metres;
}

export function linePath(values: Float64Array, axis: DistanceAxis, scale: Scale): string {
  const draw = line<number>(
    (metre) => xOfMetre(axis, metre),
    (metre) => scale(values[metre]),
  );
  return draw.digits(1)(metresToDraw(values, axis.span, axis.right - axis.left)) ?? '';
}

/** The ground between a line and zero, on one side of zero only. */
export function areaPath(
  values: Float64Array,
  axis: DistanceAxis,
  scale: Scale,
  side: 'above' | 'below',
): string {
  const y = scale.copy().clamp(true);
  const limit = side === 'above' ? Math.max : Math.min;
  const draw = area<number>(
    (metre) => xOfMetre(axis, metre),
    y(0),
    (metre) => y(limit(values[metre], 0)),
  );
  return draw.digits(1)(metresToDraw(values, axis.span, axis.right - axis.left)) ?? '';
}
