import { SIGN_IN_CODE_LIFETIME_MS } from '@nearlight/common';
import { randomUUID } from 'expo-crypto';
import { callApi } from '../../core/callApi';
import { getNow } from '../../core/clock';
import { getTimeZone } from '../../core/timeZone';
import { getLocale } from '../../locales/i18n';
import { savePendingSignIn, usePendingSignInStore } from '../../stores/auth/pendingSignInStore';
import { completeSignIn } from './completeSignIn';

function getRequesterId(): string {
  return usePendingSignInStore.getState().pendingSignIn?.requesterId ?? randomUUID();
}

export async function requestSignInCode(email: string): Promise<void> {
  const requesterId = getRequesterId();
  await callApi('requestSignInCode', { email, locale: getLocale(), requesterId });
  await savePendingSignIn({ email, requesterId, expiresAt: getNow() + SIGN_IN_CODE_LIFETIME_MS });
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  const requesterId = getRequesterId();
  const request = { email, code, timeZone: getTimeZone(), requesterId };
  // A used code is accepted again only with the same requestId, which lets a failed sign-in be retried.
  const { customToken } = await callApi('verifySignInCode', request, { requestId: requesterId });
  await completeSignIn(customToken);
}
