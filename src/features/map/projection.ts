import type { Loop } from '../../../domain/records/circuit';
import { planeAround, toPoint, type Plane, type Point } from '../../telemetry/geo';
import type { Size } from '../charts/useSize';

/** A kart that never left the pits still gets a map of this size. */
const LEAST_EXTENT_M = 20;

/** A rectangle of ground round its centre. */
export interface Area extends Point {
  widthM: number;
  heightM: number;
}

/** The point in the middle of the view. One scale for both directions keeps true proportions. */
export interface Camera extends Point {
  dpPerM: number;
}

/** The surface that a map is drawn on. */
export type Canvas = Camera & Size;

export function planeOf([[lat, lon]]: Loop): Plane {
  return planeAround({ lat, lon });
}

/** Ends on its first point again. */
export function pointsRound(loop: Loop): Point[] {
  const plane = planeOf(loop);
  return [...loop, loop[0]].map(([lat, lon]) => toPoint(plane, { lat, lon }));
}

export function areaOf(points: Point[]): Area {
  let [west, east, south, north] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { x, y } of points) {
    if (x < west) west = x;
    if (x > east) east = x;
    if (y < south) south = y;
    if (y > north) north = y;
  }
  return {
    x: (west + east) / 2,
    y: (south + north) / 2,
    widthM: Math.max(east - west, LEAST_EXTENT_M),
    heightM: Math.max(north - south, LEAST_EXTENT_M),
  };
}

export function cameraFitting({ x, y, widthM, heightM }: Area, size: Size, margin: number): Camera {
  const inside = (length: number): number => Math.max(length - 2 * margin, length / 2);
  return { x, y, dpPerM: Math.min(inside(size.width) / widthM, inside(size.height) / heightM) };
}

/** Fits an area beside or below the buttons in a view's top left, whichever shows it larger. */
export function cameraClearOf(buttons: Size, area: Area, view: Size, margin: number): Camera {
  const beside = cameraFitting(area, { ...view, width: view.width - buttons.width }, margin);
  const below = cameraFitting(area, { ...view, height: view.height - buttons.height }, margin);
  return beside.dpPerM > below.dpPerM
    ? { ...beside, x: area.x - buttons.width / 2 / beside.dpPerM }
    : { ...below, y: area.y + buttons.height / 2 / below.dpPerM };
}

/** Where a point of the ground lies on the canvas, whose `y` runs down. */
export function onCanvas(canvas: Canvas, { x, y }: Point): Point {
  return {
    x: canvas.width / 2 + (x - canvas.x) * canvas.dpPerM,
    y: canvas.height / 2 - (y - canvas.y) * canvas.dpPerM,
  };
}

export function onGround(canvas: Canvas, { x, y }: Point): Point {
  'worklet';
  return {
    x: canvas.x + (x - canvas.width / 2) / canvas.dpPerM,
    y: canvas.y - (y - canvas.height / 2) / canvas.dpPerM,
  };
}
