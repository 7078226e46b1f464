import type { ChatSummary } from '@nearlight/common';
import { useEffect, useState } from 'react';
import { subscribeToChatSummary } from '../../services/chat/chatListListeners';
import { selectChatId, useChatListStore } from '../../stores/chat/chatListStore';
import { useUser } from '../account/useSession';

/** Returns the id of the open chat with `otherUserId`. It queries the server only for a chat beyond the loaded pages. */
export function useOpenChatId(otherUserId: string): string | null {
  const { id: userId } = useUser();
  const loadedChatId = useChatListStore((state) => selectChatId(state, otherUserId));
  const needsQuery = useChatListStore((state) => state.hasMore) && loadedChatId === null;
  const [summary, setSummary] = useState<ChatSummary>();

  useEffect(() => {
    if (needsQuery) return subscribeToChatSummary(userId, otherUserId, setSummary);
  }, [needsQuery, userId, otherUserId]);

  // A recycled list row keeps the summary of its previous user.
  return needsQuery && summary?.otherUserId === otherUserId ? summary.chatId : loadedChatId;
}
