import {
  hasActor,
  isKindEnabled,
  isolateText,
  MAX_BADGE_COUNT,
  preferencesSchema,
  type AppNotification,
  type PushMessage,
} from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { v5 as createNameBasedUuid } from 'uuid';
import { getPreferencesReference, getUsers } from '../account/collections';
import { PUSH_LIFETIME_MS } from '../adapters/push/PushSender';
import type { ServerContext } from '../core/context';
import { getAvailableAccounts } from '../profile/availableAccounts';
import { getSparks } from '../sparks/collections';
import { getNotifications } from './collections';
import { APP_NAME, PUSH_TEXTS } from './pushText';

async function isUltraSpark({ database }: ServerContext, transaction: Transaction, { kind, sparkId }: AppNotification) {
  if (kind !== 'sparkReceived' || sparkId === null) return false;
  return (await transaction.get(getSparks(database).doc(sparkId))).data()?.ultra === true;
}

/** Returns undefined when the actor is unavailable. */
async function readTitle(
  context: ServerContext,
  transaction: Transaction,
  recipientId: string,
  { kind, actorId }: AppNotification,
): Promise<string | undefined> {
  if (!hasActor(kind)) return APP_NAME;
  return (await getAvailableAccounts(context, transaction, recipientId, [actorId])).get(actorId)?.profile.displayName;
}

/**
 * Returns the push for the notification as it is stored now, or null when none is due. A trigger can run long after
 * its write, by which time the notification may have been seen, or its actor blocked.
 */
export async function preparePush(
  context: ServerContext,
  transaction: Transaction,
  recipientId: string,
  notificationId: string,
): Promise<PushMessage | null> {
  const notifications = getNotifications(context.database, recipientId);
  const notification = (await transaction.get(notifications.doc(notificationId))).data();
  if (notification === undefined || notification.seen) return null;
  // A moderator's Restore writes an old notification again, after its receipt may have been purged.
  if (notification.createdAt <= context.now - PUSH_LIFETIME_MS) return null;
  const { kind, actorId, chatId, momentId, createdAt } = notification;
  if (kind === 'unknown') return null;

  const [recipient, storedPreferences, title, isUltra, unseen] = await Promise.all([
    transaction.get(getUsers(context.database).doc(recipientId)),
    transaction.get(getPreferencesReference(context.database, recipientId)),
    readTitle(context, transaction, recipientId, notification),
    isUltraSpark(context, transaction, notification),
    transaction.get(notifications.where('seen', '==', false).limit(MAX_BADGE_COUNT).count()),
  ]);
  const preferences = storedPreferences.data() ?? preferencesSchema.parse({});
  if (recipient.data()?.status !== 'active' || title === undefined || !isKindEnabled(preferences, kind)) return null;

  return {
    title: isolateText(title),
    body: PUSH_TEXTS[preferences.locale][isUltra ? 'ultraSparkReceived' : kind],
    badgeCount: unseen.data().count,
    data: {
      pushId: createNameBasedUuid(`${notificationId}_${createdAt}`, recipientId),
      notificationId,
      recipientId,
      kind,
      actorId,
      createdAt,
      ...(chatId !== null && { chatId }),
      ...(momentId !== null && { momentId }),
    },
  };
}
