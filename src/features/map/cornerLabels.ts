import { greatest, least, min, range } from 'd3-array';
import type { Point } from '../../telemetry/geo';

export const BADGE_DP = 18;

const DIRECTIONS = range(0, 2 * Math.PI, Math.PI / 8);

/** With less room than this, something runs through the number, and it steps further out. */
const LEAST_CLEARANCE_DP = 5;
const STEP_OUT_DP = 8;

/** Badges are square, so two things are as far apart as the larger of their two offsets. */
function squareGap(a: Point, b: Point): number {
  return Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y));
}

function squareRound({ x, y }: Point, reach: number): Point[] {
  return DIRECTIONS.map((angle) => {
    const [east, south] = [Math.cos(angle), Math.sin(angle)];
    const length = reach / Math.max(Math.abs(east), Math.abs(south));
    return { x: x + length * east, y: y + length * south };
  });
}

/** A place `reach` away from each corner, on the side most clear of the track and other labels. */
export function labelPlaces(corners: Point[], track: Point[], reach: number): Point[] {
  const cornerNearest = ({ x, y }: Point): Point | undefined =>
    least(corners, (corner) => Math.hypot(corner.x - x, corner.y - y));

  function clearestPlace(corner: Point, labels: Point[]): Point {
    const near = track.filter((point) => squareGap(corner, point) < 2 * reach + STEP_OUT_DP);
    function clearance(place: Point): number {
      // There it would be read as another corner's number.
      if (cornerNearest(place) !== corner) return -BADGE_DP;
      return Math.min(
        min(near, (point) => squareGap(place, point)) ?? reach,
        min(labels, (label) => squareGap(place, label) - BADGE_DP / 2) ?? reach,
      );
    }

    const close = greatest(squareRound(corner, reach), clearance) ?? corner;
    if (clearance(close) >= LEAST_CLEARANCE_DP) return close;
    return greatest([close, ...squareRound(corner, reach + STEP_OUT_DP)], clearance) ?? close;
  }

  // In the second round, a label makes way for those that were placed after it.
  const places: Point[] = [];
  for (const index of [...corners.keys(), ...corners.keys()]) {
    const others = places.filter((_, other) => other !== index);
    places[index] = clearestPlace(corners[index], others);
  }
  return places;
}
