import * as Location from 'expo-location';
import { location } from '../location';

jest.mock('expo-location');

async function position() {
  const found = location.position();
  await jest.runAllTimersAsync();
  return found;
}

beforeEach(() => {
  jest.useFakeTimers();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 45, longitude: 9 } });
});

afterEach(() => jest.useRealTimers());

it('gives the phone’s position', async () => {
  expect(await position()).toEqual({ lat: 45, lon: 9 });
});

it('gives none, and doesn’t ask, without permission', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

  expect(await position()).toBeNull();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('gives none when location is switched off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));

  expect(await position()).toBeNull();
});

it('stops waiting for a fix that doesn’t come', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  expect(await position()).toBeNull();
});
