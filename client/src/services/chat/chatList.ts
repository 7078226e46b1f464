import { CHAT_PAGE_SIZE, chatSummarySchema, type ChatSummary } from '@nearlight/common';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { getBackend } from '../../core/backend';
import { createLiveList } from '../../core/liveList';
import { subscribeToQuery, type Unsubscribe } from '../../core/subscriptions';
import { removeConversation } from '../../stores/chat/conversationStore';
import { markDraftUndeliverable } from '../../stores/chat/draftStore';

/** The badge shows "99+" from here on. */
const MAX_UNREAD_CHAT_COUNT = 100;

function getSummaries(userId: string) {
  return collection(getBackend().firestore, 'users', userId, 'chatSummaries');
}

/** A chat that is missing, and was not pushed off the end of a full page, has closed. */
function removeClosedChats(summaries: ChatSummary[], previousSummaries: ChatSummary[]): void {
  const chatIds = new Set(summaries.map(({ chatId }) => chatId));
  const oldestUpdatedAt = chatList.useStore.getState().hasMore ? (summaries.at(-1)?.updatedAt ?? 0) : -1;
  for (const { chatId, otherUserId, updatedAt } of previousSummaries) {
    if (chatIds.has(chatId) || updatedAt <= oldestUpdatedAt) continue;
    removeConversation(chatId);
    markDraftUndeliverable(otherUserId);
  }
}

const summaryOptions = {
  itemSchema: chatSummarySchema,
  getUserIds: ({ otherUserId }: ChatSummary) => [otherUserId],
  // Closing a chat deletes its summary, so a summary of an unavailable user belongs to a paused chat.
  isListedWhileUnavailable: () => true,
};

/** The most recently updated chats first. */
export const chatList = createLiveList({
  ...summaryOptions,
  name: 'chatSummaryList',
  pageSize: CHAT_PAGE_SIZE,
  savedCount: CHAT_PAGE_SIZE,
  createQuery: (userId) => query(getSummaries(userId), orderBy('updatedAt', 'desc')),
  onSnapshot: removeClosedChats,
});

/** The chats with unread messages, also beyond the loaded pages of chatList. */
export const unreadChatList = createLiveList({
  ...summaryOptions,
  name: 'unreadChatList',
  pageSize: MAX_UNREAD_CHAT_COUNT,
  savedCount: MAX_UNREAD_CHAT_COUNT,
  createQuery: (userId) => query(getSummaries(userId), where('unreadCount', '>', 0)),
});

/** Returns the summary of `chatId`, if it is among the loaded chats or has unread messages. */
export function findChatSummary(chatId: string): ChatSummary | undefined {
  const summaries = [...chatList.useStore.getState().items, ...unreadChatList.useStore.getState().items];
  return summaries.find((summary) => summary.chatId === chatId);
}

/** Returns the id of the open chat with `userId`, if it is among the loaded chats. */
export function findChatId(userId: string, { items } = chatList.useStore.getState()): string | null {
  return items.find(({ otherUserId }) => otherUserId === userId)?.chatId ?? null;
}

/** Passes `onSummary` the open chat of `userId` with `otherUserId`, or undefined when there is none. */
export function subscribeToChatSummary(
  userId: string,
  otherUserId: string,
  onSummary: (summary: ChatSummary | undefined) => void,
): Unsubscribe {
  const summaryQuery = query(getSummaries(userId), where('otherUserId', '==', otherUserId), limit(1));
  return subscribeToQuery(summaryQuery, chatSummarySchema, ([summary]) => onSummary(summary));
}
