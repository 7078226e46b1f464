import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';
import type { Unsubscribe } from './subscriptions';

interface DeviceState {
  hasNetwork: boolean;
  /** False while Firestore cannot reach its server, as behind a captive portal. */
  isServerReachable: boolean;
  isForeground: boolean;
}

export const useDeviceStore = create<DeviceState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
  isForeground: true,
}));

export function selectIsOffline(state: DeviceState): boolean {
  return !state.hasNetwork || !state.isServerReachable;
}

export function startDeviceListeners(): Unsubscribe {
  // By default NetInfo polls a third-party URL. Firestore's connection already shows reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    useDeviceStore.setState({ hasNetwork: isConnected !== false });
  });

  useDeviceStore.setState({ isForeground: AppState.currentState !== 'background' });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    useDeviceStore.setState({ isForeground: appState === 'active' });
  });

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}

/** Calls `listener` when the app returns to the foreground or the connection returns. */
export function subscribeToResume(listener: () => void): Unsubscribe {
  return useDeviceStore.subscribe((state, previousState) => {
    const hasRegained = (field: keyof DeviceState) => state[field] && !previousState[field];
    if (hasRegained('isForeground') || hasRegained('hasNetwork') || hasRegained('isServerReachable')) listener();
  });
}
