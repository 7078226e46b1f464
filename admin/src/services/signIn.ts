import { signInWithCustomToken } from 'firebase/auth';
import { callApi } from './callApi';
import { getServices } from './services';

/** The server accepts a used code again only with the same `requestId`, so a retry must repeat it. */
export async function signInWithCode(email: string, code: string, requestId: string): Promise<void> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { customToken } = await callApi('verifySignInCode', { email, code, timeZone }, requestId);
  await signInWithCustomToken(getServices().auth, customToken);
}

/** Reloading drops the evidence that the page holds in memory. */
export async function signOutAndReload(): Promise<void> {
  await getServices().auth.signOut();
  location.reload();
}
