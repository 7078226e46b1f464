import type { ApiRequest, ApiResponse, EndpointName } from '@nearlight/common';
import { randomUUID } from 'expo-crypto';
import { sendApiRequest, type RequestOptions } from './apiClient';
import { hasErrorReason, NetworkError, SessionEndedError } from './apiErrors';
import { APP_VERSION, useAppVersionStore } from './appVersion';
import { useAuthStore } from './authStore';
import { getBackend } from './backend';
import { syncClock } from './clock';

export type CallOptions = Partial<Omit<RequestOptions, 'idToken' | 'appVersion' | 'signal' | 'onServerTime'>>;

async function getIdToken(userId: string | null, forceRefresh: boolean): Promise<string | null> {
  if (userId === null) return null;
  const { auth } = getBackend();
  await auth.authStateReady();
  if (auth.currentUser?.uid !== userId) throw new SessionEndedError(`userId=${userId} is no longer signed in.`);
  try {
    return await auth.currentUser.getIdToken(forceRefresh);
  } catch (error) {
    // Firebase signs out by itself when the session is revoked, so any failure that remains is transient.
    throw new NetworkError('The ID token could not be refreshed.', { cause: error });
  }
}

/**
 * Calls a function as the account that is open now. If that account signs out first, the call rejects with
 * SessionEndedError, so that neither the request nor its response reaches another account.
 */
export async function callApi<Name extends EndpointName>(
  name: Name,
  request: ApiRequest<Name>,
  { requestId = randomUUID(), ...options }: CallOptions = {},
): Promise<ApiResponse<Name>> {
  const { userId, sessionSignal: signal } = useAuthStore.getState();

  async function sendRequest(forceTokenRefresh: boolean) {
    const idToken = await getIdToken(userId, forceTokenRefresh);
    return sendApiRequest(getBackend().config.functionsUrl, name, request, {
      ...options,
      requestId,
      idToken,
      appVersion: APP_VERSION,
      signal,
      onServerTime: syncClock,
    });
  }

  try {
    return await sendRequest(false);
  } catch (error) {
    if (hasErrorReason(error, 'appUpdateRequired')) useAppVersionStore.setState({ isUpdateRequired: true });
    // A wrong device clock makes Firebase reuse an expired token.
    if (userId !== null && hasErrorReason(error, 'unauthenticated')) return sendRequest(true);
    throw error;
  }
}
