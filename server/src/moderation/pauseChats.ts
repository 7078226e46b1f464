import type { Transaction } from 'firebase-admin/firestore';
import { getChats, getChatSummaries } from '../chat/collections';
import { processEachDocument } from '../core/batches';
import { getDocumentsById } from '../core/collections';
import type { ServerContext } from '../core/context';
import { getProfiles } from '../profile/collections';

export async function hasHiddenProfile(
  { database }: ServerContext,
  transaction: Transaction,
  userIds: string[],
): Promise<boolean> {
  const profiles = await getDocumentsById(transaction, getProfiles(database), userIds);
  return [...profiles.values()].some(({ moderationState }) => moderationState === 'hidden');
}

function updatePausedState(context: ServerContext, chatId: string): Promise<void> {
  const { database } = context;
  const reference = getChats(database).doc(chatId);
  return database.runTransaction(async (transaction) => {
    const chat = (await transaction.get(reference)).data();
    if (chat?.state !== 'open') return;
    const userIds = [chat.userA, chat.userB];
    const isPaused = await hasHiddenProfile(context, transaction, userIds);
    if (isPaused === chat.isPaused) return;
    transaction.update(reference, { isPaused });
    for (const userId of userIds) transaction.update(getChatSummaries(database, userId).doc(chatId), { isPaused });
  });
}

/** Pauses each open chat of `userId` in which a profile is hidden, and resumes the others. It is idempotent. */
export function updatePausedChats(context: ServerContext, userId: string): Promise<void> {
  return processEachDocument(getChatSummaries(context.database, userId), ({ id }) => updatePausedState(context, id));
}
