import { signInWithCustomToken } from 'firebase/auth';
import { callApi } from '../../core/callApi';
import { getTimeZone } from '../../core/timeZone';
import { getLocale } from '../../locales/i18n';
import { getServices } from '../services';

export async function requestSignInCode(email: string): Promise<void> {
  await callApi('requestSignInCode', { email, locale: getLocale() });
}

/** A code is single use, except for a repeat of the same requestId, which lets a failed sign-in be retried. */
export async function signInWithCode(email: string, code: string, requestId: string): Promise<void> {
  const { customToken } = await callApi('verifySignInCode', { email, code, timeZone: getTimeZone() }, { requestId });
  await signInWithCustomToken(getServices().auth, customToken);
}
