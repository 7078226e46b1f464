import { MINUTE_MS } from '@nearlight/common';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationOptions,
} from 'expo-location';
import { convertPermission } from '../../core/permission';
import type { LocationSource } from './LocationSource';

const WATCH_DISTANCE_METRES = 500;

// A cell is 2.4 km wide, so neither GPS nor Android's prompt for improved accuracy is needed.
const LOCATION_OPTIONS: LocationOptions = { accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false };

export const deviceLocationSource: LocationSource = {
  getPermission: async () => convertPermission(await getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await requestForegroundPermissionsAsync()),
  isEnabled: hasServicesEnabledAsync,

  async getPosition() {
    const recentLocation = await getLastKnownPositionAsync({ maxAge: MINUTE_MS });
    return (recentLocation ?? (await getCurrentPositionAsync(LOCATION_OPTIONS))).coords;
  },

  async watchPosition(listener) {
    const subscription = await watchPositionAsync(
      { ...LOCATION_OPTIONS, distanceInterval: WATCH_DISTANCE_METRES },
      ({ coords }) => listener(coords),
    );
    return () => subscription.remove();
  },
};
