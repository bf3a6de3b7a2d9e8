import { stepTeeth, teethOf } from '../sprockets';

it('reads gearing with spaces', () => {
  expect(teethOf(' 11 / 82')).toEqual({ front: 11, rear: 82 });
});

it('steps one sprocket and leaves the other', () => {
  expect([stepTeeth('11 / 82', 'rear', 1), stepTeeth('11/82', 'front', -1)]).toEqual([
    '11/83',
    '10/82',
  ]);
});

it('starts an empty field from a usual gearing', () => {
  expect(stepTeeth('', 'rear', 1)).toBe('11/80');
});

it('keeps malformed text as it was typed', () => {
  expect(stepTeeth('11-82', 'rear', 1)).toBe('11-82');
});

it('doesn’t step to a gearing that would be refused', () => {
  expect(stepTeeth('1/82', 'front', -1)).toBe('1/82');
});
