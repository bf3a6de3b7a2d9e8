import { max, min } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { LapLine } from '../../services/sessionDetail/lapLines';
import type { Size } from '../charts/useSize';

export const PLOT_MARGIN = { top: 10, right: 10, bottom: 24, left: 48 };

/** Keeps the first dot clear of the axis labels. */
const DOT_INSET = 10;

/** Very even laps still look even, as they wouldn't on a scale that fitted them exactly. */
const LEAST_SPAN_MS = 500;

const DP_PER_LAP_LABEL = 36;

interface LapDot {
  line: LapLine;
  x: number;
  y: number;
}

interface LapTimePlot {
  timeScale: ScaleLinear<number, number>;
  lapLabels: { number: number; x: number }[];
  dots: LapDot[];
  path: string;
}

/** Places at least two laps, which are in driving order. A slower lap is higher up. */
export function lapTimePlot(laps: LapLine[], { width, height }: Size): LapTimePlot {
  const numbers = laps.map(({ lap }) => lap.number);
  const bestMs = min(laps, ({ lap }) => lap.timeMs) ?? 0;
  const slowestMs = max(laps, ({ lap }) => lap.timeMs) ?? 0;
  const { top, right, bottom, left } = PLOT_MARGIN;

  const lapScale = scaleLinear(
    [numbers[0], numbers[numbers.length - 1]],
    [left + DOT_INSET, width - right],
  );
  const timeScale = scaleLinear(
    [bestMs, Math.max(slowestMs, bestMs + LEAST_SPAN_MS)],
    [height - bottom, top],
  ).nice(3);
  const dots = laps.map((each) => ({
    line: each,
    x: lapScale(each.lap.number),
    y: timeScale(each.lap.timeMs),
  }));

  return {
    timeScale,
    dots,
    path: line()(dots.map(({ x, y }) => [x, y])) ?? '',
    lapLabels: lapScale
      .ticks((width - left) / DP_PER_LAP_LABEL)
      .filter(Number.isInteger)
      .map((number) => ({ number, x: lapScale(number) })),
  };
}
