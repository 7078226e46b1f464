import { ApiError, SECOND_MS } from '@nearlight/common';
import * as logger from 'firebase-functions/logger';
import type * as z from 'zod';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

// 400: a malformed id, or a token of another app or product. 410: a subscription that ended over 60 days ago.
const NOT_FOUND_STATUSES = [400, 404, 410];
const CREDENTIAL_ERROR_STATUSES = [401, 403];

/** Returns null when the store does not know the resource. Any other failure is retryable. */
export async function sendStoreRequest(
  method: 'GET' | 'POST',
  url: string,
  bearerToken: string,
): Promise<Response | null> {
  // The path holds a purchase token, so errors name only the host.
  const { host } = new URL(url);
  const response = await fetch(url, {
    method,
    headers: { Authorization: `Bearer ${bearerToken}` },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch((error: unknown) => {
    throw new ApiError('serviceUnavailable', `Request to host=${host} failed: ${String(error)}`);
  });
  if (NOT_FOUND_STATUSES.includes(response.status)) return null;
  if (CREDENTIAL_ERROR_STATUSES.includes(response.status)) {
    logger.error(`host=${host} rejected the store credentials with status=${response.status}.`);
  }
  if (!response.ok) throw new ApiError('serviceUnavailable', `host=${host} returned status=${response.status}.`);
  return response;
}

export async function fetchStoreResource<Schema extends z.ZodType>(
  url: string,
  bearerToken: string,
  schema: Schema,
): Promise<z.output<Schema> | null> {
  const response = await sendStoreRequest('GET', url, bearerToken);
  return response && schema.parse(await response.json());
}
