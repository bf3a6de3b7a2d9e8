import { greatest, min, range } from 'd3-array';
import type { Point } from '../../telemetry/geo';

const DIRECTIONS = range(0, 2 * Math.PI, Math.PI / 6);

export function gapBetween(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** A place `reach` away from each corner, on the side most clear of the track and other labels. */
export function labelPlaces(corners: Point[], track: Point[], reach: number): Point[] {
  const places: Point[] = [];
  for (const corner of corners) {
    const near = [...track, ...places].filter((other) => gapBetween(corner, other) < 2 * reach);
    const around = DIRECTIONS.map((angle) => ({
      x: corner.x + reach * Math.cos(angle),
      y: corner.y + reach * Math.sin(angle),
    }));
    const clearance = (place: Point): number => min(near, (other) => gapBetween(place, other)) ?? 0;
    places.push(greatest(around, clearance) ?? corner);
  }
  return places;
}
