import { randomUUID } from 'node:crypto';
import { aLayout } from '../../../../test/builders';
import { recordsWith } from '../../../../test/recordsWith';
import { anOval, at, courseRound, placeOf, shifted } from '../../../../test/tracks';
import { addCorner, reverseCourse } from '../../../telemetry/layouts/editCourse';
import { layoutForCourse, layoutsAt, storedIdsOf } from '../layouts';
import { sketchIdOf } from '../sketchId';

const circuitId = 'osm-way-1';
const sketch = aLayout({
  ...addCorner(courseRound(anOval(), at(30, 140)), at(0, 50)),
  id: sketchIdOf(circuitId),
  name: 'National',
});
const ifNew = { id: randomUUID(), circuitId, createdAt: '2026-07-01T12:00:00.000Z' };

const learn = (course) => layoutForCourse(recordsWith({ layout: [sketch] }), course, ifNew).layout;
const shownWith = (layout) => layoutsAt(recordsWith({ layout: [sketch, layout] }), circuitId);

describe('a first run that differs from the sketch', () => {
  const run = courseRound(shifted(anOval(160), () => [8, 0]));

  it('keeps the picked line, moved onto the driven path', () => {
    expect(placeOf(learn(run).startLine)).toEqual([38, 140]);
  });

  it('keeps the sketch’s name', () => {
    expect(learn(run).name).toBe('National');
  });

  it('brings its own length and corners', () => {
    expect(learn(run)).toMatchObject({ lengthM: run.lengthM, corners: [{ n: 1 }, { n: 2 }] });
  });

  it('is shown in place of the sketch', () => {
    expect(shownWith(learn(run))).toEqual([learn(run)]);
  });

  it('takes the sketch with it when it is deleted', () => {
    const records = recordsWith({ layout: [sketch, learn(run)] });

    expect(storedIdsOf(records, learn(run))).toEqual([ifNew.id, sketch.id]);
  });
});

it('puts no session on a sketch, even one that matches', () => {
  expect(learn(courseRound(anOval())).id).toBe(ifNew.id);
});

it('keeps the corners of a sketch that matches the first run', () => {
  expect(learn(courseRound(anOval())).corners.map(placeOf)).toContainEqual([0, 50]);
});

it('keeps the line on its own straight when the first run goes the other way', () => {
  const { startLine } = learn(reverseCourse(courseRound(anOval())));

  expect([...placeOf(startLine), startLine.heading % 360]).toEqual([30, 140, 0]);
});

it('leaves the sketch for later when a run never passes its line', () => {
  const shortRun = courseRound(anOval(60), at(0, 30));

  expect(shownWith(learn(shortRun))).toEqual([{ ...shortRun, ...ifNew, name: '' }, sketch]);
});
