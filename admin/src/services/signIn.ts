import type { ApiRequest, Locale } from '@nearlight/common';
import { signInWithCustomToken } from 'firebase/auth';
import { callApi } from './callApi';
import { getServices } from './services';

export type CodeCredentials = Pick<ApiRequest<'verifySignInCode'>, 'email' | 'code' | 'requiresAccount'>;

const requesterId = crypto.randomUUID();

export async function requestSignInCode(email: string, locale: Locale): Promise<void> {
  await callApi('requestSignInCode', { email, locale, requesterId });
}

/** The server accepts a used code again only with the same `requestId`, so a retry must repeat it. */
export async function signInWithCode(credentials: CodeCredentials, requestId: string): Promise<void> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { customToken } = await callApi('verifySignInCode', { ...credentials, timeZone, requesterId }, requestId);
  await signInWithCustomToken(getServices().auth, customToken);
}

/** Reloading drops the evidence that the page holds in memory. */
export async function signOutAndReload(): Promise<void> {
  await getServices().auth.signOut();
  location.reload();
}
