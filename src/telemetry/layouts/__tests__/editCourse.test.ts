import { anOval, at, courseRound, placeOf } from '../../../../test/tracks';
import { isClockwise } from '../direction';
import {
  addCorner,
  moveCorner,
  moveStartLine,
  positionFurtherOn,
  removeCorner,
  reverseCourse,
  tightestUnmarkedBend,
} from '../editCourse';

const oval = courseRound(anOval());
const northOfCorners = ({ corners }) =>
  Object.fromEntries(corners.map((corner) => [corner.n, placeOf(corner)[1]]));

it('moves the start line to the point nearest to the tap', () => {
  const { startLine } = moveStartLine(oval, at(40, 60));

  expect([...placeOf(startLine), startLine.heading]).toEqual([30, 60, 180]);
});

it('begins the path on the moved line', () => {
  const { path, startLine } = moveStartLine(oval, at(40, 60));

  expect(path[0]).toEqual([startLine.lat, startLine.lon]);
});

it('renumbers the corners from the moved line', () => {
  expect(northOfCorners(moveStartLine(oval, at(30, 60)))).toEqual({ 1: -15, 2: 215 });
});

it('keeps the team’s own corners when the line moves', () => {
  const edited = addCorner(oval, at(30, 150));

  expect(northOfCorners(moveStartLine(edited, at(30, 60)))).toEqual({ 1: -15, 2: 215, 3: 150 });
});

it('keeps the length however often the line moves', () => {
  const taps = Array.from({ length: 100 }, (_, index) => at(0, (index * 37.3) % 200));

  expect(taps.reduce(moveStartLine, oval).lengthM).toBe(oval.lengthM);
});

it('reverses the direction and leaves the line in place', () => {
  const { path, startLine } = reverseCourse(oval);

  expect([isClockwise(oval.path), isClockwise(path)]).toEqual([true, false]);
  expect(startLine).toEqual({ ...oval.startLine, heading: 180 });
});

it('makes the last corner the first when reversed', () => {
  expect(northOfCorners(reverseCourse(oval))).toEqual({ 1: -15, 2: 215 });
});

it('adds a corner on the path and numbers it in driving order', () => {
  const { corners } = addCorner(oval, at(38, 120));

  expect([corners[1].n, ...placeOf(corners[1])]).toEqual([2, 30, 120]);
});

it('adds no second corner on top of another', () => {
  expect(addCorner(oval, at(17, 215)).corners).toEqual(oval.corners);
});

it('closes up the numbers when a corner is removed', () => {
  expect(northOfCorners(removeCorner(oval, 1))).toEqual({ 1: -15 });
});

it('renumbers when a corner is moved past another', () => {
  expect(northOfCorners(moveCorner(oval, 1, at(0, 40)))).toEqual({ 1: -15, 2: 40 });
});

it('leaves a corner where it was when it is moved on top of another', () => {
  expect(moveCorner(oval, 2, at(17, 215)).corners).toEqual(oval.corners);
});

it.each([
  [5, [0, 105]],
  [-5, [0, 95]],
])('steps %i m along the course from its line', (byM, place) => {
  expect(placeOf(positionFurtherOn(oval, oval.startLine, byM))).toEqual(place);
});

it('suggests the bend that has no corner', () => {
  const [, northM] = placeOf(tightestUnmarkedBend(removeCorner(oval, 1)));

  expect(northM).toBeGreaterThan(200);
});

it('finds room for another corner on a course that is all corners', () => {
  const tiny = courseRound(anOval(8), at(0, 4));

  expect(addCorner(tiny, tightestUnmarkedBend(tiny)).corners).toHaveLength(tiny.corners.length + 1);
});
