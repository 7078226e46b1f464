import { ApiError, type ErrorDetails } from '@nearlight/common';
import { FirebaseError } from 'firebase/app';
import { NetworkError } from '../services/apiErrors';
import { formatDuration } from './format';
import { i18n } from './i18n';

/** Translates a refusal: an outbox entry's `refusal`, or the result of validateText. */
export function getRefusalText({ reason, limit, retryAfterMs }: ErrorDetails): string {
  if (reason === 'rateLimited' && limit !== undefined && retryAfterMs !== undefined) {
    return i18n.t('core.rateLimitedWithDelay', { limit, duration: formatDuration(retryAfterMs) });
  }
  return i18n.t(`errors.${reason}`, { limit });
}

function isFirebaseNetworkError(error: unknown): boolean {
  return error instanceof FirebaseError && ['auth/network-request-failed', 'unavailable'].includes(error.code);
}

/** Translates anything that a request can reject with. */
export function getErrorText(error: unknown): string {
  if (error instanceof ApiError) return getRefusalText({ reason: error.reason, ...error.details });
  if (error instanceof NetworkError || isFirebaseNetworkError(error)) return i18n.t('core.networkError');
  return i18n.t('errors.internal');
}
