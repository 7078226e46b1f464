import { unreadChatList } from '../../services/chat/chatList';
import { selectUnreadCount, useChatReadStore } from '../../stores/chat/chatReadStore';

/** The total for the tab's badge. */
export function useUnreadMessageCount(): number {
  const summaries = unreadChatList.useStore(({ items }) => items);
  return useChatReadStore((state) => summaries.reduce((sum, summary) => sum + selectUnreadCount(state, summary), 0));
}
