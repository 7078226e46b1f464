import { SHADOWS, type Chat, type Message, type ProfileCard } from '@nearlight/common';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, Platform, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import type { List } from '../../core/listStore';
import { useHasFeature, useUser } from '../../hooks/account/useSession';
import { useConversationScope } from '../../hooks/chat/useConversationScope';
import { useFirstUnreadSequence } from '../../hooks/chat/useFirstUnreadSequence';
import { useMarkRead } from '../../hooks/chat/useMarkRead';
import { useScrollToMessage } from '../../hooks/chat/useScrollToMessage';
import { FOLLOW_DISTANCE, useVisibleSequence } from '../../hooks/chat/useVisibleSequence';
import { useColors } from '../../hooks/shared/useColors';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { buildRows, isEntry, type Row } from '../../services/chat/buildRows';
import { messageOutbox } from '../../services/chat/messageOutbox';
import { getReadSequence } from '../../services/chat/readOutbox';
import { useChatReadStore } from '../../stores/chat/chatReadStore';
import { IconButton, ListNotice, Text } from '../shared';
import { ConversationOpening } from './ConversationOpening';
import { MessageRow } from './MessageRow';
import { QueuedMessageRow } from './QueuedMessageRow';

const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };
// In the inverted list, flex-end puts a short conversation at the top.
const CONTENT_STYLE = { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: 4 } as const;

interface MessageListProps {
  chat: Chat | undefined;
  card: ProfileCard | null;
  messages: Message[];
  list: List;
  /** False offline, for a conversation that this device has not opened before. */
  isLoaded: boolean;
}

/** What is drawn above the oldest loaded message. */
function ListStart({ chat, card, messages, isLoaded }: MessageListProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOffline = useIsOffline();
  const hasOlderMessages = !isLoaded || (messages[0]?.sequence ?? 1) > 1;

  if (!hasOlderMessages) return chat && card && <ConversationOpening chat={chat} card={card} />;
  if (!isOffline) return <ActivityIndicator aria-label={t('shared.loading')} color={colors.primary} className="py-5" />;
  return (
    <Text variant="caption" color="textMuted" className="px-8 py-5 text-center">
      {t('chat.historyOffline')}
    </Text>
  );
}

export function MessageList(props: MessageListProps) {
  const { messages, list } = props;
  const { t } = useTranslation();
  const { id: userId } = useUser();
  const { chatId } = useConversationScope().address;
  const showsReceipts = useHasFeature('readReceipts');
  const isOffline = useIsOffline();
  const listRef = useRef<FlatList<Row>>(null);
  const entries = messageOutbox.useStore(
    useShallow((state) => state.entries.filter(({ payload }) => payload.chatId === chatId)),
  );
  const firstUnreadSequence = useFirstUnreadSequence(messages, list);
  const rows = useMemo(
    () => buildRows(messages, entries, userId, firstUnreadSequence),
    [messages, entries, userId, firstUnreadSequence],
  );
  const hasFailed = list.useStore(({ error }) => error !== null);
  const canLoadMore = list.useStore(({ hasMore }) => hasMore) && !hasFailed && !isOffline;
  const { isScrolling, scrollToMessage, handleScrollToIndexFailed } = useScrollToMessage({
    listRef,
    rows,
    loadMore: canLoadMore ? list.loadMore : null,
  });
  const { visibleSequence, isAtEnd, isScrolledUp, listProps } = useVisibleSequence(messages.at(-1)?.sequence ?? 0);

  const [hasOpened, setHasOpened] = useState(false);
  if (!hasOpened && firstUnreadSequence !== undefined) {
    setHasOpened(true);
    scrollToMessage(firstUnreadSequence);
  }
  useMarkRead(chatId, hasOpened && !isScrolling ? visibleSequence : 0);
  const readSequence = useChatReadStore(() => getReadSequence(chatId) ?? Infinity);
  const unreadCount = messages.filter(
    ({ senderId, sequence }) => senderId !== userId && sequence > readSequence,
  ).length;

  const scrollToEnd = () => listRef.current?.scrollToOffset({ offset: 0 });
  const newestEntryId = entries.findLast(({ rejection }) => rejection === null)?.id;
  useEffect(() => {
    if (newestEntryId !== undefined) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestEntryId]);

  function renderRow({ key: _key, item, ...row }: Row) {
    if (isEntry(item)) {
      return (
        <QueuedMessageRow
          entry={item}
          startsDay={row.startsDay}
          endsGroup={row.endsGroup}
          onQuotePress={scrollToMessage}
        />
      );
    }
    return <MessageRow {...row} message={item} isRead={row.isRead && showsReceipts} onQuotePress={scrollToMessage} />;
  }

  // Inverted, the list starts at the newest message and keeps it above the keyboard without measuring any row.
  return (
    <View className="flex-1">
      {hasFailed && <ListNotice list={list} className="m-3" />}
      <FlatList
        {...listProps}
        ref={listRef}
        inverted
        testID="message-list"
        data={rows}
        renderItem={({ item }) => renderRow(item)}
        ListFooterComponent={<ListStart {...props} />}
        contentContainerStyle={CONTENT_STYLE}
        initialNumToRender={16}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
        keyboardShouldPersistTaps="handled"
        onEndReached={list.loadMore}
        onScrollToIndexFailed={handleScrollToIndexFailed}
      />
      {(isScrolledUp || (!isAtEnd && unreadCount > 0)) && (
        <View className="absolute bottom-3 right-4 rounded-full" style={{ boxShadow: SHADOWS.floating }}>
          <IconButton
            icon="chevron-down"
            label={t('chat.scrollToNewest')}
            badgeCount={unreadCount}
            onPress={scrollToEnd}
          />
        </View>
      )}
    </View>
  );
}
