import type { Position } from '../../domain/records/circuit';

export const RADIANS_PER_DEGREE = Math.PI / 180;
const EARTH_RADIUS_M = 6_371_008.8;

/** Metres east (`x`) and north (`y`) of a plane's origin. */
export interface Point {
  x: number;
  y: number;
}

/** A flat map around `origin`, which is accurate enough across one circuit. */
export interface Plane {
  origin: Position;
  metresPerDegreeLat: number;
  metresPerDegreeLon: number;
}

export function planeAround(origin: Position): Plane {
  const metresPerDegreeLat = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
  const metresPerDegreeLon = metresPerDegreeLat * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return { origin, metresPerDegreeLat, metresPerDegreeLon };
}

export function toPoint(plane: Plane, { lat, lon }: Position): Point {
  return {
    x: (lon - plane.origin.lon) * plane.metresPerDegreeLon,
    y: (lat - plane.origin.lat) * plane.metresPerDegreeLat,
  };
}

export function toPosition(plane: Plane, { x, y }: Point): Position {
  return {
    lat: plane.origin.lat + y / plane.metresPerDegreeLat,
    lon: plane.origin.lon + x / plane.metresPerDegreeLon,
  };
}

/** The great-circle distance, for places however far apart. */
export function distanceBetweenM(a: Position, b: Position): number {
  const halfLat = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const halfLon = Math.sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(halfLat ** 2 + cosines * halfLon ** 2));
}

/** Degrees clockwise from north, from 0 up to 360. */
export function headingDeg(from: Point, to: Point): number {
  return (Math.atan2(to.x - from.x, to.y - from.y) / RADIANS_PER_DEGREE + 360) % 360;
}
