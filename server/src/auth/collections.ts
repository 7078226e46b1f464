import { countSchema, idSchema, timestampSchema, userSchema } from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';
import { openCollection } from '../core/collections';

const signInCodeSchema = z.object({
  emailHash: z.string(),
  requesterHash: z.string(),
  codeHash: z.string(),
  issueRequestId: idSchema,
  /** Only a retry of this request is accepted again, and only for this account. */
  redemption: z.object({ requestId: idSchema, userId: idSchema }).nullable(),
  /** Wrong guesses by the requester. */
  failedAttemptCount: countSchema,
  /** Wrong guesses by all other callers. */
  foreignAttemptCount: countSchema,
  expiresAt: timestampSchema,
});

export type SignInCode = z.infer<typeof signInCodeSchema>;

const mailCountSchema = z.object({ count: countSchema, expiresAt: timestampSchema });

/** Null in a document of 1.1.0, until an address of the mailbox signs in. */
const mailboxHashSchema = z.string().nullable().default(null);

const emailAccountSchema = z.object({
  userId: idSchema,
  /** Deleted accounts of the address that can still be reported. */
  formerUserIds: z.array(idSchema).default([]),
  mailboxHash: mailboxHashSchema,
});

export type EmailAccount = z.infer<typeof emailAccountSchema>;

const emailRestrictionSchema = userSchema
  .pick({ suspensionReason: true, birthDate: true, isBirthDateProvisional: true, timeZone: true })
  .extend({
    /** The 18th birthday, or null for a suspension. */
    expiresAt: timestampSchema.nullable(),
    mailboxHash: mailboxHashSchema,
  });

export type EmailRestriction = z.infer<typeof emailRestrictionSchema>;

/** signInCodes/{emailHash}_{requesterHash}: a new code replaces only the one of the same requester. */
export function getSignInCodes(database: Firestore) {
  return openCollection(database, 'signInCodes', signInCodeSchema);
}

/** signInMailCounts/{hours since the epoch}: the sign-in mails to all addresses. */
export function getSignInMailCounts(database: Firestore) {
  return openCollection(database, 'signInMailCounts', mailCountSchema);
}

/** emailAccounts/{emailHash}. Firebase Auth's own e-mail field is unused, because a client can change it. */
export function getEmailAccounts(database: Firestore) {
  return openCollection(database, 'emailAccounts', emailAccountSchema);
}

/** emailRestrictions/{emailHash}: what remains of a deleted account that was suspended or under 18. No user id. */
export function getEmailRestrictions(database: Firestore) {
  return openCollection(database, 'emailRestrictions', emailRestrictionSchema);
}
