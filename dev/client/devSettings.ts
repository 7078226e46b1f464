import type { Permission } from '@nearlight/client/src/core/permission';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { DEMO_CITY_CENTRE, DEV_SETTINGS_KEY } from '../devApi';
import type { FakeLocationState } from './FakeLocationSource';

export interface DevSettings {
  isMenuVisible: boolean;
  /** Null selects the device's real location. */
  fakeLocation: Partial<FakeLocationState> | null;
  pushPermission: Permission;
  passkeyMode: 'fake' | 'device' | 'unsupported';
}

const DEFAULT_SETTINGS: DevSettings = {
  isMenuVisible: true,
  fakeLocation: { position: DEMO_CITY_CENTRE },
  pushPermission: 'requestable',
  passkeyMode: 'fake',
};

export const useDevSettings = create(
  persist(() => DEFAULT_SETTINGS, {
    name: DEV_SETTINGS_KEY,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Resolves when the saved settings are in the store. */
export const devSettingsLoaded = useDevSettings.persist.rehydrate();
