import { SECOND_MS } from '@nearlight/common';
import { useAuthStore } from '../../core/authStore';
import { callApi } from '../../core/callApi';
import { selectIsOffline, useDeviceStore } from '../../core/deviceStore';
import { logUnexpectedError } from '../../core/logError';
import { useSessionStore } from '../../stores/account/sessionStore';
import { enqueuePresenceRequest } from '../pulse/presenceQueue';
import { getServices } from '../services';

const END_PRESENCE_TIMEOUT_MS = 8 * SECOND_MS;

/** Ends the session. The session's auth listener then deletes the account's data from the device. */
export function signOut(): Promise<void> {
  return getServices().auth.signOut();
}

/** Runs in the presence queue up to the sign-out, since a heartbeat or search would store the presence again. */
function enqueueSignOut(): Promise<void> {
  const { sessionSignal } = useAuthStore.getState();
  return enqueuePresenceRequest(async () => {
    await callApi('endPresence', {}, { retryCount: 0 });
    if (!sessionSignal?.aborted) await signOut();
  });
}

/** For a sign-out by the user, who then leaves other users' Pulse at once. If that fails, the presence expires by itself. */
export async function endPresenceAndSignOut(): Promise<void> {
  if (useSessionStore.getState().user?.status === 'active' && !selectIsOffline(useDeviceStore.getState())) {
    await Promise.race([
      enqueueSignOut().catch((error: unknown) => logUnexpectedError('The presence was not ended.', error)),
      new Promise((resolve) => setTimeout(resolve, END_PRESENCE_TIMEOUT_MS)),
    ]);
  }
  await signOut();
}
