import type { Message } from '@nearlight/common';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { FlatList } from 'react-native';
import type { Row } from '../../services/chat/buildRows';
import { findFirstUnreadSequence } from '../../services/chat/findFirstUnreadSequence';
import type { ChatMessageList } from '../../services/chat/messageList';
import { markChatRead } from '../../services/chat/readOutbox';
import { useIsForeground } from '../shared/useDevice';
import { useConversationScope } from './useConversationScope';
import { useMarkRead } from './useMarkRead';
import { useScrollToMessage } from './useScrollToMessage';
import { useVisibleSequence } from './useVisibleSequence';

/** An excerpt's next page loads when a message this close to its end is on screen. */
const PREFETCH_MESSAGE_COUNT = 10;

interface MessageScrollOptions {
  list: ChatMessageList;
  /** The listed messages, oldest first. */
  messages: Message[];
  rows: Row[];
  /** The chat's newest message, listed or not. */
  newestSequence: number;
  firstUnreadSequence: number | null | undefined;
}

/** Positions the FlatList that receives `listProps`, and marks what it shows as read. Remount it for another anchor. */
export function useMessageScroll({ list, messages, rows, newestSequence, firstUnreadSequence }: MessageScrollOptions) {
  const { address } = useConversationScope();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const listRef = useRef<FlatList<Row>>(null);
  const anchor = list.useStore((state) => state.anchor);
  const lastSequence = list.useStore((state) => state.lastSequence);
  const scroll = useScrollToMessage({ listRef, rows, list });
  const { isScrolling, scrollToMessage } = scroll;
  const viewport = useVisibleSequence(newestSequence, typeof anchor === 'number');
  const { visibleSequence, isAtNewest, isFollowing } = viewport;

  // The newestSequence that the scroll position accounts for. Null until the list has opened.
  const [handledSequence, setHandledSequence] = useState<number | null>(null);
  const isActive = isFocused && isForeground;
  if (handledSequence === null && firstUnreadSequence !== undefined) {
    setHandledSequence(newestSequence);
    if (anchor !== 'newest') scrollToMessage(anchor ?? firstUnreadSequence);
  } else if (handledSequence !== null && handledSequence !== newestSequence && isActive) {
    setHandledSequence(newestSequence);
    // Messages that arrive together, or in the background, can be higher than the screen.
    if (newestSequence > handledSequence + 1 && isAtNewest && !isScrolling) {
      scrollToMessage(findFirstUnreadSequence(messages, handledSequence, address.recipientId));
    }
  }

  const isReadable = isActive && handledSequence === newestSequence && !isScrolling;
  useMarkRead(address, {
    messages,
    visibleSequence: isReadable ? visibleSequence : 0,
    oldestShownSequence: Math.min(viewport.oldestShownSequence, scroll.reachedSequence ?? Infinity),
  });

  const needsNewerPage = isFollowing || (isReadable && visibleSequence >= lastSequence - PREFETCH_MESSAGE_COUNT);
  useEffect(() => {
    if (needsNewerPage) list.loadNewer();
  }, [needsNewerPage, lastSequence, list]);

  function scrollToNewest(): void {
    scrollToMessage(null);
    if (newestSequence <= lastSequence) return listRef.current?.scrollToOffset({ offset: 0 });
    // The jump counts as a scroll across the messages in between, which would otherwise keep the badge up.
    markChatRead(address.chatId, newestSequence);
    list.closeExcerpt();
  }

  return {
    listProps: { ...viewport.listProps, ref: listRef, onScrollToIndexFailed: scroll.handleScrollToIndexFailed },
    isAtNewest,
    isScrolledUp: viewport.isScrolledUp,
    scrollToMessage,
    scrollToNewest,
  };
}
