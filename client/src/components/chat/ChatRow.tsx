import type { ChatSummary, ProfileCard } from '@nearlight/common';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useChatPreview } from '../../hooks/chat/useChatPreview';
import { useNowSelector } from '../../hooks/shared/useNow';
import { formatTimeOrDay } from '../../locales/format';
import { selectUnreadCount, useChatReadStore } from '../../stores/chat/chatReadStore';
import { openSafetySheet } from '../../stores/moderation/safetySheetStore';
import { Avatar, Card, CountBadge, Icon, Skeleton, Text, VerifiedBadge } from '../shared';

interface ChatRowProps {
  summary: ChatSummary;
  /** Undefined while it loads. */
  card: ProfileCard | undefined;
}

export const ChatRow = memo(function ChatRow({ summary, card }: ChatRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { chatId, otherUserId, updatedAt } = summary;
  const unreadCount = useChatReadStore((state) => selectUnreadCount(state, summary));
  const hasUnread = unreadCount > 0;
  const time = useNowSelector((now) => formatTimeOrDay(updatedAt, now));
  const { text, icon, color = hasUnread ? 'text' : 'textMuted' } = useChatPreview(summary, hasUnread);
  const labelParts = [
    card?.displayName,
    card?.online && t('chat.header.online'),
    hasUnread && t('chat.list.unread', { count: unreadCount }),
    text,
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
        {card ? <Avatar user={card} size={52} isOnline={card.online} /> : <Skeleton className="h-[52px] w-[52px]" />}
        <View className="flex-1 gap-1">
          <View className="flex-row items-center gap-1.5">
            <View className="flex-1 flex-row items-center gap-1.5">
              {card ? (
                <Text variant="strong" numberOfLines={1} className="shrink">
                  {card.displayName}
                </Text>
              ) : (
                <Skeleton className="my-1 h-3.5 w-24" />
              )}
              {card?.verified && <VerifiedBadge />}
            </View>
            <Text variant="footnote" weight={hasUnread ? 'bold' : 'medium'} color={hasUnread ? 'primary' : 'textMuted'}>
              {time}
            </Text>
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
            <CountBadge count={unreadCount} />
          </View>
        </View>
      </Card>
    </View>
  );
});
