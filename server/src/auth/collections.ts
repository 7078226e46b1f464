import { countSchema, idSchema, timestampSchema } from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { openCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { createKeyedHash } from '../core/identifiers';

const signInCodeSchema = z.object({
  codeHash: z.string(),
  issueRequestId: idSchema,
  /** The request that used the code. Only a retry of that request is accepted again. */
  useRequestId: idSchema.nullable(),
  failedAttemptCount: countSchema,
  expiresAt: timestampSchema,
});

const emailAccountSchema = z.object({ userId: idSchema });

/** The id in both collections below. The address itself is stored nowhere. */
export function hashEmailAddress(context: ServerContext, email: string): string {
  return createKeyedHash(context, 'email', email);
}

export function getSignInCodes(database: Firestore) {
  return openCollection(database, 'signInCodes', signInCodeSchema);
}

/** Maps an address to its account. Firebase Auth's own e-mail field is unused, because a client can change it. */
export function getEmailAccounts(database: Firestore) {
  return openCollection(database, 'emailAccounts', emailAccountSchema);
}
