import { REPORTING_PERIOD_MS, type ApiResponse } from '@nearlight/common';
import { getChats } from '../../chat/collections';
import type { RequestContext } from '../../core/context';
import { getReports } from '../collections';

const MAX_LISTED_COUNT = 200;

export async function listEndedConversations({
  database,
  userId,
  now,
}: RequestContext): Promise<ApiResponse<'listEndedConversations'>> {
  const retentionStart = now - REPORTING_PERIOD_MS;
  const endedChats = getChats(database).where('closedAt', '>', retentionStart).orderBy('closedAt', 'desc');
  const [chatsAsSender, chatsAsRecipient, reports] = await Promise.all([
    endedChats.where('userA', '==', userId).limit(MAX_LISTED_COUNT).get(),
    endedChats.where('userB', '==', userId).limit(MAX_LISTED_COUNT).get(),
    getReports(database).where('reporterId', '==', userId).where('createdAt', '>', retentionStart).get(),
  ]);
  const reportedChatIds = new Set(reports.docs.map((snapshot) => snapshot.data().parentId));
  const conversations = [...chatsAsSender.docs, ...chatsAsRecipient.docs].map((snapshot) => {
    const { id, createdAt, closedAt } = snapshot.data();
    return { chatId: id, startedAt: createdAt, endedAt: closedAt ?? now, isReported: reportedChatIds.has(id) };
  });
  return { conversations: conversations.sort((first, second) => second.endedAt - first.endedAt) };
}
