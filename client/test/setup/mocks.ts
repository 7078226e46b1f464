import { AppState } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import './mediaMocks';
import { device as mockDevice, secureStoreItems as mockItems, subscribeToDevice as mockSubscribe } from '../device';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => {
  const FRAME_DURATION_MS = 16;
  const worklets = jest.requireActual('react-native-worklets/src/mock');
  // That mock installs a requestAnimationFrame without delay, which would run the radar at 1,000 frames a second.
  globalThis.requestAnimationFrame = (callback) => setTimeout(() => callback(performance.now()), FRAME_DURATION_MS);
  return worklets;
});

jest.mock('@react-native-community/netinfo', () => ({
  ...jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
  addEventListener(listener) {
    const reportState = () => listener({ isConnected: mockDevice.getState().isConnected });
    reportState();
    return mockSubscribe('isConnected', reportState);
  },
}));

// A test chooses a value through the props of the view on iOS, and through the options of `open` on Android.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

jest.mock('expo-crypto', () => {
  const { randomUUID, webcrypto } = jest.requireActual('node:crypto');
  return { randomUUID, getRandomValues: (array) => webcrypto.getRandomValues(array) };
});

jest.mock('expo-localization', () => ({
  getLocales() {
    const { languageCode } = mockDevice.getState();
    return [{ languageCode, languageTag: languageCode }];
  },
  getCalendars: () => [{ timeZone: 'Europe/Berlin', uses24hourClock: true }],
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockItems.get(key) ?? null,
  setItemAsync: async (key, value) => void mockItems.set(key, value),
  deleteItemAsync: async (key) => void mockItems.delete(key),
}));

Object.defineProperty(AppState, 'currentState', { get: () => mockDevice.getState().appState });
AppState.addEventListener = (eventName, listener) => ({
  remove: mockSubscribe('appState', () => eventName === 'change' && listener(AppState.currentState)),
});
