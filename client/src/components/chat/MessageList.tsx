import { SHADOWS, type Chat, type Message, type ProfileCard } from '@nearlight/common';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, Platform, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { useHasFeature, useUser } from '../../hooks/account/useSession';
import { useConversationScope } from '../../hooks/chat/useConversationScope';
import { useFirstUnreadSequence } from '../../hooks/chat/useFirstUnreadSequence';
import { useMessageScroll } from '../../hooks/chat/useMessageScroll';
import { useUnreadMessageCount } from '../../hooks/chat/useUnreadMessageCount';
import { useColors } from '../../hooks/shared/useColors';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { buildRows, isEntry, type Row } from '../../services/chat/buildRows';
import type { ChatMessageList } from '../../services/chat/messageList';
import { messageOutbox } from '../../services/chat/messageOutbox';
import { IconButton, ListNotice, Text } from '../shared';
import { ConversationOpening } from './ConversationOpening';
import { MessageRow } from './MessageRow';
import { QueuedMessageRow } from './QueuedMessageRow';

// In the inverted list, flex-end puts a short conversation at the top.
const CONTENT_STYLE = { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: 4 } as const;

interface MessageListProps {
  chat: Chat | undefined;
  card: ProfileCard | null;
  messages: Message[];
  list: ChatMessageList;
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

/** `firstUnreadSequence` is undefined until it is known. */
function MessageRange({
  firstUnreadSequence,
  ...props
}: MessageListProps & { firstUnreadSequence: number | null | undefined }) {
  const { messages: storedMessages, list } = props;
  const { t } = useTranslation();
  const { id: userId } = useUser();
  const { chatId } = useConversationScope().address;
  const showsReceipts = useHasFeature('readReceipts');
  const unreadCount = useUnreadMessageCount(chatId);
  const hasFailed = list.useStore(({ error }) => error !== null);
  const [firstSequence, lastSequence] = list.useStore(useShallow((state) => [state.firstSequence, state.lastSequence]));
  const entries = messageOutbox.useStore(
    useShallow((state) => state.entries.filter(({ payload }) => payload.chatId === chatId)),
  );
  const messages = useMemo(
    () => storedMessages.filter(({ sequence }) => sequence >= firstSequence && sequence <= lastSequence),
    [storedMessages, firstSequence, lastSequence],
  );
  const newestSequence = storedMessages.at(-1)?.sequence ?? 0;
  const hasNewer = newestSequence > lastSequence;
  const rows = useMemo(
    () => buildRows(messages, hasNewer ? [] : entries, userId, firstUnreadSequence),
    [messages, hasNewer, entries, userId, firstUnreadSequence],
  );
  const { listProps, isAtNewest, isScrolledUp, scrollToMessage, scrollToNewest } = useMessageScroll({
    list,
    messages,
    rows,
    newestSequence,
    firstUnreadSequence,
  });

  const newestEntryId = entries.findLast(({ rejection }) => rejection === null)?.id;
  const shownEntryIdRef = useRef(newestEntryId);
  useEffect(() => {
    if (newestEntryId !== undefined && newestEntryId !== shownEntryIdRef.current) scrollToNewest();
    shownEntryIdRef.current = newestEntryId;
  });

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
        inverted
        testID="message-list"
        data={rows}
        renderItem={({ item }) => renderRow(item)}
        ListFooterComponent={<ListStart {...props} messages={messages} />}
        contentContainerStyle={CONTENT_STYLE}
        initialNumToRender={16}
        windowSize={7}
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
        keyboardShouldPersistTaps="handled"
        onEndReached={list.loadMore}
      />
      {(isScrolledUp || (!isAtNewest && unreadCount > 0)) && (
        <View className="absolute bottom-3 right-4 rounded-full" style={{ boxShadow: SHADOWS.floating }}>
          <IconButton
            icon="chevron-down"
            label={t('chat.scrollToNewest')}
            badgeCount={unreadCount}
            onPress={scrollToNewest}
          />
        </View>
      )}
    </View>
  );
}

export function MessageList(props: MessageListProps) {
  const firstUnreadSequence = useFirstUnreadSequence(props.messages, props.list);
  const anchor = props.list.useStore((state) => state.anchor);
  // Another anchor replaces all rows, so the scroll position and the measurements start anew.
  return <MessageRange key={anchor} {...props} firstUnreadSequence={firstUnreadSequence} />;
}
