import { SPARK_COOLDOWN_MS } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { closeChat } from '../chat/closeChat';
import { getChats } from '../chat/collections';
import type { ServerContext } from '../core/context';
import { getNotifications } from '../notifications/collections';
import { prepareDismissalChange } from '../pulse/dismissals';
import { prepareCardRemoval } from '../pulse/removeCard';
import { getPairReference, getSparks } from '../sparks/collections';
import { applyCancellation } from '../sparks/cooldowns';
import { getPairBackupReference } from './suspension/pairBackups';

/** Reads what `ownerId` holds of `otherId`, and returns the function that removes it. */
async function prepareOneDirection(
  context: ServerContext,
  transaction: Transaction,
  ownerId: string,
  otherId: string,
): Promise<() => void> {
  const { database } = context;
  const [removeCard, sparks, notifications] = await Promise.all([
    prepareCardRemoval(context, transaction, ownerId, otherId),
    transaction.get(getSparks(database).where('toId', '==', ownerId).where('fromId', '==', otherId)),
    transaction.get(getNotifications(database, ownerId).where('actorId', '==', otherId)),
  ]);
  return () => {
    removeCard();
    for (const spark of sparks.docs) {
      const { state } = spark.data();
      transaction.update(spark.ref, { readerIds: [], state: state === 'pending' ? 'cancelled' : state });
    }
    for (const notification of notifications.docs) transaction.delete(notification.ref);
  };
}

/**
 * Removes two users from each other's feed, Sparks, notifications and chats. It reads and then writes, so it comes
 * after the other reads of `transaction`.
 */
export async function separateUsers(
  context: ServerContext,
  transaction: Transaction,
  initiatorId: string,
  targetId: string,
): Promise<void> {
  const pairReference = getPairReference(context.database, initiatorId, targetId);
  const [pairSnapshot, removeFromInitiator, removeFromTarget] = await Promise.all([
    transaction.get(pairReference),
    prepareOneDirection(context, transaction, initiatorId, targetId),
    prepareOneDirection(context, transaction, targetId, initiatorId),
  ]);
  const pair = pairSnapshot.data();
  const pendingSpark = pair?.pendingSparkId
    ? (await transaction.get(getSparks(context.database).doc(pair.pendingSparkId))).data()
    : undefined;
  const chat = pair?.chatId ? (await transaction.get(getChats(context.database).doc(pair.chatId))).data() : undefined;
  const writeDismissal =
    pendingSpark?.fromId === initiatorId
      ? await prepareDismissalChange(context, transaction, initiatorId, targetId, {
          waitUntil: pendingSpark.expiresAt + SPARK_COOLDOWN_MS,
        })
      : null;
  writeDismissal?.();
  removeFromInitiator();
  removeFromTarget();
  transaction.delete(getPairBackupReference(context.database, initiatorId, targetId));

  if (pair === undefined) return;
  // A chat that a suspension has closed keeps its closedAt, since a new one would reveal the suspension.
  if (chat?.state === 'open') closeChat(context, transaction, chat.id, pair.userIds);
  const separatedPair = pendingSpark === undefined ? pair : applyCancellation(pair, pendingSpark, initiatorId);
  transaction.set(pairReference, { ...separatedPair, pendingSparkId: null, chatId: null });
}
