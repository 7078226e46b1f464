import { CHAT_PAGE_SIZE, chatSummarySchema, countSchema, timestampSchema, type ChatSummary } from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';

interface ChatListState {
  /** The most recently updated chats, newest first. */
  summaries: ChatSummary[];
  /** The chats with unread messages, also beyond the loaded pages. */
  unreadSummaries: ChatSummary[];
  /** What this device has shown, by chat id. It can be ahead of a summary's readSequence, as while offline. */
  readSequences: Record<string, number>;
  /** When the server last confirmed `summaries`. Null until it has. */
  syncedAt: number | null;
  summaryLimit: number;
  hasMore: boolean;
  error: unknown;
}

export const useChatListStore = createAccountStore<ChatListState>({
  name: 'chatList',
  initialState: {
    summaries: [],
    unreadSummaries: [],
    readSequences: {},
    syncedAt: null,
    summaryLimit: CHAT_PAGE_SIZE,
    hasMore: false,
    error: null,
  },
  schema: z.object({
    summaries: z.array(chatSummarySchema),
    unreadSummaries: z.array(chatSummarySchema),
    readSequences: z.record(z.string(), countSchema),
    syncedAt: timestampSchema.nullable(),
  }),
  selectSavedState: (state) => ({ ...state, summaries: state.summaries.slice(0, CHAT_PAGE_SIZE) }),
  removeUser: ({ summaries, unreadSummaries }, userId) => ({
    summaries: summaries.filter(({ otherUserId }) => otherUserId !== userId),
    unreadSummaries: unreadSummaries.filter(({ otherUserId }) => otherUserId !== userId),
  }),
});

export function selectUnreadCount({ readSequences }: ChatListState, summary: ChatSummary): number {
  const unseenCount = (summary.lastMessage?.sequence ?? 0) - (readSequences[summary.chatId] ?? 0);
  return Math.max(0, Math.min(summary.unreadCount, unseenCount));
}

/** Returns the id of the open chat with `userId`, if it is among the loaded chats. */
export function selectChatId({ summaries }: ChatListState, userId: string): string | null {
  return summaries.find(({ otherUserId }) => otherUserId === userId)?.chatId ?? null;
}
