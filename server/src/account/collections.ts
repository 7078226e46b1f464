import { preferencesSchema, userSchema } from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import { openCollection } from '../core/collections';

export function getUsers(database: Firestore) {
  return openCollection(database, 'users', userSchema);
}

export function getPreferencesReference(database: Firestore, userId: string) {
  return openCollection(database, `users/${userId}/preferences`, preferencesSchema).doc('app');
}
