import { getSharedIds, sparkSchema, type Chat, type ProfileCard, type Spark } from '@nearlight/common';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { subscribeToDocument } from '../../core/subscriptions';
import { useProfile } from '../../hooks/account/useSession';
import { formatInterests } from '../../locales/formatInterests';
import { MomentQuote } from '../moments/MomentQuote';
import { Avatar, Text } from '../shared';
import { UltraMessageCard } from '../sparks/UltraMessage';

const MAX_INTEREST_COUNT = 3;

function UltraSparkQuote({ sparkId, card }: { sparkId: string; card: ProfileCard }) {
  const { t } = useTranslation();
  const [spark, setSpark] = useState<Spark | null>(null);
  useEffect(() => subscribeToDocument(`sparks/${sparkId}`, sparkSchema, setSpark), [sparkId]);
  if (!spark?.message) return null;

  const isOwn = spark.toId === card.userId;
  return (
    <UltraMessageCard
      label={isOwn ? t('chat.opening.ownUltraSpark') : t('chat.opening.ultraSpark', { name: card.displayName })}
      message={spark.message}
      className="mt-2 self-stretch"
    />
  );
}

/** Rendered above the first message of a conversation. */
export function ConversationOpening({ chat, card }: { chat: Chat; card: ProfileCard }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const interests = getSharedIds(profile.interests, card.interests).slice(0, MAX_INTEREST_COUNT);

  return (
    <View className="items-center gap-1.5 px-4 pb-2 pt-4">
      <View className="flex-row">
        <Avatar user={profile} size={54} ring="background" />
        <View className="-ml-5">
          <Avatar user={card} size={54} ring="background" />
        </View>
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {t('chat.opening.title')}
      </Text>
      <Text variant="caption" color="textMuted" className="text-center">
        {interests.length > 0
          ? t('chat.opening.sharedInterests', { interests: formatInterests(interests) })
          : t('chat.opening.noSharedInterests')}
      </Text>
      {chat.momentId !== null && (
        <MomentQuote momentId={chat.momentId} label={t('chat.opening.moment')} className="mt-2 self-stretch" />
      )}
      <UltraSparkQuote sparkId={chat.sparkId} card={card} />
    </View>
  );
}
