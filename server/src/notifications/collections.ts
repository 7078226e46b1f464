import { devicePushTokenSchema, idSchema, notificationSchema, timestampSchema } from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';
import { createConverter, openCollection } from '../core/collections';

export function getNotifications(database: Firestore, userId: string) {
  return openCollection(database, `users/${userId}/notifications`, notificationSchema);
}

export function getAllNotifications(database: Firestore) {
  return database.collectionGroup('notifications').withConverter(createConverter(notificationSchema));
}

const pushTokenSchema = devicePushTokenSchema.extend({
  userId: idSchema,
  registrationId: idSchema,
  updatedAt: timestampSchema,
});

/** pushTokens/{hash of the token}: a token has one document, and therefore one owner. */
export function getPushTokens(database: Firestore) {
  return openCollection(database, 'pushTokens', pushTokenSchema);
}

/** pushReceipts/{pushId}: the pushes that have been sent. */
export function getPushReceipts(database: Firestore) {
  return openCollection(database, 'pushReceipts', z.object({ expiresAt: timestampSchema }));
}

/** nearbyAlerts/{both user ids, sorted}: the pairs that have had an alert. */
export function getNearbyAlerts(database: Firestore) {
  return openCollection(database, 'nearbyAlerts', z.object({ userIds: z.array(idSchema), expiresAt: timestampSchema }));
}
