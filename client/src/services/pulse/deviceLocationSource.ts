import { MINUTE_MS, SECOND_MS } from '@nearlight/common';
import {
  Accuracy,
  enableNetworkProviderAsync,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
  type LocationOptions,
} from 'expo-location';
import { logError } from '../../core/logError';
import { convertPermission } from '../../core/permission';
import type { LocationSource } from './LocationSource';

const WATCH_DISTANCE_METRES = 500;

/** Shorter than the caller's timeout, so that the last known position is tried before it. */
const FALLBACK_DELAY_MS = 6 * SECOND_MS;
const FALLBACK_MAX_AGE_MS = 30 * MINUTE_MS;

// A cell is 2.4 km wide, so GPS is not needed. Android's settings dialog would reopen on every return to the foreground,
// which closing it causes, so only requestNetworkLocation shows it.
const LOCATION_OPTIONS: LocationOptions = { accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false };

/** Returns a new fix, or a recent last position when the fix fails or is slow. */
async function getFixOrLastPosition(): Promise<LocationObject> {
  const pendingFix = getCurrentPositionAsync(LOCATION_OPTIONS);
  const timelyFix = await new Promise<LocationObject | null>((resolve) => {
    const timer = setTimeout(() => resolve(null), FALLBACK_DELAY_MS);
    void pendingFix.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
  return timelyFix ?? (await getLastKnownPositionAsync({ maxAge: FALLBACK_MAX_AGE_MS })) ?? pendingFix;
}

export const deviceLocationSource: LocationSource = {
  getPermission: async () => convertPermission(await getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await requestForegroundPermissionsAsync()),
  isEnabled: hasServicesEnabledAsync,

  requestNetworkLocation: () =>
    enableNetworkProviderAsync().catch((error: unknown) => logError('Network location stays off.', error)),

  async getPosition() {
    const recentLocation = await getLastKnownPositionAsync({ maxAge: MINUTE_MS });
    return (recentLocation ?? (await getFixOrLastPosition())).coords;
  },

  async watchPosition(listener) {
    const subscription = await watchPositionAsync(
      { ...LOCATION_OPTIONS, distanceInterval: WATCH_DISTANCE_METRES },
      ({ coords }) => listener(coords),
    );
    return () => subscription.remove();
  },
};
