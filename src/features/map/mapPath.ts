import { line } from 'd3-shape';
import type { Point } from '../../telemetry/geo';
import { onCanvas, type Canvas } from './projection';

export const MOST_LINE_POINTS = 2000;

/** A bend drawn in steps this short looks smooth. */
const SHORTEST_STEP_DP = 3;

const pathThrough = line<Point>(
  ({ x }) => x,
  ({ y }) => y,
).digits(1);

function thinned(points: Point[], shortestStepM: number): Point[] {
  const stride = Math.ceil(points.length / (MOST_LINE_POINTS - 1));
  const kept = points.slice(0, 1);
  for (let index = stride; index < points.length - 1; index += stride) {
    const { x, y } = points[index];
    const last = kept[kept.length - 1];
    if (Math.hypot(x - last.x, y - last.y) >= shortestStepM) kept.push(points[index]);
  }
  return kept.concat(points.slice(-1));
}

/** The SVG path of a line on the ground, through no more points than show. */
export function mapPath(canvas: Canvas, points: Point[]): string {
  const kept = thinned(points, SHORTEST_STEP_DP / canvas.dpPerM);
  return pathThrough(kept.map((point) => onCanvas(canvas, point))) ?? '';
}
