import { anOval, lapRound, shifted } from '../../../../test/tracks';
import { neverPause } from '../../pause';
import { courseFromLap } from '../course';
import { courseOfRun } from '../courseOfRun';

const learnFrom = (...loops) => courseOfRun(loops.map(lapRound), null, neverPause);

it('takes the fastest of laps that agree', async () => {
  expect(await learnFrom(anOval(200), anOval(202), anOval(201))).toMatchObject({ lengthM: 494 });
});

it('passes over a lap that went another way than the rest', async () => {
  expect(await learnFrom(anOval(160), anOval(200), anOval(201))).toMatchObject({ lengthM: 494 });
});

it('passes over a lap in which a swerve reads as corners', async () => {
  const swerve = shifted(anOval(), (x, y) => [
    x < 1 ? Math.max(0, 8 - Math.abs(y - 100) / 2) : 0,
    0,
  ]);

  const course = await learnFrom(swerve, anOval(), anOval());

  expect(courseFromLap(lapRound(swerve)).corners.length).toBeGreaterThan(2);
  expect(course.corners).toHaveLength(2);
});

it('has no course when no lap goes round', async () => {
  expect(await learnFrom(Array(50).fill([45, 10]))).toBeNull();
});
