import { hasFeature, type ChatSummary, type ParsedRequest } from '@nearlight/common';
import { getUsers } from '../account/collections';
import type { RequestContext } from '../core/context';
import { createChatUnavailableError } from './chatAccess';
import { getChatSummaries, getMessages } from './collections';

/** Bounds the work of one call. The app shows every message before a read one as read. */
const MAX_RECEIPT_COUNT = 100;

/** Writes readAt on the other user's newly read messages, only when both users are Pro. */
async function writeReadReceipts(
  { database, user, now }: RequestContext,
  { chatId, otherUserId, readSequence }: ChatSummary,
  sequence: number,
): Promise<void> {
  if (!hasFeature(user, 'readReceipts', now)) return;
  const sender = (await getUsers(database).doc(otherUserId).get()).data();
  if (sender === undefined || !hasFeature(sender, 'readReceipts', now)) return;

  const { docs } = await getMessages(database, chatId)
    .where('sequence', '>', readSequence)
    .where('sequence', '<=', sequence)
    .orderBy('sequence', 'desc')
    .limit(MAX_RECEIPT_COUNT)
    .get();
  const batch = database.batch();
  for (const snapshot of docs) {
    const { senderId, readAt } = snapshot.data();
    if (senderId === otherUserId && readAt === null) batch.update(snapshot.ref, { readAt: now });
  }
  await batch.commit();
}

async function countReceivedAfter(
  { database }: RequestContext,
  { chatId, otherUserId }: ChatSummary,
  sequence: number,
): Promise<number> {
  const query = getMessages(database, chatId).where('senderId', '==', otherUserId).where('sequence', '>', sequence);
  return (await query.count().get()).data().count;
}

// A summary exists only while its chat is open, so this never reads, and never locks, the chat that senders write.
export async function markChatRead(context: RequestContext, request: ParsedRequest<'markChatRead'>): Promise<void> {
  const { database, userId } = context;
  const { chatId } = request;
  const summaryReference = getChatSummaries(database, userId).doc(chatId);
  const initialSummary = (await summaryReference.get()).data();
  if (initialSummary === undefined) throw createChatUnavailableError(chatId);

  const sequence = Math.min(request.sequence, initialSummary.lastMessage?.sequence ?? 0);
  if (sequence <= initialSummary.readSequence) return; // Retried request.
  // Before the summary, so that a retry after a failure here still writes them.
  await writeReadReceipts(context, initialSummary, sequence);

  await database.runTransaction(async (transaction) => {
    const summary = (await transaction.get(summaryReference)).data();
    if (!summary?.lastMessage || sequence <= summary.readSequence) return;

    // Every sender writes this summary, so its lock keeps the count valid until the commit.
    const unreadCount =
      sequence < summary.lastMessage.sequence ? await countReceivedAfter(context, summary, sequence) : 0;
    transaction.update(summaryReference, { readSequence: sequence, unreadCount });
  });
}
