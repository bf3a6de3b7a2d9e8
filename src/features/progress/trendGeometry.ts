import { max } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import type { TrendPoint } from '../../services/sessions/trends';
import type { SetupMark } from './setupMarks';

export const CHART_HEIGHT = 220;
export const MARK_RADIUS = 10;
const MARGIN = { top: 32, right: 12, bottom: 28, left: 56 };

/** Slower than this against the best so far is a shakedown or a fault, and would flatten the rest. */
const OFF_PACE_RATIO = 1.07;
/** Keeps a few thousandths from looking like a leap, and the axis in whole tenths. */
const LEAST_SPAN_MS = 500;
export const TICK_COUNT = 4;

export interface TrendGeometry {
  /** By a point's index. Sessions are evenly spaced, or a race day would be one smudge. */
  x: ScaleLinear<number, number>;
  /** By lap time, with faster lower down. An off-pace time stays at the top edge. */
  y: ScaleLinear<number, number>;
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export function trendGeometry(points: TrendPoint[], width: number): TrendGeometry {
  const { top, left } = MARGIN;
  const [right, bottom] = [width - MARGIN.right, CHART_HEIGHT - MARGIN.bottom];
  const onPace = points.filter(
    ({ lap, bestSoFarMs }) => lap.timeMs <= bestSoFarMs * OFF_PACE_RATIO,
  );
  const fastestMs = points[points.length - 1].bestSoFarMs;
  const slowestMs = Math.max(fastestMs + LEAST_SPAN_MS, max(onPace, ({ lap }) => lap.timeMs) ?? 0);
  return {
    x: scaleLinear([0, points.length - 1], [left, right]).clamp(true),
    y: scaleLinear([fastestMs, slowestMs], [bottom, top]).nice(TICK_COUNT).clamp(true),
    top,
    right,
    bottom,
    left,
  };
}

export function isOffScale({ y }: TrendGeometry, { lap }: TrendPoint): boolean {
  return lap.timeMs > y.domain()[1];
}

/** Of marks too close for both to be numbered, the later one is. */
export function withRoomForNumber(marks: SetupMark[], { x }: TrendGeometry): SetupMark[] {
  const kept: SetupMark[] = [];
  for (const mark of marks.toReversed()) {
    const next = kept.at(0);
    if (!next || x(next.index) - x(mark.index) > 2 * MARK_RADIUS) kept.unshift(mark);
  }
  return kept;
}
