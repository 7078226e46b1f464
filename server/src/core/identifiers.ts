import { createHmac } from 'node:crypto';
import { NIL as NIL_UUID, v5 as createNameBasedUuid } from 'uuid';
import type { RequestContext, ServerContext } from './context';

/** The id of the document that a request creates: the same on a retry, and out of another user's reach. */
export function deriveDocumentId({ userId, requestId }: RequestContext): string {
  return createNameBasedUuid(requestId, userId);
}

/** Returns a keyed hash of `value`. `purpose` keeps equal values of different kinds apart. */
export function createKeyedHash({ adapters }: ServerContext, purpose: string, value: string): string {
  return createHmac('sha256', adapters.config.hashSecret).update(`${purpose}:${value}`).digest('hex');
}

/** Returns createKeyedHash as a UUID, which nobody without the secret can match with a guess of `value`. */
export function createKeyedId(context: ServerContext, purpose: string, value: string): string {
  return createNameBasedUuid(createKeyedHash(context, purpose, value), NIL_UUID);
}
