import type { ChatSummary } from '@nearlight/common';
import { unreadChatList } from '../../services/chat/chatList';
import { countUnreadMessages } from '../../services/chat/countUnreadMessages';
import { useChatReadStore } from '../../stores/chat/chatReadStore';
import { useConversationStore } from '../../stores/chat/conversationStore';

export function useUnreadCount(summary: ChatSummary): number {
  const { chatId } = summary;
  const readSequence = useChatReadStore(({ readSequences }) => readSequences[chatId]);
  return useConversationStore(({ conversations }) =>
    countUnreadMessages(summary, readSequence, conversations[chatId]?.messages),
  );
}

/** Counts the unread messages of the chat `chatId`, or by default of all chats. */
export function useUnreadMessageCount(chatId?: string): number {
  const summaries = unreadChatList.useStore(({ items }) => items);
  const readSequences = useChatReadStore((state) => state.readSequences);
  return useConversationStore(({ conversations }) =>
    summaries
      .filter((summary) => chatId === undefined || summary.chatId === chatId)
      .map((summary) =>
        countUnreadMessages(summary, readSequences[summary.chatId], conversations[summary.chatId]?.messages),
      )
      .reduce((sum, count) => sum + count, 0),
  );
}
