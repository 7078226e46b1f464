import { getUsers } from '../../account/collections';
import { closeChat } from '../../chat/closeChat';
import { getChatSummaries } from '../../chat/collections';
import { getDocumentsById } from '../../core/collections';
import type { ServerContext } from '../../core/context';
import { getNotifications } from '../../notifications/collections';
import { getPairReference, getSparks } from '../../sparks/collections';
import { getBlockReference } from '../collections';
import { createEmptyBackup, getPairBackupReference } from './pairBackups';

/**
 * Removes what `otherId` can read of the suspended `userId`, as a block would, and moves it to the pair's backup.
 * The pair keeps its chatId, which a block or an unmatch clears, so only a chat that a suspension closed is reopened.
 */
export function suspendPair(context: ServerContext, userId: string, otherId: string): Promise<void> {
  const { database } = context;
  const userIds = [userId, otherId];
  const backupReference = getPairBackupReference(database, userId, otherId);
  const pairReference = getPairReference(database, userId, otherId);

  return database.runTransaction(async (transaction) => {
    const users = await getDocumentsById(transaction, getUsers(database), userIds);
    const otherStatus = users.get(otherId)?.status ?? 'deleted';
    // A deletion removes the same documents, and its user must get no new one.
    if (users.get(userId)?.status !== 'suspended' || otherStatus === 'deleted') return;

    const [backupSnapshot, pair, block, notifications, sentSparks, receivedSparks] = await Promise.all([
      transaction.get(backupReference),
      transaction.get(pairReference),
      transaction.get(getBlockReference(database, otherId, userId)),
      transaction.get(getNotifications(database, otherId).where('actorId', '==', userId)),
      transaction.get(getSparks(database).where('toId', '==', otherId).where('fromId', '==', userId)),
      transaction.get(getSparks(database).where('toId', '==', userId).where('fromId', '==', otherId)),
    ]);
    const chatId = pair.data()?.chatId;
    const summaries = chatId
      ? await Promise.all(userIds.map((id) => transaction.get(getChatSummaries(database, id).doc(chatId))))
      : [];
    const backup = backupSnapshot.data() ?? createEmptyBackup(userIds);

    for (const [index, ownerId] of userIds.entries()) {
      const summary = summaries[index]?.data();
      if (summary === undefined) continue;
      const { lastMessage: _lastMessage, ...counters } = summary;
      backup.chatSummaries[ownerId] = counters;
    }
    // Only an open chat has summaries.
    if (chatId && summaries.some(({ exists }) => exists)) closeChat(context, transaction, chatId, userIds);

    for (const snapshot of [...sentSparks.docs, ...receivedSparks.docs]) {
      const { id, state, readerIds } = snapshot.data();
      if (readerIds.length === 0) continue;
      backup.sparks.push({ id, state, readerIds });
      transaction.update(snapshot.ref, { readerIds: [], state: state === 'pending' ? 'cancelled' : state });
    }
    if (pair.exists) transaction.update(pairReference, { pendingSparkId: null });

    for (const snapshot of notifications.docs) {
      (backup.notifications[otherId] ??= []).push(snapshot.data());
      transaction.delete(snapshot.ref);
    }

    const blockedName = block.data()?.blockedName;
    if (blockedName) {
      backup.blockedNames[otherId] = blockedName;
      transaction.update(block.ref, { blockedName: null });
    }
    transaction.set(backupReference, backup);
  });
}
