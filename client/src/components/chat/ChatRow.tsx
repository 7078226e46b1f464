import type { ChatSummary, ProfileCard } from '@nearlight/common';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useChatPreview } from '../../hooks/chat/useChatPreview';
import { useIsOwnProfileHidden } from '../../hooks/chat/useIsOwnProfileHidden';
import { useUnreadCount } from '../../hooks/chat/useUnreadMessageCount';
import { useIsUserOnline } from '../../hooks/profile/useIsUserOnline';
import { useNowSelector } from '../../hooks/shared/useNow';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { formatTimeOrDay } from '../../locales/format';
import { openSafetySheet } from '../../stores/moderation/safetySheetStore';
import { Avatar, Card, CountBadge, Icon, Skeleton, Tag, Text, UserName } from '../shared';
import { PausedAvatar } from './PausedAvatar';

interface ChatRowProps {
  summary: ChatSummary;
  /** Undefined while it loads, and null for an unavailable user. */
  card: ProfileCard | null | undefined;
}

export const ChatRow = memo(function ChatRow({ summary, card: cachedCard }: ChatRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { chatId, otherUserId, updatedAt } = summary;
  const unreadCount = useUnreadCount(summary);
  const isOwnProfileHidden = useIsOwnProfileHidden();
  // The cached card can be older than the pause.
  const card = summary.isPaused && !isOwnProfileHidden ? null : cachedCard;
  const name = card === null ? t('chat.paused.title') : card?.displayName;
  const isOnline = useIsUserOnline(card);
  const hasUnread = unreadCount > 0;
  const time = useNowSelector((now) => formatTimeOrDay(updatedAt, now));
  const { text, icon, color = hasUnread ? 'text' : 'textMuted', awaitsReply } = useChatPreview(summary, hasUnread);
  const isOwnTurn = awaitsReply === true && card !== null && !summary.isPaused;
  const { isNarrow } = useWindowSize();
  const turnTag = <Tag size="tiny" tone="primary" label={t('chat.list.yourTurn')} />;
  const timeText = (
    <Text variant="footnote" weight={hasUnread ? 'bold' : 'medium'} color={hasUnread ? 'primary' : 'textMuted'}>
      {time}
    </Text>
  );
  const labelParts = [
    name,
    isOnline && t('chat.header.online'),
    hasUnread && t('chat.list.unread', { count: unreadCount }),
    text,
    isOwnTurn && t('chat.list.yourTurn'),
    time,
  ];

  return (
    <View className="px-5 pb-3">
      <Card
        accessibilityLabel={labelParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Conversation', { chatId })}
        secondaryAction={{
          label: t('moderation.openMenu', { name: card?.displayName ?? t('moderation.unknownName') }),
          onPress: () => openSafetySheet({ userId: otherUserId, chatId }, card?.displayName),
        }}
        className="flex-row items-center gap-3"
      >
        {card && <Avatar user={card} size={52} isOnline={isOnline} />}
        {card === null && <PausedAvatar size={52} />}
        {card === undefined && <Skeleton className="h-[52px] w-[52px]" />}
        <View className="flex-1 gap-1">
          <View className="flex-row items-center gap-1.5">
            <View className="flex-1">
              {name !== undefined ? (
                <UserName user={{ displayName: name, verified: card?.verified }} />
              ) : (
                <Skeleton className="my-1 h-3.5 w-24" />
              )}
            </View>
            {!isNarrow && timeText}
          </View>
          <View className="flex-row items-center gap-1.5">
            {icon !== undefined && <Icon name={icon} size={15} color={color} />}
            <Text
              variant="label"
              weight={hasUnread ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              className="flex-1"
            >
              {text}
            </Text>
            {isOwnTurn && !isNarrow && turnTag}
            <CountBadge count={unreadCount} />
          </View>
          {/* On their own line, the time and the tag leave the whole width to the name and the preview. */}
          {isNarrow && (
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
              {timeText}
              {isOwnTurn && turnTag}
            </View>
          )}
        </View>
      </Card>
    </View>
  );
});
