import { countSchema, idSchema, timestampSchema, userSchema } from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';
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

const emailAccountSchema = z.object({
  userId: idSchema,
  /** Deleted accounts of the address that can still be reported. */
  formerUserIds: z.array(idSchema).optional(),
});

const emailRestrictionSchema = userSchema.pick({ suspensionReason: true, birthDate: true, timeZone: true }).extend({
  /** The 18th birthday, or null for a suspension. */
  expiresAt: timestampSchema.nullable(),
});

export type EmailRestriction = z.infer<typeof emailRestrictionSchema>;

/** The id in the collections below. The address itself is stored nowhere. */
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

/** What remains of a deleted account that was suspended or under 18. It holds no user id. */
export function getEmailRestrictions(database: Firestore) {
  return openCollection(database, 'emailRestrictions', emailRestrictionSchema);
}
