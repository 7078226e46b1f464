import type { Transaction } from 'firebase-admin/firestore';
import { closeChat } from '../chat/closeChat';
import type { ServerContext } from '../core/context';
import { getNotifications } from '../notifications/collections';
import { getPulseFeeds } from '../pulse/collections';
import { removeCardFromFeed } from '../pulse/removeCard';
import { getPairReference, getSparks } from '../sparks/collections';

/** Reads what `ownerId` holds of `otherId`, and returns the function that removes it. */
async function prepareOneDirection(
  { database }: ServerContext,
  transaction: Transaction,
  ownerId: string,
  otherId: string,
): Promise<() => void> {
  const [feed, sparks, notifications] = await Promise.all([
    transaction.get(getPulseFeeds(database).doc(ownerId)),
    transaction.get(getSparks(database).where('toId', '==', ownerId).where('fromId', '==', otherId)),
    transaction.get(getNotifications(database, ownerId).where('actorId', '==', otherId)),
  ]);
  return () => {
    removeCardFromFeed(transaction, feed, otherId);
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
  userIdA: string,
  userIdB: string,
): Promise<void> {
  const pairReference = getPairReference(context.database, userIdA, userIdB);
  const [pairSnapshot, removeFromA, removeFromB] = await Promise.all([
    transaction.get(pairReference),
    prepareOneDirection(context, transaction, userIdA, userIdB),
    prepareOneDirection(context, transaction, userIdB, userIdA),
  ]);
  removeFromA();
  removeFromB();

  const pair = pairSnapshot.data();
  if (pair === undefined) return;
  if (pair.chatId !== null) closeChat(context, transaction, pair.chatId, pair.userIds);
  transaction.update(pairReference, { pendingSparkId: null, chatId: null });
}
