import { range } from 'd3-array';
import { anOval } from '../../../../test/tracks';
import { canvasFor, wholeCanvasDpPerM } from '../canvas';
import { labelPlaces } from '../cornerLabels';
import { mapPath } from '../mapPath';
import { areaOf, cameraFitting, onCanvas, onGround, pointsRound } from '../projection';
import { flattestTurnDeg, turnedBy } from '../turning';

const view = { width: 300, height: 200 };
const area = { x: 0, y: 0, widthM: 600, heightM: 100 };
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

it('keeps the canvas within a bitmap that a phone can hold, however close the zoom', () => {
  const canvas = canvasFor({ x: 100, y: 0, dpPerM: 14 }, area, view, 3);

  expect(canvas).toMatchObject({ x: 100, width: 1000, height: 1000 });
});

it('has the whole course on the canvas at the zoom that follows a kart', () => {
  const canvas = canvasFor({ x: 300, y: 50, dpPerM: wholeCanvasDpPerM(area, 3) }, area, view, 3);

  expect(onCanvas(canvas, { x: -300, y: 0 }).x).toBeGreaterThan(0);
});

it('lays a course that runs north and south on its side', () => {
  const turned = pointsRound(anOval()).map(turnedBy(flattestTurnDeg(anOval())));

  expect(areaOf(turned).heightM).toBeCloseTo(30, 0);
});

it('puts a corner’s number on the outside of a hairpin', () => {
  const hairpin = range(-10, 11).map((x) => ({ x, y: (x * x) / 5 }));

  const [place] = labelPlaces([{ x: 0, y: 0 }], hairpin, 15);

  expect(place.y).toBeCloseTo(-15);
});
