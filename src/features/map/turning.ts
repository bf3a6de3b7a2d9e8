import { least, range } from 'd3-array';
import type { Loop } from '../../../domain/records/circuit';
import { RADIANS_PER_DEGREE, type Point } from '../../telemetry/geo';
import { areaOf, pointsRound } from './projection';

const TURNS_DEG = range(-90, 90, 10);

/** Turns points clockwise round the origin. */
export function turnedBy(turnDeg: number): (point: Point) => Point {
  const cos = Math.cos(turnDeg * RADIANS_PER_DEGREE);
  const sin = Math.sin(turnDeg * RADIANS_PER_DEGREE);
  return ({ x, y }) => ({ x: x * cos + y * sin, y: y * cos - x * sin });
}

/** The turn that lays a course on its long side, where a wide map shows it largest. */
export function flattestTurnDeg(loop: Loop): number {
  const points = pointsRound(loop);
  return least(TURNS_DEG, (turnDeg) => areaOf(points.map(turnedBy(turnDeg))).heightM) ?? 0;
}
