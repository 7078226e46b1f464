import type { ChatSummary } from '@nearlight/common';
import { useEffect, useState } from 'react';
import { subscribeToChatSummary, chatList, findChatId } from '../../services/chat/chatList';
import { useUser } from '../account/useSession';

/** Returns the id of the open chat with `otherUserId`. It queries the server only for a chat beyond the loaded pages. */
export function useOpenChatId(otherUserId: string): string | null {
  const { id: userId } = useUser();
  const loadedChatId = chatList.useStore((state) => findChatId(otherUserId, state));
  const needsQuery = chatList.useStore((state) => state.hasMore) && loadedChatId === null;
  const [summary, setSummary] = useState<ChatSummary>();

  useEffect(() => {
    if (needsQuery) return subscribeToChatSummary(userId, otherUserId, setSummary);
  }, [needsQuery, userId, otherUserId]);

  return needsQuery && summary?.otherUserId === otherUserId ? summary.chatId : loadedChatId;
}
