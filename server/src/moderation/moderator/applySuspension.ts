import { getOtherUserId, type Chat } from '@nearlight/common';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { getUsers } from '../../account/collections';
import { closeChat } from '../../chat/closeChat';
import { getChats, getChatSummaries, getMessages } from '../../chat/collections';
import { createLastMessage } from '../../chat/writeMessage';
import { deleteInBatches } from '../../core/batches';
import { getDocumentsById } from '../../core/collections';
import type { ServerContext } from '../../core/context';
import { getAllNotifications } from '../../notifications/collections';
import { getPresences, getPulseFeeds } from '../../pulse/collections';
import { removeCardFromAllFeeds } from '../../pulse/removeCard';
import { getPairs, getSparks, type Pair } from '../../sparks/collections';
import { eraseBlockedNames } from '../eraseBlockedNames';

const CONCURRENT_PAIR_COUNT = 10;

async function reopenChat({ database }: ServerContext, transaction: Transaction, chat: Chat): Promise<void> {
  const { docs } = await transaction.get(getMessages(database, chat.id).orderBy('sequence', 'desc').limit(1));
  const message = docs[0]?.data();
  transaction.update(getChats(database).doc(chat.id), { state: 'open', closedAt: null });
  for (const userId of [chat.userA, chat.userB]) {
    transaction.set(getChatSummaries(database, userId).doc(chat.id), {
      chatId: chat.id,
      otherUserId: getOtherUserId(chat, userId),
      lastMessage: message === undefined ? null : createLastMessage(message),
      isPaused: false,
      unreadCount: 0,
      readSequence: chat.lastSequence,
      updatedAt: message?.createdAt ?? chat.createdAt,
    });
  }
}

/**
 * Makes the pair's chat and pending Spark agree with both users' current status. A suspension leaves `chatId` on the
 * pair, while a block or an unmatch clears it, so only a chat that a suspension closed is ever reopened.
 */
function updatePair(context: ServerContext, reference: DocumentReference<Pair>): Promise<void> {
  const { database } = context;
  return database.runTransaction(async (transaction) => {
    const pair = (await transaction.get(reference)).data();
    if (pair === undefined) return;
    const users = await getDocumentsById(transaction, getUsers(database), pair.userIds);
    const chat = pair.chatId === null ? undefined : (await transaction.get(getChats(database).doc(pair.chatId))).data();

    if (pair.userIds.every((userId) => users.get(userId)?.status === 'active')) {
      if (chat?.state === 'closed') await reopenChat(context, transaction, chat);
      return;
    }
    if (pair.pendingSparkId !== null) {
      const spark = await transaction.get(getSparks(database).doc(pair.pendingSparkId));
      if (spark.data()?.state === 'pending') transaction.update(spark.ref, { state: 'cancelled', readerIds: [] });
      transaction.update(reference, { pendingSparkId: null });
    }
    if (chat?.state === 'open') closeChat(context, transaction, chat.id, pair.userIds);
  });
}

async function updatePairs(context: ServerContext, userId: string): Promise<void> {
  const { docs } = await getPairs(context.database).where('userIds', 'array-contains', userId).get();
  const livePairs = docs.filter((pair) => pair.data().chatId !== null || pair.data().pendingSparkId !== null);
  for (let index = 0; index < livePairs.length; index += CONCURRENT_PAIR_COUNT) {
    await Promise.all(livePairs.slice(index, index + CONCURRENT_PAIR_COUNT).map(({ ref }) => updatePair(context, ref)));
  }
}

/**
 * The status alone already refuses every call and read. This removes what other users' devices are listening to.
 * It can be repeated, so a retried request completes an interrupted run.
 */
export async function applySuspension(context: ServerContext, userId: string): Promise<void> {
  const { database } = context;
  await Promise.all([
    removeCardFromAllFeeds(context, userId),
    updatePairs(context, userId),
    eraseBlockedNames(context, userId),
    deleteInBatches(getAllNotifications(database).where('actorId', '==', userId)),
    getPresences(database).doc(userId).delete(),
    getPulseFeeds(database).doc(userId).delete(),
  ]);
}

/** Reopens the chats that the suspension closed. The user returns to Pulse with their next heartbeat. */
export function applyReinstatement(context: ServerContext, userId: string): Promise<void> {
  return updatePairs(context, userId);
}
