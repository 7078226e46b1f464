import { CHAT_PAGE_SIZE, chatSummarySchema, type ChatSummary } from '@nearlight/common';
import { collection, limit, orderBy, query, where, type FirestoreError } from 'firebase/firestore';
import { subscribeToResume } from '../../core/deviceStore';
import {
  combineSubscriptions,
  isErrorCleared,
  logListenerError,
  subscribeToQuery,
  subscribeWithRestart,
  type Unsubscribe,
} from '../../core/subscriptions';
import { useChatListStore } from '../../stores/chat/chatListStore';
import { removeConversation } from '../../stores/chat/conversationStore';
import { markDraftUndeliverable } from '../../stores/chat/draftStore';
import { isAnyUserAvailableAgain, useProfileCardStore } from '../../stores/profile/profileCardStore';
import { getServices } from '../services';

/** The badge shows "99+" from here on. */
const MAX_UNREAD_CHAT_COUNT = 100;

function storeSummaries(summaries: ChatSummary[]): void {
  const { summaries: previousSummaries, summaryLimit } = useChatListStore.getState();
  const hasMore = summaries.length === summaryLimit;
  useChatListStore.setState({ summaries, hasMore, syncedAt: Date.now() });

  // A chat that is missing, and was not pushed off the end of a full page, has closed.
  const chatIds = new Set(summaries.map(({ chatId }) => chatId));
  const oldestUpdatedAt = hasMore ? (summaries.at(-1)?.updatedAt ?? 0) : -1;
  const closedSummaries = previousSummaries.filter(
    ({ chatId, updatedAt }) => !chatIds.has(chatId) && updatedAt > oldestUpdatedAt,
  );
  for (const { chatId, otherUserId } of closedSummaries) {
    removeConversation(chatId);
    markDraftUndeliverable(otherUserId);
  }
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

function storeListenerError(error: FirestoreError): void {
  logListenerError(error);
  useChatListStore.setState({ error });
}

function subscribeToPages(userId: string): Unsubscribe {
  const { summaryLimit } = useChatListStore.getState();
  const pagesQuery = query(getSummaries(userId), orderBy('updatedAt', 'desc'), limit(summaryLimit));
  return subscribeToQuery(pagesQuery, chatSummarySchema, storeSummaries, storeListenerError);
}

function subscribeToUnreadChats(userId: string): Unsubscribe {
  return subscribeToQuery(
    query(getSummaries(userId), where('unreadCount', '>', 0), limit(MAX_UNREAD_CHAT_COUNT)),
    chatSummarySchema,
    (unreadSummaries) => useChatListStore.setState({ unreadSummaries }),
    storeListenerError,
  );
}

function subscribeToChatList(userId: string): Unsubscribe {
  retryChatList();
  return combineSubscriptions([
    subscribeWithRestart(
      useChatListStore,
      (state, previousState) =>
        state.summaryLimit !== previousState.summaryLimit || isErrorCleared(state, previousState),
      () => subscribeToPages(userId),
    ),
    subscribeWithRestart(useChatListStore, isErrorCleared, () => subscribeToUnreadChats(userId)),
    subscribeToResume(retryChatList),
  ]);
}

/** The chat of a hidden profile leaves the store but not the query, so only a new listener brings it back. */
export function startChatListListeners(userId: string): Unsubscribe {
  return subscribeWithRestart(useProfileCardStore, isAnyUserAvailableAgain, () => subscribeToChatList(userId));
}

export function loadMoreChats(): void {
  const { hasMore, summaryLimit } = useChatListStore.getState();
  if (hasMore) useChatListStore.setState({ hasMore: false, summaryLimit: summaryLimit + CHAT_PAGE_SIZE });
}

export function retryChatList(): void {
  useChatListStore.setState({ error: null });
}
