import { createStore } from 'zustand';

const INITIAL_STATE = { isConnected: true, appState: 'active', languageCode: 'en' };

/** The state of the simulated phone, which the mocks of NetInfo, AppState and expo-localization report. */
export const device = createStore(() => INITIAL_STATE);

/** The contents of the mocked Keychain. */
export const secureStoreItems = new Map<string, string>();

export function subscribeToDevice(field: keyof typeof INITIAL_STATE, listener: () => void): () => void {
  return device.subscribe((state, previousState) => {
    if (state[field] !== previousState[field]) listener();
  });
}

export function resetDevice(): void {
  device.setState(INITIAL_STATE);
  secureStoreItems.clear();
}
