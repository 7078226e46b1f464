import { SHADOWS, type Chat, type Message, type ProfileCard } from '@nearlight/common';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, Platform, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import type { List } from '../../core/listStore';
import { useHasFeature, useUser } from '../../hooks/account/useSession';
import { useColors } from '../../hooks/shared/useColors';
import { buildRows, isEntry, type Row } from '../../services/chat/buildRows';
import { messageOutbox } from '../../services/chat/messageOutbox';
import { IconButton, ListNotice } from '../shared';
import { ConversationOpening } from './ConversationOpening';
import { MessageRow } from './MessageRow';
import { QueuedMessageRow } from './QueuedMessageRow';

/** Within this distance of the newest message, the list follows new ones. */
const FOLLOW_DISTANCE = 160;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };

interface MessageListProps {
  chat: Chat;
  card: ProfileCard;
  messages: Message[];
  list: List;
}

export function MessageList({ chat, card, messages, list }: MessageListProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { id: userId } = useUser();
  const showsReceipts = useHasFeature('readReceipts');
  const listRef = useRef<FlatList<Row>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const entries = messageOutbox.useStore(
    useShallow((state) => state.entries.filter(({ payload }) => payload.chatId === chat.id)),
  );
  const rows = useMemo(() => buildRows(messages, entries, userId), [messages, entries, userId]);
  const hasOlderMessages = (messages[0]?.sequence ?? 1) > 1;
  const hasFailed = list.useStore(({ error }) => error !== null);

  const newestEntryId = entries.at(-1)?.id;
  useEffect(() => {
    if (newestEntryId !== undefined) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestEntryId]);

  function renderRow({ item, isOwn, startsDay, endsGroup, isRead }: Row) {
    if (isEntry(item)) return <QueuedMessageRow entry={item} startsDay={startsDay} endsGroup={endsGroup} />;
    return (
      <MessageRow
        message={item}
        isOwn={isOwn}
        startsDay={startsDay}
        endsGroup={endsGroup}
        isRead={isRead && showsReceipts}
        otherUserId={card.userId}
        otherUserName={card.displayName}
      />
    );
  }

  function renderListStart() {
    if (!hasOlderMessages) return <ConversationOpening chat={chat} card={card} />;
    return <ActivityIndicator aria-label={t('shared.loading')} color={colors.primary} className="py-5" />;
  }

  // Inverted, the list starts at the newest message and keeps it above the keyboard without measuring any row.
  return (
    <View className="flex-1">
      {hasFailed && <ListNotice list={list} className="m-3" />}
      <FlatList
        ref={listRef}
        inverted
        testID="message-list"
        data={rows}
        renderItem={({ item }) => renderRow(item)}
        ListFooterComponent={renderListStart()}
        ListFooterComponentStyle={rows.length === 0 ? { flexGrow: 1, justifyContent: 'center' } : undefined}
        contentContainerStyle={{ flexGrow: 1, paddingTop: 4, paddingBottom: 4 }}
        initialNumToRender={16}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
        keyboardShouldPersistTaps="handled"
        onEndReached={list.loadMore}
        onScroll={({ nativeEvent }) => setIsScrolledUp(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)}
        scrollEventThrottle={100}
      />
      {isScrolledUp && (
        <View className="absolute bottom-3 right-4 rounded-full" style={{ boxShadow: SHADOWS.floating }}>
          <IconButton
            icon="chevron-down"
            label={t('chat.scrollToNewest')}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </View>
  );
}
