import * as Location from 'expo-location';
import type { LocationPermission, Locator } from '../services';
import { wait } from './wait';

/** Nobody gets from one circuit to another in less. */
const RECENT_FIX_MS = 10 * 60_000;

/** Under a paddock roof a fix may never come, and the user is waiting. */
const FIX_LIMIT_MS = 5_000;

async function permission(): Promise<LocationPermission> {
  return (await Location.getForegroundPermissionsAsync()).status;
}

async function findFix(): Promise<Location.LocationObject> {
  const recentFix = await Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS });
  if (recentFix) return recentFix;
  return Location.getCurrentPositionAsync({
    // Lower accuracies go by nearby networks, which takes the internet.
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
}

export const location: Locator = {
  permission,
  askPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async position() {
    if ((await permission()) !== 'granted') return null;
    // The library rejects when location is switched off.
    const fix = await Promise.race([findFix().catch(() => null), wait(FIX_LIMIT_MS)]);
    return fix ? { lat: fix.coords.latitude, lon: fix.coords.longitude } : null;
  },
};
