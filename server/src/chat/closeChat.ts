import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { getChats, getChatSummaries } from './collections';

/** Makes the chat and its messages server-only, and removes it from both users' lists. Writes only. */
export function closeChat(
  { database, now }: ServerContext,
  transaction: Transaction,
  chatId: string,
  userIds: string[],
): void {
  transaction.update(getChats(database).doc(chatId), { state: 'closed', closedAt: now });
  for (const userId of userIds) transaction.delete(getChatSummaries(database, userId).doc(chatId));
}
