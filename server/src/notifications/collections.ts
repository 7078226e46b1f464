import { notificationSchema } from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import { openCollection } from '../core/collections';

export function getNotifications(database: Firestore, userId: string) {
  return openCollection(database, `users/${userId}/notifications`, notificationSchema);
}
