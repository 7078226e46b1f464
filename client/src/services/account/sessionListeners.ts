import { preferencesSchema, profileSchema, userSchema, walletSchema } from '@nearlight/common';
import { disableNetwork, doc, enableNetwork, onSnapshot } from 'firebase/firestore';
import { callApi } from '../../core/callApi';
import { subscribeToResume, useDeviceStore } from '../../core/deviceStore';
import { logError, logUnexpectedError } from '../../core/logError';
import { combineSubscriptions, subscribeToDocument, type Unsubscribe } from '../../core/subscriptions';
import { getTimeZone } from '../../core/timeZone';
import { getLocale, i18n } from '../../locales/i18n';
import {
  getPreferencesPath,
  preferencesOutbox,
  storePreferences,
  updatePreferences,
} from '../../stores/account/preferencesOutbox';
import { useSessionStore } from '../../stores/account/sessionStore';
import { getServices } from '../services';
import { signOut } from './signOut';

/** On a phone Firestore gets no network events, and would wait out a backoff of up to a minute. */
async function reconnectFirestore(): Promise<void> {
  const { hasNetwork, isServerReachable } = useDeviceStore.getState();
  if (!hasNetwork || isServerReachable) return;
  try {
    const { firestore } = getServices();
    await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
  } catch (error) {
    logError('Could not reconnect Firestore.', error);
  }
}

function subscribeToReachability(userId: string): Unsubscribe {
  const setReachable = (isServerReachable: boolean) => useDeviceStore.setState({ isServerReachable });
  const unsubscribe = onSnapshot(
    doc(getServices().firestore, 'users', userId),
    { includeMetadataChanges: true },
    ({ metadata }) => setReachable(!metadata.fromCache),
    // An error is a response from the server.
    () => setReachable(true),
  );
  return combineSubscriptions([
    unsubscribe,
    subscribeToResume(() => void reconnectFirestore()),
    () => setReachable(true),
  ]);
}

/** Runs for an account of any status. */
export function startUserListener(userId: string): Unsubscribe {
  return combineSubscriptions([
    subscribeToDocument(`users/${userId}`, userSchema, (user) => {
      if (user && user.status !== 'deleted') useSessionStore.setState({ user });
      else void signOut();
    }),
    subscribeToReachability(userId),
  ]);
}

function syncLocale(): void {
  if (useSessionStore.getState().preferences.locale !== getLocale()) updatePreferences({ locale: getLocale() });
}

async function syncTimeZone(): Promise<void> {
  const timeZone = getTimeZone();
  if (useSessionStore.getState().user?.timeZone === timeZone) return;
  try {
    await callApi('updateTimeZone', { timeZone });
  } catch (error) {
    // The next resume retries.
    logUnexpectedError('updateTimeZone failed.', error);
  }
}

/** Keeps the session store current for an active account, and the server informed of its language and time zone. */
export function startActiveSessionListeners(userId: string): Unsubscribe {
  void syncTimeZone();
  i18n.on('languageChanged', syncLocale);
  let hasPreferences = false;

  return combineSubscriptions([
    subscribeToDocument(`profiles/${userId}`, profileSchema, (profile) => useSessionStore.setState({ profile })),
    subscribeToDocument(`wallets/${userId}`, walletSchema, (wallet) => useSessionStore.setState({ wallet })),
    subscribeToDocument(getPreferencesPath(userId), preferencesSchema, (storedPreferences) => {
      // The document is never deleted, but the emulator can report it as missing directly after its first write.
      if (storedPreferences !== null) storePreferences(storedPreferences);
      // Only once: two devices with different languages would otherwise overwrite each other without end.
      if (!hasPreferences) syncLocale();
      hasPreferences = true;
    }),
    preferencesOutbox.start(),
    subscribeToResume(() => void syncTimeZone()),
    () => i18n.off('languageChanged', syncLocale),
  ]);
}
