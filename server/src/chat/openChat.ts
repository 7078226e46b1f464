import type { Message, Spark } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../core/context';
import { queuePendingContent } from '../moderation/pendingContent';
import type { MomentReply } from '../moments/collections';
import { getChats, getChatSummaries, getMessages } from './collections';
import { createMessage } from './createMessage';
import { createLastMessage } from './writeMessage';

export type OpeningReply = Pick<MomentReply, 'id' | 'momentId' | 'senderId' | 'text' | 'moderationState' | 'createdAt'>;

/** The message has the reply's id, so that a moderator's action on the reply can find it. */
function createReplyMessage(chatId: string, reply: OpeningReply): Message {
  return createMessage({
    id: reply.id,
    chatId,
    senderId: reply.senderId,
    sequence: 1,
    requestId: reply.id,
    kind: 'text',
    body: reply.text,
    momentId: reply.momentId,
    moderationState: reply.moderationState,
    createdAt: reply.createdAt,
  });
}

/**
 * Creates the chat of an accepted Spark and both summaries, and returns the chat id. The caller updates the pair.
 * Unless it is hidden, `reply` is copied as the first message, which is not unread and not counted in textCounts.
 */
export function openChat(
  context: ServerContext,
  transaction: Transaction,
  { id: sparkId, fromId, toId, momentId }: Pick<Spark, 'id' | 'fromId' | 'toId' | 'momentId'>,
  reply: OpeningReply | null = null,
): string {
  const { database, now } = context;
  const chatId = randomUUID();
  const message = reply === null || reply.moderationState === 'hidden' ? null : createReplyMessage(chatId, reply);
  const lastSequence = message?.sequence ?? 0;
  transaction.create(getChats(database).doc(chatId), {
    id: chatId,
    userA: fromId,
    userB: toId,
    state: 'open',
    isPaused: false,
    textCounts: { [fromId]: 0, [toId]: 0 },
    lastSequence,
    sparkId,
    momentId: message?.momentId ?? momentId,
    createdAt: now,
    closedAt: null,
  });

  const lastMessage = message && createLastMessage(message);
  const summary = { chatId, lastMessage, isPaused: false, unreadCount: 0, readSequence: lastSequence, updatedAt: now };
  transaction.create(getChatSummaries(database, fromId).doc(chatId), { ...summary, otherUserId: toId });
  transaction.create(getChatSummaries(database, toId).doc(chatId), { ...summary, otherUserId: fromId });

  if (message !== null) transaction.create(getMessages(database, chatId).doc(message.id), message);
  // The reply's own entry in the moderators' queue is deleted with its Moment.
  if (message?.moderationState === 'pending') {
    queuePendingContent(context, transaction, {
      targetType: 'message',
      targetId: message.id,
      parentId: chatId,
      authorId: message.senderId,
      text: message.body ?? '',
    });
  }
  return chatId;
}
