import { truncateCharacters, type LastMessage, type Message } from '@nearlight/common';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { getChats, getChatSummaries, getMessages } from './collections';

const PREVIEW_CHARACTER_COUNT = 100;

export function createLastMessage({ id, senderId, sequence, kind, body, plan, moderationState }: Message): LastMessage {
  const preview = truncateCharacters((body ?? '').replace(/\s+/g, ' '), PREVIEW_CHARACTER_COUNT);
  const isHidden = moderationState === 'hidden';
  return { id, senderId, sequence, kind, preview, planState: plan?.state ?? null, isHidden };
}

/** Stores `message`, and updates the chat's counters and both summaries. Four writes, and no read. */
export function writeMessage(
  { database }: ServerContext,
  transaction: Transaction,
  message: Message,
  recipientId: string,
): void {
  const { id, chatId, senderId, sequence, kind, createdAt } = message;
  transaction.create(getMessages(database, chatId).doc(id), message);
  transaction.update(getChats(database).doc(chatId), {
    lastSequence: sequence,
    [`textCounts.${senderId}`]: FieldValue.increment(kind === 'text' ? 1 : 0),
  });

  const summaryChange = { lastMessage: createLastMessage(message), updatedAt: createdAt };
  transaction.update(getChatSummaries(database, senderId).doc(chatId), summaryChange);
  transaction.update(getChatSummaries(database, recipientId).doc(chatId), {
    ...summaryChange,
    unreadCount: FieldValue.increment(1),
  });
}
