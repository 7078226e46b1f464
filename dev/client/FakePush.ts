import type { Permission } from '@nearlight/client/src/core/permission';
import type { Push, PushLabels } from '@nearlight/client/src/services/notifications/Push';
import type { PushAction } from '@nearlight/client/src/stores/notifications/pushStore';
import type { PushData, PushMessage } from '@nearlight/common';
import { randomUUID } from 'expo-crypto';
import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand';
import { callDevServer } from '../devApi';
import { DEV_HOST } from './devHost';

const POLL_INTERVAL_MS = 700;

interface FakePushState {
  permission: Permission;
  /** What the system prompt returns while the permission is `requestable`. */
  promptResult: Permission;
  labels: PushLabels | null;
  token: string;
  isRegistered: boolean;
  /** The system's list of notifications, oldest first. */
  presented: PushMessage[];
  banner: PushMessage | null;
  badgeCount: number;
}

/** A fake of the phone's push service and notification centre. Its pushes are the server's real ones. */
export function createFakePush() {
  const store = createStore<FakePushState>(() => ({
    permission: 'denied',
    promptResult: 'granted',
    labels: null,
    token: randomUUID(),
    isRegistered: false,
    presented: [],
    banner: null,
    badgeCount: 0,
  }));
  const { getState, setState } = store;
  const actionListeners = new Map<PushAction, (data: PushData) => void>();
  let receiveListener: ((data: PushData) => boolean) | null = null;
  let launchResponse: { action: PushAction; data: PushData } | null = null;

  async function dismissPushes(predicate: (data: PushData) => boolean): Promise<void> {
    setState(({ presented, banner }) => ({
      presented: presented.filter(({ data }) => !predicate(data)),
      banner: banner && predicate(banner.data) ? null : banner,
    }));
  }

  function deliverPush(message: PushMessage): void {
    const isForeground = AppState.currentState === 'active';
    if (isForeground && receiveListener?.(message.data) === false) return;
    void dismissPushes(({ notificationId }) => notificationId === message.data.notificationId);
    setState(({ presented }) => ({ presented: [...presented, message], banner: message }));
  }

  /** Delivers the pushes that the server has sent to this device. */
  async function fetchPushes(): Promise<void> {
    const { isRegistered, token } = getState();
    if (isRegistered) (await callDevServer(DEV_HOST, 'takePushes', { token })).forEach(deliverPush);
  }

  const push: Push = {
    dismiss: dismissPushes,
    configure: async (labels) => setState({ labels }),
    getPermission: async () => getState().permission,
    unregister: async () => setState({ isRegistered: false }),
    setBadgeCount: async (badgeCount) => setState({ badgeCount }),

    async requestPermission() {
      if (getState().permission === 'requestable') setState({ permission: getState().promptResult });
      return getState().permission;
    },

    async register() {
      setState({ isRegistered: true });
      return { platform: Platform.OS === 'android' ? 'android' : 'ios', token: getState().token };
    },

    onTokenChange: (listener) =>
      store.subscribe(({ token }, previousState) => {
        if (token !== previousState.token) listener({ platform: 'ios', token });
      }),

    onReceive(listener) {
      receiveListener = listener;
      // A poll fails while the device is offline, and the next one fetches the same pushes.
      const timer = setInterval(() => fetchPushes().catch(() => undefined), POLL_INTERVAL_MS);
      return () => {
        receiveListener = null;
        clearInterval(timer);
      };
    },

    onAction(action, listener) {
      actionListeners.set(action, listener);
      if (launchResponse?.action === action) {
        listener(launchResponse.data);
        launchResponse = null;
      }
      return () => actionListeners.delete(action);
    },
  };

  return {
    ...push,
    store,
    deliverPush,
    fetchPushes,

    /** Taps the notification or its button. While the app is not running, the next launch receives the response. */
    respond(action: PushAction, data: PushData): void {
      setState({ banner: null });
      const listener = actionListeners.get(action);
      if (listener) listener(data);
      else launchResponse = { action, data };
    },
  };
}

export type FakePush = ReturnType<typeof createFakePush>;
