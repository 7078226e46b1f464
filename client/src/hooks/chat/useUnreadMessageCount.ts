import { useShallow } from 'zustand/shallow';
import { selectUnreadCount, useChatListStore } from '../../stores/chat/chatListStore';
import { useProfileCardStore } from '../../stores/profile/profileCardStore';

/** The total for the tab's badge. The chat of a suspended user stays open, but is not shown and does not count. */
export function useUnreadMessageCount(): number {
  const countsByUserId = useChatListStore(
    useShallow((state) =>
      Object.fromEntries(
        state.unreadSummaries.map((summary) => [summary.otherUserId, selectUnreadCount(state, summary)]),
      ),
    ),
  );
  return useProfileCardStore(({ entries }) =>
    Object.entries(countsByUserId).reduce(
      (sum, [userId, count]) => sum + (entries[userId]?.card === null ? 0 : count),
      0,
    ),
  );
}
