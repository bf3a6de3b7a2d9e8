import { aLayout } from '../../../../test/builders';
import { full, reversed } from '../../../../test/layouts';
import { recordsWith } from '../../../../test/recordsWith';
import { anOval, courseRound, shifted } from '../../../../test/tracks';
import { layoutName } from '../layoutName';

const namesOf = (...layouts) =>
  layouts.map((layout) => layoutName(recordsWith({ layout: layouts }), layout));

it('uses the team’s own name', () => {
  expect(namesOf({ ...full, name: 'National' })).toEqual(['National']);
});

it('describes an unnamed layout by its length and direction', () => {
  expect(namesOf(full, reversed)).toEqual(['494 m clockwise', '494 m anticlockwise']);
});

it('tells apart two courses of one length and direction', () => {
  const nextDoor = aLayout(courseRound(shifted(anOval(), () => [80, 0])));

  expect(namesOf(full, nextDoor)).toEqual(['494 m clockwise', '494 m clockwise (2)']);
});
