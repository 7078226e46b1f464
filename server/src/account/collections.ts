import { idSchema, preferencesSchema, timestampSchema, userSchema } from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';
import { openCollection } from '../core/collections';

export function getUsers(database: Firestore) {
  return openCollection(database, 'users', userSchema);
}

const accountDeletionSchema = z.object({ userId: idSchema, requestedAt: timestampSchema, nextRunAt: timestampSchema });

export type AccountDeletion = z.infer<typeof accountDeletionSchema>;

/** accountDeletions/{userId}: the deletions that have not finished. Server-only. */
export function getAccountDeletions(database: Firestore) {
  return openCollection(database, 'accountDeletions', accountDeletionSchema);
}

export function getPreferencesReference(database: Firestore, userId: string) {
  return openCollection(database, `users/${userId}/preferences`, preferencesSchema).doc('app');
}
