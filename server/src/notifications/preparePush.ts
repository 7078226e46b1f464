import { isKindEnabled, preferencesSchema, type AppNotification, type PushMessage } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { v5 as createNameBasedUuid } from 'uuid';
import { getPreferencesReference, getUsers } from '../account/collections';
import { PUSH_LIFETIME_MS } from '../adapters/push/PushSender';
import type { ServerContext } from '../core/context';
import { getAvailableAccounts } from '../profile/availableAccounts';
import { getSparks } from '../sparks/collections';
import { getNotifications } from './collections';
import { PUSH_TEXTS } from './pushText';

const MAX_BADGE_COUNT = 99;

async function getTextKey({ database }: ServerContext, transaction: Transaction, { kind, sparkId }: AppNotification) {
  if (kind !== 'sparkReceived' || sparkId === null) return kind;
  const spark = (await transaction.get(getSparks(database).doc(sparkId))).data();
  return spark?.ultra ? 'ultraSparkReceived' : kind;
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

  const [recipient, storedPreferences, actors, textKey, unseen] = await Promise.all([
    transaction.get(getUsers(context.database).doc(recipientId)),
    transaction.get(getPreferencesReference(context.database, recipientId)),
    getAvailableAccounts(context, transaction, recipientId, [actorId]),
    getTextKey(context, transaction, notification),
    transaction.get(notifications.where('seen', '==', false).limit(MAX_BADGE_COUNT).count()),
  ]);
  const preferences = storedPreferences.data() ?? preferencesSchema.parse({});
  const actor = actors.get(actorId);
  if (recipient.data()?.status !== 'active' || actor === undefined || !isKindEnabled(preferences, kind)) return null;

  return {
    title: actor.profile.displayName,
    body: PUSH_TEXTS[preferences.locale][textKey],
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
