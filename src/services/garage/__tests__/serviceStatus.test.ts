import { aRun, aServiceRecord, anEngine } from '../../../../test/builders';
import { serviceStatus } from '../serviceStatus';
import { at, minutes } from './times';

const piston = (fields) =>
  aServiceRecord({ engineId: anEngine().id, doneAt: at('12:00'), ...fields });
const runOf = (durationMs, startedAt = at('14:00')) => aRun({ durationMs, startedAt });
const heats = (count) => Array.from({ length: count }, () => runOf(minutes(10)));

describe.each([
  [0.3, 18],
  [1.1, 66],
  [4.1, 246],
  [8.3, 498],
])('an item due every %d hours', (dueEveryHours, intervalMinutes) => {
  it('is due at exactly its interval', () => {
    const runs = Array.from({ length: intervalMinutes / 6 }, () => runOf(minutes(6)));

    expect(serviceStatus(piston({ dueEveryHours }), runs)).toMatchObject({
      urgency: 'due',
      leftMs: 0,
    });
  });

  it('is not due a millisecond earlier', () => {
    const runs = [runOf(minutes(intervalMinutes) - 1)];

    expect(serviceStatus(piston({ dueEveryHours }), runs)).toMatchObject({
      urgency: 'soon',
      leftMs: 1,
    });
  });
});

it.each([
  [3, 'fine'],
  [4, 'soon'],
  [5, 'due'],
  [6, 'due'],
])('rates %d sessions of an interval of five as %s', (count, urgency) => {
  expect(serviceStatus(piston({ dueEverySessions: 5 }), heats(count)).urgency).toBe(urgency);
});

it('falls due by whichever of two intervals runs out first', () => {
  const record = piston({ dueEveryHours: 8, dueEverySessions: 2 });

  expect(serviceStatus(record, heats(2))).toMatchObject({ urgency: 'due', leftMs: minutes(460) });
});

it('leaves out the morning’s runs after a rebuild at noon', () => {
  const runs = [runOf(minutes(50), at('10:00')), runOf(minutes(10), at('14:00'))];

  expect(serviceStatus(piston({ dueEveryHours: 1 }), runs).leftMs).toBe(minutes(50));
});

it('never makes one-off work due', () => {
  expect(serviceStatus(piston(), heats(100)).urgency).toBe('noInterval');
});
