import {
  anOval,
  at,
  courseRound,
  drawTrack,
  left,
  right,
  shifted,
  straight,
  withNoise,
} from '../../../../test/tracks';
import { reverseCourse } from '../editCourse';
import { coursesMatch } from '../matchCourses';

const track = anOval(450);
const course = courseRound(track);

/** The track with 60 m of its first straight pushed out sideways. */
function withDetour(depthM) {
  const bulge = (y) => (Math.abs(y - 300) < 30 ? Math.cos(((y - 300) * Math.PI) / 60) ** 2 : 0);
  return shifted(track, (x, y) => [x < 1 ? -depthM * bulge(y) : 0, 0]);
}

it('matches a course timed at another line', () => {
  expect(coursesMatch(course, courseRound(track, at(30, 250)))).toBe(true);
});

it('matches a course that GPS put 10 m away', () => {
  expect(coursesMatch(course, courseRound(shifted(track, () => [8, -6])))).toBe(true);
});

it('matches a course from a slower and noisier logger', () => {
  const fixes = track.filter((_, metre) => metre % 6 === 0);

  expect(coursesMatch(course, courseRound(withNoise(fixes, 1)))).toBe(true);
});

it('matches a line on the other side of the track', () => {
  expect(coursesMatch(course, courseRound(withDetour(6)))).toBe(true);
});

it('matches a figure of eight whose line is under the bridge', () => {
  const eight = drawTrack(straight(40), right(290, 28), straight(80), left(290, 28), straight(40));

  expect(
    coursesMatch(courseRound(eight, at(0, 0)), courseRound(withNoise(eight, 0.1), at(0, 30))),
  ).toBe(true);
});

it('does not match the course reversed', () => {
  expect(coursesMatch(course, reverseCourse(course))).toBe(false);
});

it('does not match a shorter course', () => {
  expect(coursesMatch(course, courseRound(anOval(420)))).toBe(false);
});

it('does not match a course with a chicane, whichever is given first', () => {
  const withChicane = courseRound(withDetour(12));

  expect([coursesMatch(course, withChicane), coursesMatch(withChicane, course)]).toEqual([
    false,
    false,
  ]);
});

it('does not match the same shape on the track next door', () => {
  expect(coursesMatch(course, courseRound(shifted(track, () => [80, 0])))).toBe(false);
});
