import { SECOND_MS } from '@nearlight/common';
import { callApi } from '../../core/callApi';
import { selectIsOffline, useDeviceStore } from '../../core/deviceStore';
import { logUnexpectedError } from '../../core/logError';
import { useSessionStore } from '../../stores/account/sessionStore';
import { getServices } from '../services';

const END_PRESENCE_TIMEOUT_MS = 3 * SECOND_MS;

/** Best effort: without it, the presence expires by itself. */
async function endPresence(): Promise<void> {
  if (useSessionStore.getState().user?.status !== 'active' || selectIsOffline(useDeviceStore.getState())) return;
  await callApi('endPresence', {}, { timeoutMs: END_PRESENCE_TIMEOUT_MS, retryCount: 0 }).catch((error: unknown) =>
    logUnexpectedError('The presence was not ended.', error),
  );
}

/** Ends the session. The session's auth listener then deletes the account's data from the device. */
export function signOut(): Promise<void> {
  return getServices().auth.signOut();
}

/** For a sign-out by the user, who then leaves other users' Pulse at once. */
export async function endPresenceAndSignOut(): Promise<void> {
  await endPresence();
  await signOut();
}
