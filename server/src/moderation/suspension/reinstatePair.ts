import { getOtherUserId, type AppNotification, type Chat } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { getUsers } from '../../account/collections';
import { getChats, getChatSummaries, getMessages } from '../../chat/collections';
import { createLastMessage } from '../../chat/writeMessage';
import { getDocumentsById } from '../../core/collections';
import type { ServerContext } from '../../core/context';
import { getReplies, getReplyId, isPublished } from '../../moments/collections';
import { getNotifications } from '../../notifications/collections';
import { getPairReference, getSparks } from '../../sparks/collections';
import { getBlockReference } from '../collections';
import { hasHiddenProfile } from '../pauseChats';
import { createEmptyBackup, getPairBackupReference, type PairBackup } from './pairBackups';

/** Each `prepare` function reads, and returns the function that writes. */
type Write = () => void;

async function prepareChat(
  context: ServerContext,
  transaction: Transaction,
  chat: Chat,
  { userIds, chatSummaries }: PairBackup,
): Promise<Write> {
  const { database } = context;
  const [{ docs }, isPaused] = await Promise.all([
    transaction.get(getMessages(database, chat.id).orderBy('sequence', 'desc').limit(1)),
    hasHiddenProfile(context, transaction, userIds),
  ]);
  const message = docs[0]?.data();
  return () => {
    transaction.update(getChats(database).doc(chat.id), { state: 'open', closedAt: null, isPaused });
    for (const userId of userIds) {
      transaction.set(getChatSummaries(database, userId).doc(chat.id), {
        // 1.1.0 made no backup, so these defaults apply to its suspensions.
        chatId: chat.id,
        otherUserId: getOtherUserId(chat, userId),
        unreadCount: 0,
        readSequence: chat.lastSequence,
        updatedAt: message?.createdAt ?? chat.createdAt,
        ...chatSummaries[userId],
        lastMessage: message === undefined ? null : createLastMessage(message),
        isPaused,
      });
    }
  };
}

/** A Spark that has passed its expiresAt meanwhile counts as expired, like any other pending one. */
async function prepareSparks(
  { database }: ServerContext,
  transaction: Transaction,
  backup: PairBackup,
): Promise<Write> {
  const sparkIds = backup.sparks.map(({ id }) => id);
  const storedSparks = await getDocumentsById(transaction, getSparks(database), sparkIds);
  return () => {
    for (const { id, state, readerIds } of backup.sparks) {
      const spark = storedSparks.get(id);
      if (spark === undefined) continue;
      transaction.update(getSparks(database).doc(id), { state, readerIds });
      if (state !== 'pending') continue;
      transaction.update(getPairReference(database, spark.fromId, spark.toId), { pendingSparkId: id });
    }
  };
}

/** Returns false when the chat or the reply has been removed since the suspension. */
async function hasSubject(
  { database, now }: ServerContext,
  transaction: Transaction,
  { kind, actorId, chatId, momentId }: AppNotification,
): Promise<boolean> {
  if (chatId !== null) return (await transaction.get(getChats(database).doc(chatId))).exists;
  if (kind !== 'momentReply' || momentId === null) return true;
  const reply = (await transaction.get(getReplies(database).doc(getReplyId({ momentId, senderId: actorId })))).data();
  return reply !== undefined && isPublished(reply, now);
}

async function prepareNotification(
  context: ServerContext,
  transaction: Transaction,
  ownerId: string,
  notification: AppNotification,
): Promise<Write> {
  const shouldRestore = await hasSubject(context, transaction, notification);
  return () => {
    if (shouldRestore) transaction.set(getNotifications(context.database, ownerId).doc(notification.id), notification);
  };
}

async function prepareBlockedName(
  { database }: ServerContext,
  transaction: Transaction,
  { blockedNames }: PairBackup,
  [blockerId, blockedId]: [string, string],
): Promise<Write> {
  const block = await transaction.get(getBlockReference(database, blockerId, blockedId));
  const blockedName = blockedNames[blockerId];
  return () => {
    if (block.exists && blockedName !== undefined) transaction.update(block.ref, { blockedName });
  };
}

/** Restores what suspendPair removed, once both users are active. */
export function reinstatePair(context: ServerContext, userId: string, otherId: string): Promise<void> {
  const { database } = context;
  const userIds = [userId, otherId];

  return database.runTransaction(async (transaction) => {
    const [users, backupSnapshot, pair] = await Promise.all([
      getDocumentsById(transaction, getUsers(database), userIds),
      transaction.get(getPairBackupReference(database, userId, otherId)),
      transaction.get(getPairReference(database, userId, otherId)),
    ]);
    if (!userIds.every((id) => users.get(id)?.status === 'active')) return;
    const backup = backupSnapshot.data() ?? createEmptyBackup(userIds);
    const chatId = pair.data()?.chatId;
    const chat = chatId ? (await transaction.get(getChats(database).doc(chatId))).data() : undefined;

    const writes = await Promise.all([
      ...(chat?.state === 'closed' ? [prepareChat(context, transaction, chat, backup)] : []),
      prepareSparks(context, transaction, backup),
      ...Object.entries(backup.notifications).flatMap(([ownerId, notifications]) =>
        notifications.map((notification) => prepareNotification(context, transaction, ownerId, notification)),
      ),
      prepareBlockedName(context, transaction, backup, [userId, otherId]),
      prepareBlockedName(context, transaction, backup, [otherId, userId]),
    ]);
    for (const write of writes) write();
    transaction.delete(backupSnapshot.ref);
  });
}
