import { ApiError, type ErrorReason } from '@nearlight/common';

/** No response arrived. The server may or may not have executed the request. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

/** The account that made the request has signed out. There is nothing to show or store. */
export class SessionEndedError extends Error {
  override readonly name = 'SessionEndedError';
}

export function hasErrorReason(error: unknown, ...reasons: ErrorReason[]): error is ApiError {
  return error instanceof ApiError && reasons.includes(error.reason);
}

/** True when the same request can succeed later without any change to it, if need be from an updated app. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof NetworkError ||
    hasErrorReason(error, 'serviceUnavailable', 'rateLimited', 'unauthenticated', 'appUpdateRequired')
  );
}
