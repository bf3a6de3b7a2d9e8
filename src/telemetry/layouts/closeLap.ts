import type { Loop } from '../../../domain/records/circuit';
import { planeAround, toPoint, toPosition, type Point } from '../geo';

/** The lap's last metres, over which it is eased sideways to meet its start. */
const EASING_M = 60;

/** The direction of arrival is taken over this distance, which evens out GPS noise. */
const APPROACH_M = 5;

function distanceM(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** The part of the way from `end` to `start` that lies across the direction of travel. */
function sidewaysGap(approach: Point, end: Point, start: Point): Point {
  const approachM = distanceM(approach, end);
  const across = { x: (end.y - approach.y) / approachM, y: (approach.x - end.x) / approachM };
  const gapM = (start.x - end.x) * across.x + (start.y - end.y) * across.y;
  return { x: across.x * gapM, y: across.y * gapM };
}

/**
 * A lap seldom ends on the part of the start line where it began. Joined as it is, the step across
 * the track would add length and read as a chicane.
 */
export function closeLap(lap: Loop): Loop {
  const plane = planeAround({ lat: lap[0][0], lon: lap[0][1] });
  const pointOf = ([lat, lon]: Loop[number]): Point => toPoint(plane, { lat, lon });
  const end = pointOf(lap[lap.length - 1]);
  const approach = lap.findLast((pair) => distanceM(pointOf(pair), end) >= APPROACH_M);
  if (!approach) return lap;

  const gap = sidewaysGap(pointOf(approach), end, pointOf(lap[0]));
  const closed = [...lap];
  for (let index = lap.length - 1, toGoM = 0; index > 0 && toGoM < EASING_M; index--) {
    const point = pointOf(lap[index]);
    const share = 1 - toGoM / EASING_M;
    const { lat, lon } = toPosition(plane, {
      x: point.x + gap.x * share,
      y: point.y + gap.y * share,
    });
    closed[index] = [lat, lon];
    toGoM += distanceM(point, pointOf(lap[index - 1]));
  }
  return closed;
}
