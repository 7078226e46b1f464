import { idSchema, preferencesSchema, timestampSchema, userSchema, walletSchema } from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';
import { openCollection } from '../core/collections';

export function getUsers(database: Firestore) {
  return openCollection(database, 'users', userSchema);
}

const sparkUsageSchema = walletSchema.pick({ dailyUsed: true, dailyResetAt: true });

export type SparkUsage = z.infer<typeof sparkUsageSchema>;

const accountDeletionSchema = z.object({
  userId: idSchema,
  requestedAt: timestampSchema,
  nextRunAt: timestampSchema,
  /** For the next account of the address, like `unmatches`. */
  sparkUsage: sparkUsageSchema.default({ dailyUsed: 0, dailyResetAt: 0 }),
  /** The unmatches by other users that were active at the deletion, or that followed it. */
  unmatches: z.array(z.object({ initiatorId: idSchema, expiresAt: timestampSchema })).default([]),
});

export type AccountDeletion = z.infer<typeof accountDeletionSchema>;

/** accountDeletions/{userId}: the deletions that have not finished. Server-only. */
export function getAccountDeletions(database: Firestore) {
  return openCollection(database, 'accountDeletions', accountDeletionSchema);
}

export function getPreferencesReference(database: Firestore, userId: string) {
  return openCollection(database, `users/${userId}/preferences`, preferencesSchema).doc('app');
}
