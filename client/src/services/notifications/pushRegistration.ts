import { notificationKindSchema, idSchema } from '@nearlight/common';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import * as z from 'zod';
import { useAuthStore } from '../../core/authStore';
import { callApi } from '../../core/callApi';
import { subscribeToResume } from '../../core/deviceStore';
import { logError, logUnexpectedError } from '../../core/logError';
import { readSavedState, writeSavedState } from '../../core/savedState';
import { combineSubscriptions, type Unsubscribe } from '../../core/subscriptions';
import { i18n } from '../../locales/i18n';
import { useSessionStore } from '../../stores/account/sessionStore';
import { usePushStore } from '../../stores/notifications/pushStore';
import { getServices } from '../services';

// Saved for the device, not the account, so that it outlives a sign-out until the server has dropped the token.
const REGISTRATION_KEY = 'nearlight/pushRegistration';

const registrationSchema = z.object({ userId: idSchema, registrationId: idSchema }).nullable();

/** The token that the server has accepted for the open account since the app started. */
let registeredToken: string | null = null;
let lastUpdate = Promise.resolve();

async function dropRegistration(registrationId: string): Promise<void> {
  const { push } = getServices();
  registeredToken = null;
  // iOS stops delivery at once, even offline. Android needs a connection, so the request does not wait for it.
  const deviceCleanup = Promise.allSettled([push.unregister(), push.dismiss(() => true), push.setBadgeCount(0)]);
  await callApi('unregisterPushToken', { registrationId });
  await writeSavedState(REGISTRATION_KEY, null);
  await deviceCleanup;
}

async function registerDevice(userId: string, registrationId: string = randomUUID()): Promise<void> {
  const device = await getServices().push.register();
  if (device.token === registeredToken || useAuthStore.getState().userId !== userId) return;
  // Saved first, so that a registration whose response is lost can still be dropped.
  await writeSavedState(REGISTRATION_KEY, { userId, registrationId });
  await callApi('registerPushToken', { ...device, registrationId });
  registeredToken = device.token;
}

async function applyRegistration(): Promise<void> {
  const permission = await getServices().push.getPermission();
  usePushStore.setState({ permission });

  const { isRestored, userId } = useAuthStore.getState();
  if (!isRestored) return;
  const saved = await readSavedState(REGISTRATION_KEY, registrationSchema);
  const isSameAccount = saved?.userId === userId;
  if (saved && !isSameAccount) await dropRegistration(saved.registrationId);
  if (userId === null || permission !== 'granted' || useSessionStore.getState().user?.status !== 'active') return;
  await registerDevice(userId, isSameAccount ? saved.registrationId : undefined);
}

/** Makes the server's record of this device match the session and the permission. Updates never interleave. */
export function updatePushRegistration(): void {
  lastUpdate = lastUpdate.then(applyRegistration).catch((error: unknown) => {
    // The next resume tries again.
    logUnexpectedError('Push registration failed.', error);
  });
}

/** Shows the system's prompt, or the system's settings once the prompt has been rejected. */
export async function requestPushPermission(): Promise<void> {
  try {
    if (usePushStore.getState().permission === 'denied') await Linking.openSettings();
    else await getServices().push.requestPermission();
    updatePushRegistration();
  } catch (error) {
    logError('The push permission request failed.', error);
  }
}

function configurePush(): void {
  const channels = notificationKindSchema.options.map((kind) => ({
    kind,
    name: i18n.t(`notifications.kinds.${kind}`),
  }));
  getServices()
    .push.configure({ sparkAction: i18n.t('notifications.sparkAction'), channels })
    .catch((error: unknown) => logError('Push configuration failed.', error));
}

export function startPushRegistration(): Unsubscribe {
  let lastEmittedToken: string | null = null;
  registeredToken = null;
  configurePush();
  i18n.on('languageChanged', configurePush);

  return combineSubscriptions([
    useAuthStore.subscribe(updatePushRegistration),
    subscribeToResume(updatePushRegistration),
    getServices().push.onTokenChange(({ token }) => {
      // The system also emits the token after each `register`, which would otherwise loop.
      if (token !== lastEmittedToken) updatePushRegistration();
      lastEmittedToken = token;
    }),
    () => i18n.off('languageChanged', configurePush),
  ]);
}
