import { range } from 'd3-array';
import { anOval } from '../../../../test/tracks';
import { canvasFor, canvasSideDp, wholeCanvasDpPerM } from '../canvas';
import { mapPath } from '../mapPath';
import {
  areaOf,
  cameraClearOf,
  cameraFitting,
  onCanvas,
  onGround,
  pointsRound,
} from '../projection';
import { flattestTurnDeg, turnedBy } from '../turning';

const view = { width: 300, height: 200 };
const area = { x: 0, y: 0, widthM: 600, heightM: 100 };
const buttons = { width: 36, height: 84 };
const fitted = { ...cameraFitting(area, view, 0), ...view };

it('fits an area in true proportions, with north up', () => {
  expect(onCanvas(fitted, { x: 300, y: 50 })).toEqual({ x: 300, y: 75 });
});

it('finds the ground under a finger', () => {
  expect(onGround(fitted, { x: 300, y: 75 })).toEqual({ x: 300, y: 50 });
});

it.each([2000, 2001, 3999, 25_000])('draws a line of %i points with at most 2,000', (count) => {
  const zigzag = range(count).map((index) => ({ x: index * 10, y: (index % 3) * 50 }));

  expect(mapPath(fitted, zigzag).split('L').length).toBeLessThanOrEqual(2000);
});

it('fits a flat area below the buttons, as large as without them', () => {
  const canvas = { ...cameraClearOf(buttons, area, view, 0), ...view };

  expect(onCanvas(canvas, { x: -300, y: 50 })).toEqual({ x: 0, y: 117 });
});

it('fits an area that would fill the view beside the buttons', () => {
  const canvas = { ...cameraClearOf(buttons, { ...area, heightM: 400 }, view, 0), ...view };

  expect(onCanvas(canvas, { x: -300, y: 200 }).x).toBeCloseTo(buttons.width);
});

it('keeps the canvas to twice the view, however close the zoom', () => {
  const canvas = canvasFor({ x: 100, y: 0, dpPerM: 14 }, area, canvasSideDp(view, 3, false));

  expect(canvas).toMatchObject({ x: 100, width: 600, height: 600 });
});

it('keeps a large view’s canvas within a bitmap that a phone can hold', () => {
  expect(canvasSideDp({ width: 360, height: 700 }, 3, false)).toBe(1000);
});

it('has the whole course on the canvas at the zoom that follows a kart', () => {
  const camera = { x: 300, y: 50, dpPerM: wholeCanvasDpPerM(area, 3) };

  const canvas = canvasFor(camera, area, canvasSideDp(view, 3, true));

  expect(onCanvas(canvas, { x: -300, y: 0 }).x).toBeGreaterThan(0);
});

it('lays a course that runs north and south on its side', () => {
  const turned = pointsRound(anOval()).map(turnedBy(flattestTurnDeg(anOval())));

  expect(areaOf(turned).heightM).toBeCloseTo(30, 0);
});
