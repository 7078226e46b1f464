import type { Message } from '@nearlight/common';
import { useEffect, useState } from 'react';
import { findFirstUnreadSequence } from '../../services/chat/findFirstUnreadSequence';
import { getReadSequence, markChatRead } from '../../services/chat/readOutbox';
import { useChatReadStore } from '../../stores/chat/chatReadStore';
import type { ChatAddress } from '../../services/chat/queuedMessage';

/** Outlasts the scroll events of a jump, and sends one request for a scroll across many messages. */
const MIN_VISIBLE_DURATION_MS = 300;

interface MarkReadOptions {
  /** The listed messages, oldest first. */
  messages: Message[];
  /** The newest message on screen. 0 while the user cannot read the list. */
  visibleSequence: number;
  /** The oldest message that the list has scrolled to. */
  oldestShownSequence: number;
}

/**
 * Marks the messages up to `visibleSequence` as read, once it has stayed on screen. The read position covers every
 * earlier message, so it moves only after the first unread one has been on screen.
 */
export function useMarkRead(
  { chatId, recipientId }: ChatAddress,
  { messages, visibleSequence, oldestShownSequence }: MarkReadOptions,
): void {
  const [oldestVisibleSequence, setOldestVisibleSequence] = useState(Infinity);
  if (visibleSequence > 0 && visibleSequence < oldestVisibleSequence) setOldestVisibleSequence(visibleSequence);
  const readSequence = useChatReadStore(() => getReadSequence(chatId) ?? Infinity);
  const firstUnreadSequence = findFirstUnreadSequence(messages, readSequence, recipientId) ?? Infinity;
  const isFirstUnreadListed = firstUnreadSequence >= (messages[0]?.sequence ?? 0);
  const canMark = isFirstUnreadListed && Math.min(oldestShownSequence, oldestVisibleSequence) <= firstUnreadSequence;

  useEffect(() => {
    if (!canMark) return;
    const timer = setTimeout(() => markChatRead(chatId, visibleSequence), MIN_VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [chatId, visibleSequence, canMark]);
}
