import {
  REPLIES_PAGE_SIZE,
  type ApiResponse,
  type ParsedRequest,
  type ReceivedReply,
  type RepliesPage,
} from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { getDocumentsById } from '../core/collections';
import type { RequestContext } from '../core/context';
import { runReadOnlyTransaction } from '../core/transactions';
import { getAvailableAccounts } from '../profile/availableAccounts';
import { readViewer } from '../profile/viewer';
import { getReplies, getReplyId, isPublished, type MomentReply } from './collections';
import { createOfflineCard } from './projections';

/** Keeps the replies that are published, addressed to the caller, and from an available sender. */
async function createReceivedReplies(
  context: RequestContext,
  transaction: Transaction,
  storedReplies: MomentReply[],
): Promise<ReceivedReply[]> {
  const replies = storedReplies.filter(
    (reply) => reply.recipientId === context.userId && isPublished(reply, context.now),
  );
  if (replies.length === 0) return [];
  const senderIds = replies.map((reply) => reply.senderId);
  const [viewer, senders] = await Promise.all([
    readViewer(context, transaction),
    getAvailableAccounts(context, transaction, context.userId, senderIds),
  ]);

  return replies.flatMap(({ id, momentId, senderId, text, band, createdAt, expiresAt }) => {
    const sender = senders.get(senderId);
    if (sender === undefined) return [];
    return { id, momentId, sender: createOfflineCard(context, viewer, sender), text, band, createdAt, expiresAt };
  });
}

export async function readRepliesPage(
  context: RequestContext,
  transaction: Transaction,
  { momentId, cursor }: ParsedRequest<'listMomentReplies'>,
): Promise<RepliesPage> {
  const query = getReplies(context.database)
    .where('momentId', '==', momentId)
    .where('recipientId', '==', context.userId)
    .orderBy('createdAt', 'desc')
    .orderBy('tieBreaker', 'desc')
    // The extra document shows whether another page exists.
    .limit(REPLIES_PAGE_SIZE + 1);
  const { docs } = await transaction.get(
    cursor === null ? query : query.startAfter(cursor.createdAt, cursor.tieBreaker),
  );
  const page = docs.slice(0, REPLIES_PAGE_SIZE).map((snapshot) => snapshot.data());
  const lastReply = docs.length > REPLIES_PAGE_SIZE ? page.at(-1) : undefined;
  return {
    replies: await createReceivedReplies(context, transaction, page),
    nextCursor: lastReply === undefined ? null : { createdAt: lastReply.createdAt, tieBreaker: lastReply.tieBreaker },
  };
}

export function listMomentReplies(
  context: RequestContext,
  request: ParsedRequest<'listMomentReplies'>,
): Promise<ApiResponse<'listMomentReplies'>> {
  return runReadOnlyTransaction(context.database, (transaction) => readRepliesPage(context, transaction, request));
}

export function getMomentReplies(
  context: RequestContext,
  { keys }: ParsedRequest<'getMomentReplies'>,
): Promise<ApiResponse<'getMomentReplies'>> {
  return runReadOnlyTransaction(context.database, async (transaction) => {
    const replies = await getDocumentsById(transaction, getReplies(context.database), keys.map(getReplyId));
    return { replies: await createReceivedReplies(context, transaction, [...replies.values()]) };
  });
}
