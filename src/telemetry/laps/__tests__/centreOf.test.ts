import { distanceBetweenM } from '../../geo';
import { centreOf } from '../centreOf';
import { at, drive, LAP, STANDING_ON_LINE, START } from './drives';

const MIDDLE = at(100, 0);

it('stays on the track when most of the recording is the drive home', () => {
  const recording = drive(START, ...Array(8).fill(LAP), { x: -40_000, y: -100 });

  expect(distanceBetweenM(centreOf(recording), MIDDLE)).toBeLessThan(100);
});

it('is not moved by first fixes from the last venue', () => {
  const recording = drive(START, LAP, LAP);
  recording.gps.lat.fill(51, 0, 50);

  expect(distanceBetweenM(centreOf(recording), MIDDLE)).toBeLessThan(100);
});

it('is where the kart stood when it never drove', () => {
  expect(distanceBetweenM(centreOf(drive(STANDING_ON_LINE)), at(0, 0))).toBeLessThan(1);
});

it('is null without GPS', () => {
  expect(centreOf({ ...drive(START, LAP), gps: null })).toBeNull();
});
