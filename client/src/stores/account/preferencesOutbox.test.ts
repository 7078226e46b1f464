import AsyncStorage from '@react-native-async-storage/async-storage';
import { onSnapshot } from 'firebase/firestore';
import { setImmediate } from 'node:timers/promises';
import { openAccountStores } from '../../core/accountStore';
import { useAuthStore } from '../../core/authStore';
import { setBackend } from '../../core/backend';
import { startActiveSessionListeners } from '../../services/account/sessionListeners';
import { getPreferencesPath, preferencesOutbox, updatePreferences } from './preferencesOutbox';
import { useSessionStore } from './sessionStore';

jest.mock('firebase/firestore', () => ({
  doc: (_firestore, path) => path,
  onSnapshot: jest.fn(() => () => {}),
  setDoc: async () => {},
}));
jest.mock('../../core/callApi', () => ({ callApi: async () => {} }));

let cleanupSteps;

const getPreferences = () => useSessionStore.getState().preferences;

/** `data` is null for a missing document. */
function emitSnapshot(data, { hasPendingWrites = false } = {}) {
  const [, , listener] = onSnapshot.mock.calls.findLast(([path]) => path === getPreferencesPath('user'));
  listener({ exists: () => data !== null, data: () => data, metadata: { fromCache: false, hasPendingWrites } });
}

async function waitForAcknowledgement() {
  while (preferencesOutbox.useStore.getState().entries.length > 0) await setImmediate();
}

beforeEach(async () => {
  setBackend({});
  useAuthStore.setState({ userId: 'user' });
  await AsyncStorage.clear();
  cleanupSteps = [await openAccountStores('user'), startActiveSessionListeners('user')];
});
afterEach(() => cleanupSteps.reverse().forEach((step) => step()));

it('keeps an acknowledged change when the first snapshot has no document', async () => {
  updatePreferences({ notifyNearby: false });
  await waitForAcknowledgement();

  emitSnapshot(null);

  expect(getPreferences().notifyNearby).toBe(false);
});

it('keeps an acknowledged change when a snapshot without a document follows the local one', async () => {
  updatePreferences({ notifyNearby: false });
  emitSnapshot({ notifyNearby: false }, { hasPendingWrites: true });
  await waitForAcknowledgement();

  emitSnapshot(null);

  expect(getPreferences().notifyNearby).toBe(false);
});

it('keeps the saved preferences when a local snapshot holds only the written field', async () => {
  useSessionStore.setState({ preferences: { ...getPreferences(), notifyNearby: false } });
  updatePreferences({ notifyMessage: false });
  await waitForAcknowledgement();

  emitSnapshot({ notifyMessage: false }, { hasPendingWrites: true });

  expect(getPreferences().notifyNearby).toBe(false);
});

it('keeps a queued change when a snapshot predates it', () => {
  updatePreferences({ notifyNearby: false });

  emitSnapshot({ notifyNearby: true });

  expect(getPreferences().notifyNearby).toBe(false);
});

it("follows another device's change that replaced an acknowledged one", async () => {
  updatePreferences({ notifyNearby: false });
  await waitForAcknowledgement();

  emitSnapshot({ notifyNearby: true });

  expect(getPreferences().notifyNearby).toBe(true);
});
