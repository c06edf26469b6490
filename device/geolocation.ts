import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { MINUTE_MS, SECOND_MS } from '@/domain/clock';
import type { Coordinates } from '@/domain/locations/location';

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;

/** `unavailable` is a timeout or an error of the location provider. */
export type PositionFailure = 'denied' | 'servicesOff' | 'unavailable';

export type PositionResult =
  | { status: 'located'; coordinates: Coordinates; isApproximate: boolean }
  | { status: PositionFailure };

export interface Geolocation {
  /** Requests permission if necessary. Never rejects. */
  getPosition(): Promise<PositionResult>;
}

/** Resolves to null after POSITION_TIMEOUT_MS, because expo-location has no timeout option. */
function getCurrentPositionWithTimeout(): Promise<LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** After a grant of approximate access, another request makes Android ask for precise access. */
async function obtainPermission(): Promise<LocationPermissionResponse> {
  const permission = await getForegroundPermissionsAsync();
  return permission.granted ? permission : requestForegroundPermissionsAsync();
}

async function requestPosition(): Promise<PositionResult> {
  // This check comes first, because iOS reports the permission as denied while services are off.
  if (!(await hasServicesEnabledAsync())) return { status: 'servicesOff' };
  const permission = await obtainPermission();
  if (!permission.granted) return { status: 'denied' };

  const position =
    (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await getCurrentPositionWithTimeout());
  if (!position) return { status: 'unavailable' };
  return {
    status: 'located',
    coordinates: { lat: position.coords.latitude, lng: position.coords.longitude },
    isApproximate:
      permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced',
  };
}

export const geolocation: Geolocation = {
  getPosition: () => requestPosition().catch(() => ({ status: 'unavailable' })),
};
