import { SECOND_MS } from '@nearlight/common';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { startInterval, type Unsubscribe } from './subscriptions';

/** Leaves time for the request, so that a change shows within a minute. */
export const POLL_INTERVAL_MS = 45 * SECOND_MS;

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

/** Calls `listener` every POLL_INTERVAL_MS while the app is online and in the foreground. */
export function startPolling(listener: () => void): Unsubscribe {
  return startInterval(() => {
    const state = useDeviceStore.getState();
    if (state.isForeground && !selectIsOffline(state)) listener();
  }, POLL_INTERVAL_MS);
}
