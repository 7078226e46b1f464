import type { ProfileCard } from '@nearlight/common';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useIsUserOnline } from '../../hooks/profile/useIsUserOnline';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { SafetyButton } from '../moderation/SafetyButton';
import { Avatar, BackButton, isLongName, Text, UserName, useTopInset } from '../shared';
import { PausedAvatar } from './PausedAvatar';

function ProfileLink({ card }: { card: ProfileCard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, verified } = card;
  const isOnline = useIsUserOnline(card);
  // A long name wraps into the room of the status line. The avatar's dot still shows the status.
  const isCompact = useWindowSize().isNarrow && isLongName(displayName);

  return (
    <Pressable
      role="button"
      aria-label={t('chat.header.openProfile', { name: displayName })}
      onPress={() => navigation.navigate('ProfileDetail', { userId: card.userId, source: 'pulse', band: null })}
      className="mr-1 flex-1 flex-row items-center gap-2.5 active:opacity-60"
    >
      <Avatar user={card} size={isCompact ? 36 : 44} isOnline={isOnline} />
      <View className="flex-1">
        <UserName user={{ displayName, verified }} variant={isCompact ? 'label' : 'strong'} />
        {!isCompact && (
          <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {t(isOnline ? 'chat.header.online' : 'chat.header.viewProfile')}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

interface ConversationHeaderProps {
  chatId: string;
  /** Undefined for an ended chat, and until the other user is known. */
  otherUserId: string | undefined;
  card: ProfileCard | null;
  isPaused: boolean;
}

export function ConversationHeader({ chatId, otherUserId, card, isPaused }: ConversationHeaderProps) {
  const { t } = useTranslation();
  const topInset = useTopInset();

  return (
    <View
      className="flex-row items-center gap-1 border-b border-border bg-surface pb-3 pl-1.5 pr-4"
      style={{ paddingTop: topInset }}
    >
      <BackButton variant="plainStrong" />
      {card === null ? (
        <View className="flex-1 flex-row items-center gap-2.5">
          {isPaused && <PausedAvatar size={44} />}
          <Text role="heading" variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.2} className="shrink">
            {t(isPaused ? 'chat.paused.title' : 'chat.header.title')}
          </Text>
        </View>
      ) : (
        <ProfileLink card={card} />
      )}
      {otherUserId !== undefined && (
        <SafetyButton target={{ userId: otherUserId, chatId }} name={card?.displayName} variant="muted" />
      )}
    </View>
  );
}
