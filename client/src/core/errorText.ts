import { ApiError, type ErrorDetails } from '@nearlight/common';
import { FirebaseError } from 'firebase/app';
import { formatDuration } from '../locales/format';
import { i18n } from '../locales/i18n';
import { NetworkError } from './apiErrors';

/** Translates a rejection: an outbox entry's `rejection`, or the result of validateText. */
export function getRejectionText({ reason, limit, retryAfterMs }: ErrorDetails): string {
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
  if (error instanceof ApiError) return getRejectionText({ reason: error.reason, ...error.details });
  if (error instanceof NetworkError || isFirebaseNetworkError(error)) return i18n.t('core.networkError');
  return i18n.t('errors.internal');
}
