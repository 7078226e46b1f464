import { countSchema, idSchema, passkeySchema, timestampSchema } from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import * as z from 'zod';
import { openCollection } from '../../core/collections';

const storedPasskeySchema = passkeySchema.extend({
  userId: idSchema,
  credentialId: z.string(),
  /** A COSE key, in base64url. */
  publicKey: z.string(),
  signatureCounter: countSchema,
});

export type StoredPasskey = z.infer<typeof storedPasskeySchema>;

const challengeSchema = z.object({
  /** The user who is registering; null for a sign-in. */
  userId: idSchema.nullable(),
  expiresAt: timestampSchema,
});

export function getPasskeys(database: Firestore) {
  return openCollection(database, 'passkeys', storedPasskeySchema);
}

export function getPasskeyChallenges(database: Firestore) {
  return openCollection(database, 'passkeyChallenges', challengeSchema);
}

/** The document id for a credential id or a challenge. The client's value can be too long, or a reserved id. */
export function hashDocumentId(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}
