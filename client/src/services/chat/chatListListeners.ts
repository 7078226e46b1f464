import { CHAT_PAGE_SIZE, chatSummarySchema, type ChatSummary } from '@nearlight/common';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { useChatListStore } from '../../stores/chatListStore';
import { removeConversation } from '../../stores/conversationStore';
import { requestProfileCards } from '../../stores/profileCardStore';
import { getServices } from '../services';
import { combineSubscriptions, subscribeToQuery, subscribeWithRestart, type Unsubscribe } from '../subscriptions';

/** The badge shows "99+" from here on. */
const MAX_UNREAD_CHAT_COUNT = 100;

function storeSummaries(summaries: ChatSummary[]): void {
  const { summaries: previousSummaries, summaryLimit } = useChatListStore.getState();
  const hasMore = summaries.length === summaryLimit;
  useChatListStore.setState({ summaries, hasMore, syncedAt: Date.now(), error: null });

  // A chat that is missing, and was not pushed off the end of a full page, has closed.
  const chatIds = new Set(summaries.map(({ chatId }) => chatId));
  const oldestUpdatedAt = hasMore ? (summaries.at(-1)?.updatedAt ?? 0) : -1;
  const closedSummaries = previousSummaries.filter(
    ({ chatId, updatedAt }) => !chatIds.has(chatId) && updatedAt > oldestUpdatedAt,
  );
  closedSummaries.forEach(({ chatId }) => removeConversation(chatId));
  // Finding the other user unavailable removes them from every other cache.
  const otherUserIds = closedSummaries.map(({ otherUserId }) => otherUserId);
  requestProfileCards(otherUserIds, 0);
}

function getSummaries(userId: string) {
  return collection(getServices().firestore, 'users', userId, 'chatSummaries');
}

/** Reports the open chat of `userId` with `otherUserId`, or undefined when there is none. */
export function subscribeToChatSummary(
  userId: string,
  otherUserId: string,
  onSummary: (summary: ChatSummary | undefined) => void,
): Unsubscribe {
  const summaryQuery = query(getSummaries(userId), where('otherUserId', '==', otherUserId), limit(1));
  return subscribeToQuery(summaryQuery, chatSummarySchema, ([summary]) => onSummary(summary));
}

export function startChatListListeners(userId: string): Unsubscribe {
  const summaries = getSummaries(userId);

  function subscribeToPages() {
    return subscribeToQuery(
      query(summaries, orderBy('updatedAt', 'desc'), limit(useChatListStore.getState().summaryLimit)),
      chatSummarySchema,
      storeSummaries,
      (error) => useChatListStore.setState({ error }),
    );
  }

  return combineSubscriptions([
    subscribeWithRestart(
      useChatListStore,
      (state, previousState) =>
        state.summaryLimit !== previousState.summaryLimit || (previousState.error !== null && state.error === null),
      subscribeToPages,
    ),
    subscribeToQuery(
      query(summaries, where('unreadCount', '>', 0), limit(MAX_UNREAD_CHAT_COUNT)),
      chatSummarySchema,
      (unreadSummaries) => useChatListStore.setState({ unreadSummaries }),
    ),
  ]);
}

export function loadMoreChats(): void {
  const { hasMore, summaryLimit } = useChatListStore.getState();
  if (hasMore) useChatListStore.setState({ hasMore: false, summaryLimit: summaryLimit + CHAT_PAGE_SIZE });
}

export function retryChatList(): void {
  useChatListStore.setState({ error: null });
}
