import type { Spark } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../core/context';
import { getChats, getChatSummaries } from './collections';

/** Creates the chat of an accepted Spark and both summaries, and returns the chat id. The caller updates the pair. */
export function openChat(
  { database, now }: ServerContext,
  transaction: Transaction,
  { id: sparkId, fromId, toId, momentId }: Pick<Spark, 'id' | 'fromId' | 'toId' | 'momentId'>,
): string {
  const chatId = randomUUID();
  transaction.create(getChats(database).doc(chatId), {
    id: chatId,
    userA: fromId,
    userB: toId,
    state: 'open',
    textCounts: { [fromId]: 0, [toId]: 0 },
    lastSequence: 0,
    sparkId,
    momentId,
    createdAt: now,
    closedAt: null,
  });
  const summary = { chatId, lastMessage: null, unreadCount: 0, readSequence: 0, updatedAt: now };
  transaction.create(getChatSummaries(database, fromId).doc(chatId), { ...summary, otherUserId: toId });
  transaction.create(getChatSummaries(database, toId).doc(chatId), { ...summary, otherUserId: fromId });
  return chatId;
}
