import type { Message } from '@nearlight/common';
import { useState } from 'react';
import type { List } from '../../core/listStore';
import { unreadChatList } from '../../services/chat/chatList';
import { findFirstUnreadSequence } from '../../services/chat/findFirstUnreadSequence';
import { getReadSequence } from '../../services/chat/readOutbox';
import { useIsOffline } from '../shared/useDevice';
import { useConversationScope } from './useConversationScope';

/**
 * Returns the sequence of the first message that was unread when the conversation opened, or null without one. It is
 * undefined while the saved copy may still be out of date.
 */
export function useFirstUnreadSequence(messages: Message[], list: List): number | null | undefined {
  const { chatId, recipientId } = useConversationScope().address;
  const isOffline = useIsOffline();
  const areMessagesCurrent = list.useStore(({ syncedAt, error }) => syncedAt !== null || error !== null);
  const isSummaryCurrent = unreadChatList.useStore(({ isRefreshing }) => !isRefreshing);
  const [sequence, setSequence] = useState<number | null>();

  if (sequence === undefined && (isOffline || (areMessagesCurrent && isSummaryCurrent))) {
    setSequence(findFirstUnreadSequence(messages, getReadSequence(chatId) ?? Infinity, recipientId));
  }
  return sequence;
}
