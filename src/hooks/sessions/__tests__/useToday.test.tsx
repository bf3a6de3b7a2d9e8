import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useToday } from '../useToday';

afterEach(() => jest.useRealTimers());

it('moves on when the app comes back the next morning', () => {
  jest.useFakeTimers({ now: new Date(2026, 5, 13, 18) });
  const { result } = renderHook(useToday);
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

  jest.setSystemTime(new Date(2026, 5, 14, 8));
  act(() => onAppStateChange('active'));

  expect(result.current).toEqual(new Date(2026, 5, 14));
});
