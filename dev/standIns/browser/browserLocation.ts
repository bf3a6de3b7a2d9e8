import type { Position } from '../../../domain/records/circuit';
import type { LocationPermission, Locator } from '../../../src/services/services';

async function permission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

function locate(): Promise<Position | null> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      () => resolve(null),
    ),
  );
}

export const browserLocation: Locator = {
  permission,
  askPermission: () => locate().then(permission),
  position: async () => ((await permission()) === 'granted' ? locate() : null),
};
