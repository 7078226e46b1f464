import { getOtherUserId } from '@nearlight/common';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ZoomableImage } from '../../components/media/ZoomableImage';
import { SafetyButton } from '../../components/moderation/SafetyButton';
import { IconButton, LightStatusBar, Text, useTopInset } from '../../components/shared';
import { useUser } from '../../hooks/account/useSession';
import { useTimeLeftText } from '../../hooks/media/useTimeLeftText';
import { useProfileCard } from '../../hooks/profile/useProfileCards';
import { useNowSelector } from '../../hooks/shared/useNow';
import type { ScreenProps } from '../../navigation/routes';
import { hasMediaExpired } from '../../services/media/messageMedia';
import { useConversationStore } from '../../stores/chat/conversationStore';

export function ImageViewerScreen({ route, navigation }: ScreenProps<'ImageViewer'>) {
  const { t } = useTranslation();
  const { chatId, messageId, uri, aspectRatio } = route.params;
  const topInset = useTopInset();
  const { id: userId } = useUser();
  const conversation = useConversationStore(({ conversations }) => conversations[chatId]);
  const message = conversation?.messages.find(({ id }) => id === messageId);
  const { card } = useProfileCard(conversation && getOtherUserId(conversation.chat, userId));
  const timeLeftText = useTimeLeftText(message?.mediaExpiresAt ?? null);

  // The image can expire, be hidden by a moderator, or be removed with its chat while it is open.
  const isUnavailable = useNowSelector((now) => !message?.mediaKey || hasMediaExpired(message, now));
  useEffect(() => {
    if (isUnavailable && navigation.isFocused()) navigation.goBack();
  }, [isUnavailable, navigation]);

  return (
    <View className="flex-1 bg-scrim">
      <LightStatusBar />
      {!isUnavailable && <ZoomableImage uri={uri} aspectRatio={aspectRatio} onSwipeDown={navigation.goBack} />}
      <View
        className="absolute inset-x-0 top-0 flex-row items-center gap-3 bg-scrim/60 px-4 pb-3"
        style={{ paddingTop: topInset }}
      >
        <IconButton icon="close" label={t('shared.close')} variant="onHero" onPress={navigation.goBack} />
        <View className="flex-1">
          <Text role="heading" variant="strong" color="onHero" numberOfLines={1}>
            {message?.senderId === userId ? t('chat.message.fromYou') : card?.displayName}
          </Text>
          {timeLeftText !== null && (
            <Text variant="caption" color="onHeroMuted">
              {timeLeftText}
            </Text>
          )}
        </View>
        {card && message?.senderId === card.userId && (
          <SafetyButton
            target={{ userId: card.userId, chatId, content: { type: 'message', id: messageId } }}
            name={card.displayName}
            variant="onHero"
          />
        )}
      </View>
    </View>
  );
}
