import { AppState } from 'react-native';
import { Failure } from '../../../lib/errors';
import { retryingAfterPrompt } from '../localNetworkPrompt';

function setAppState(state) {
  AppState.currentState = state;
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
}

function probeRefusedOnce() {
  const probe = jest.fn().mockRejectedValueOnce(new Failure('logger')).mockResolvedValue('found');
  const client = retryingAfterPrompt({ clientFor: () => ({ probe }) }).clientFor({});
  return client.probe().catch((error) => error);
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockClear();
  AppState.currentState = 'active';
});

afterEach(() => jest.useRealTimers());

it('tries again once the user has answered the prompt, and not before', async () => {
  const onOutcome = jest.fn();
  const outcome = probeRefusedOnce().then(onOutcome);
  setAppState('inactive');
  await jest.runAllTimersAsync();
  expect(onOutcome).not.toHaveBeenCalled();

  setAppState('active');
  await outcome;

  expect(onOutcome).toHaveBeenCalledWith('found');
});

it('fails when no prompt came', async () => {
  const outcome = probeRefusedOnce();
  await jest.runAllTimersAsync();

  expect(await outcome).toMatchObject({ kind: 'logger' });
});
