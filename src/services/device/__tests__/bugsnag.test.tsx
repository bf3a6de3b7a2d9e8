import Bugsnag from '@bugsnag/expo';
import { startCrashReports } from '../bugsnag';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// Bugsnag itself runs, up to the step that would send the report.
const mockSendEvent = jest.fn();
jest.mock('@bugsnag/delivery-expo', () => () => ({ sendEvent: mockSendEvent }));

function sentAfter(action) {
  return new Promise((resolve) => {
    mockSendEvent.mockImplementationOnce(({ events }) => resolve(JSON.stringify(events[0])));
    action();
  });
}

it('runs without a key, and starts nothing', () => {
  startCrashReports('').report(new Error('Lost'));

  expect(Bugsnag.isStarted()).toBe(false);
});

describe('with a key', () => {
  let reporter;

  beforeAll(() => {
    jest.spyOn(console, 'debug').mockImplementation(() => {});
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    reporter = startCrashReports('0'.repeat(32));
  });

  it('sends the error’s type and stack with the user id', async () => {
    reporter.setUserId('user-1');

    const report = JSON.parse(await sentAfter(() => reporter.report(new RangeError('Bad lap'))));

    expect(report.user).toEqual({ id: 'user-1' });
    expect(report.exceptions[0].errorClass).toBe('RangeError');
    expect(report.exceptions[0].stacktrace[0].file).toContain('bugsnag.test');
  });

  it('identifies nobody after signing out', async () => {
    reporter.setUserId(null);

    const report = JSON.parse(await sentAfter(() => reporter.report(new Error())));

    expect(report.user).toEqual({});
    expect(report.device.id).toBeUndefined();
  });

  it.each([
    ['a message', () => new Error('coach@example.com')],
    ['a cause', () => new Error('', { cause: new Error('coach@example.com') })],
    ['a cause that is no error', () => new Error('', { cause: { to: 'coach@example.com' } })],
    ['a thrown record', () => ({ email: 'coach@example.com' })],
  ])('leaves out the text of %s', async (_, makeError) => {
    expect(await sentAfter(() => reporter.report(makeError()))).not.toContain('coach@');
  });

  it('leaves out what was logged before', async () => {
    console.warn('Brake later into turn 4');

    expect(await sentAfter(() => reporter.report(new Error()))).not.toContain('Brake later');
  });
});
