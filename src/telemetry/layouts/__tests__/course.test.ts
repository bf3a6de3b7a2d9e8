import { aLayout } from '../../../../test/builders';
import { anOval, at, lapRound, placeOf, shifted, withNoise } from '../../../../test/tracks';
import { courseFromLap, courseFromOutline } from '../course';

const cornerPlaces = ({ corners }) => corners.map((corner) => [corner.n, placeOf(corner)[1]]);

describe('a course from a lap', () => {
  it('has the length of the lap', () => {
    expect(courseFromLap(lapRound(anOval())).lengthM).toBe(494);
  });

  it('starts where the lap began', () => {
    expect(placeOf(courseFromLap(lapRound(anOval())).startLine)).toEqual([0, 0]);
  });

  it('begins its path where the lap passed the given line', () => {
    const course = courseFromLap(lapRound(anOval()), { ...at(33, 50), heading: 180 });

    const [lat, lon] = course.path[0];
    expect(placeOf({ lat, lon })).toEqual([30, 50]);
  });

  it('numbers the corners from the line', () => {
    const course = courseFromLap(lapRound(anOval()), { ...at(30, 50), heading: 180 });

    expect(cornerPlaces(course)).toEqual([
      [1, -15],
      [2, 215],
    ]);
  });

  it('makes no corner of a lap that ends across the track from where it began', () => {
    const fromMidStraight = [...anOval().slice(100), ...anOval().slice(0, 101)];
    const drifting = shifted(fromMidStraight, (x, y, metre) => [(10 * metre) / 494, 0]);

    expect(courseFromLap(lapRound(drifting)).corners).toHaveLength(2);
  });

  it('keeps few of the lap’s points', () => {
    expect(courseFromLap(lapRound(anOval())).path.length).toBeLessThan(50);
  });

  it('fits a layout record even for a long and noisy lap', () => {
    const course = courseFromLap(lapRound(withNoise(anOval(5000), 0.3)));

    expect(aLayout(course)).toMatchObject(course);
  });

  it.each([
    ['has no positions', []],
    ['never moves', Array(50).fill([45, 10])],
    ['leaps across the world', [...anOval(), [0, 0], [45, 10]]],
  ])('is refused when the lap %s', (_, loop) => {
    expect(() => courseFromLap(lapRound(loop))).toThrow('don’t go round a circuit');
  });
});

describe('a course from an outline', () => {
  it('starts at the point of the outline nearest to the tap', () => {
    expect(placeOf(courseFromOutline(anOval(), at(-12, 70)).startLine)).toEqual([0, 70]);
  });

  it('can run against the outline’s order', () => {
    const course = courseFromOutline(anOval(), at(0, 70), true);

    expect(course.startLine.heading).toBe(180);
    expect(cornerPlaces(course)).toEqual([
      [1, -15],
      [2, 215],
    ]);
  });
});
