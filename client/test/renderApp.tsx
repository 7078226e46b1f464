import type { Position, User } from '@nearlight/common';
import { connectToEmulators, createFakes, type Fakes } from '@nearlight/dev/client/createDevServices';
import { LOOPBACK_HOST } from '@nearlight/dev/devApi';
import { createSignInToken } from '@nearlight/dev/server/signIn';
import { clearRegion } from '@nearlight/server/test/clearRegion';
import { createRandomPosition } from '@nearlight/server/test/positions';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { deleteApp, getApps } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { setImmediate } from 'node:timers/promises';
import { useAuthStore } from '../src/core/authStore';
import { createApp } from '../src/createApp';
import { navigationRef } from '../src/navigation/navigationRef';
import { getServices, type Services } from '../src/services/services';
import { device, resetDevice, secureStoreItems } from './device';
import { startNetwork } from './network';

interface RenderOptions {
  /** Omit it to start signed out. */
  user?: Pick<User, 'id'>;
  /** The default is a random position, far from every other test. */
  position?: Position;
  languageCode?: string;
  /** Replaces the matching fakes. */
  services?: Partial<Services>;
  /** Runs before the launch, to set up the fakes or the network. */
  prepare?: (app: { fakes: Fakes; network: Awaited<ReturnType<typeof startNetwork>> }) => unknown;
}

// Firestore logs each connection that goOffline or the end of a test closes.
setLogLevel('silent');

// xhr2 cannot stream a response. The SDK would detect that only after a timeout, at every launch.
const FIRESTORE_SETTINGS = { experimentalForceLongPolling: true };

const cleanupSteps: (() => unknown)[] = [];

afterEach(async () => {
  for (const step of cleanupSteps.splice(0)) await step();
  await AsyncStorage.clear();
  resetDevice();
});

/** Awaiting act() itself would keep its scope open, and React warns of each listener that fires meanwhile. */
function runAction(action: () => void): Promise<void> {
  act(action);
  return setImmediate();
}

function waitForNavigator(): Promise<void> {
  return waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

async function signIn(user: Pick<User, 'id'>): Promise<void> {
  await signInWithCustomToken(getServices().auth, await createSignInToken(user.id));
}

async function deleteFirebaseApps(): Promise<void> {
  await waitFor(() => expect(useAuthStore.getState().userId).toBeNull());
  await Promise.all(getApps().map(deleteApp));
}

/** Launches the whole app against the emulators, and resolves when its first screen is shown. One app per test. */
export async function renderApp({
  user,
  position = createRandomPosition(),
  languageCode = 'en',
  services,
  prepare,
}: RenderOptions = {}) {
  const network = await startNetwork();
  const fakes = createFakes();
  fakes.locationSource.setState({ position });
  device.setState({ languageCode });
  await prepare?.({ fakes, network });

  async function launchApp(initialUser?: Pick<User, 'id'>) {
    const App = createApp({
      ...connectToEmulators(LOOPBACK_HOST, network.ports, FIRESTORE_SETTINGS),
      ...fakes,
      ...services,
    });
    if (initialUser) await signIn(initialUser);
    const { unmount } = render(<App />);
    cleanupSteps.splice(0, Infinity, unmount, deleteFirebaseApps, network.stop, () => clearRegion(position));
    await waitForNavigator();
  }

  await launchApp(user);

  return {
    fakes,
    network,
    signIn,
    goOffline: () => runAction(() => device.setState({ isConnected: false })),
    goOnline: () => runAction(() => device.setState({ isConnected: true })),
    moveToBackground: () => runAction(() => device.setState({ appState: 'background' })),
    moveToForeground: () => runAction(() => device.setState({ appState: 'active' })),
    navigate: (...route: Parameters<typeof navigationRef.navigate>) =>
      runAction(() => navigationRef.navigate(...route)),

    /** Ends the app and launches it again. Device storage and the fakes keep their state. */
    async restart(whileStopped?: () => unknown) {
      screen.unmount();
      await deleteFirebaseApps();
      await whileStopped?.();
      await launchApp();
    },

    /** Returns every key and value in AsyncStorage and the Keychain. */
    async readStorage(): Promise<Record<string, string>> {
      return Object.fromEntries([
        ...(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
        ...secureStoreItems,
      ]);
    },
  };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;
