import { SECOND_MS } from '@nearlight/common';
import { useAuthStore } from '../../core/authStore';
import { callApi } from '../../core/callApi';
import { selectIsOffline, useDeviceStore } from '../../core/deviceStore';
import { logUnexpectedError } from '../../core/logError';
import { countUnsentItems, flushOutboxes } from '../../core/outboxRegistry';
import { hideToast } from '../../core/toastStore';
import { useSessionStore } from '../../stores/account/sessionStore';
import { enqueuePresenceRequest } from '../pulse/presenceQueue';
import { getServices } from '../services';

const FLUSH_TIMEOUT_MS = 15 * SECOND_MS;
const END_PRESENCE_TIMEOUT_MS = 8 * SECOND_MS;

function waitAtMost(task: Promise<unknown>, timeoutMs: number): Promise<unknown> {
  return Promise.race([task, new Promise((resolve) => setTimeout(resolve, timeoutMs))]);
}

/** Sends what the outboxes hold. Resolves to true when a sign-out would lose nothing. */
export async function sendUnsentItems(): Promise<boolean> {
  // The toast's Undo cannot take back a decline that has been sent.
  hideToast();
  await waitAtMost(flushOutboxes(), FLUSH_TIMEOUT_MS);
  return countUnsentItems() === 0;
}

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
    const request = enqueueSignOut().catch((error: unknown) =>
      logUnexpectedError('The presence was not ended.', error),
    );
    await waitAtMost(request, END_PRESENCE_TIMEOUT_MS);
  }
  await signOut();
}
