import type { Span } from '../../../telemetry/comparison/comparison';
import { toPoint, type Plane, type Point } from '../../../telemetry/geo';
import type { Trace } from '../../charts/trace';
import { turnedBy } from '../../map/turning';
import type { Journey } from '../../map/usePlaceOn';

export interface MappedLap {
  trace: Trace;
  /** One for each metre. */
  points: Point[];
  journey: Journey;
}

export function mappedLap(trace: Trace, plane: Plane, turnDeg: number): MappedLap {
  const turn = turnedBy(turnDeg);
  const { lat, lon, elapsedMs } = trace.lap;
  const points: Point[] = [];
  const journey = {
    timeMs: elapsedMs,
    x: new Float64Array(lat.length),
    y: new Float64Array(lat.length),
  };
  for (let metre = 0; metre < lat.length; metre++) {
    const point = turn(toPoint(plane, { lat: lat[metre], lon: lon[metre] }));
    points.push(point);
    journey.x[metre] = point.x;
    journey.y[metre] = point.y;
  }
  return { trace, points, journey };
}

export function pointsIn({ points }: MappedLap, { fromM, toM }: Span): Point[] {
  return points.slice(fromM, toM + 1);
}
