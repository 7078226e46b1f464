import { getSharedIds, SHADOWS, sparkSchema, type Chat, type ProfileCard, type Spark } from '@nearlight/common';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MOMENT_ICON } from '../../constants/icons';
import { subscribeToDocument } from '../../core/subscriptions';
import { useProfile } from '../../hooks/account/useSession';
import { useMomentPreview } from '../../hooks/moments/useMomentPreview';
import { formatInterests } from '../../locales/formatInterests';
import { Avatar, ExpandableText, ProfileCover, QuoteLabel, Skeleton, SkeletonGroup, Text } from '../shared';
import { UltraMessageCard } from '../sparks/UltraMessage';
import { getBubbleClassName } from './Bubble';

const MAX_INTEREST_COUNT = 3;
const COVER_HEIGHT = 86;
const AVATAR_SIZE = 58;

function OpeningCard({ card }: { card: ProfileCard }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const interests = getSharedIds(profile.interests, card.interests).slice(0, MAX_INTEREST_COUNT);

  return (
    <View className="rounded-card bg-surface" style={{ boxShadow: SHADOWS.card }}>
      <View className="flex-row overflow-hidden rounded-t-card">
        <ProfileCover user={profile} height={COVER_HEIGHT} widthRatio={0.5} className="flex-1" />
        <ProfileCover user={card} height={COVER_HEIGHT} widthRatio={0.5} className="flex-1" />
      </View>
      <View className="-mt-9 items-center gap-1 px-4 pb-5">
        <View className="flex-row">
          <Avatar user={profile} size={AVATAR_SIZE} ring="surface" />
          <View className="-ml-4">
            <Avatar user={card} size={AVATAR_SIZE} ring="surface" />
          </View>
        </View>
        <Text role="heading" variant="heading" className="text-center">
          {t('chat.opening.title', { name: card.displayName })}
        </Text>
        <Text variant="caption" color="textMuted" className="text-center">
          {interests.length > 0
            ? t('chat.opening.sharedInterests', { interests: formatInterests(interests) })
            : t('chat.opening.noSharedInterests')}
        </Text>
        {card.bio !== '' && (
          <Text variant="excerpt" numberOfLines={5} className="mt-1.5 text-center">
            {t('shared.quote', { text: card.bio })}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Drawn like a message from the Moment's author, since the first message can be the reply to it. */
function MomentBubble({ momentId, card }: { momentId: string; card: ProfileCard }) {
  const { t } = useTranslation();
  const { status, moment } = useMomentPreview(momentId);

  if (status === 'loading') {
    return (
      <SkeletonGroup>
        <Skeleton className="h-20 w-4/5" />
      </SkeletonGroup>
    );
  }
  if (moment === null) {
    return (
      <Text variant="footnote" color="textMuted" className="px-4 text-center">
        {t(status === 'error' ? 'moments.quote.error' : 'chat.opening.momentUnavailable')}
      </Text>
    );
  }
  const isOwn = moment.authorId !== card.userId;
  return (
    <View className={`max-w-[84%] ${isOwn ? 'self-end' : 'self-start'}`}>
      <View className={`gap-1 bg-surface px-4 py-3 ${getBubbleClassName(isOwn)}`} style={{ boxShadow: SHADOWS.card }}>
        <QuoteLabel
          icon={MOMENT_ICON}
          label={isOwn ? t('chat.opening.ownMoment') : t('chat.opening.moment', { name: card.displayName })}
          color="onSecondaryContainer"
        />
        <ExpandableText text={moment.text} variant="excerpt" />
      </View>
    </View>
  );
}

function UltraSparkQuote({ sparkId, card }: { sparkId: string; card: ProfileCard }) {
  const { t } = useTranslation();
  const [spark, setSpark] = useState<Spark | null>(null);
  useEffect(() => subscribeToDocument(`sparks/${sparkId}`, sparkSchema, setSpark), [sparkId]);
  if (!spark?.message) return null;

  const isOwn = spark.toId === card.userId;
  const label = isOwn ? t('chat.opening.ownUltraSpark') : t('chat.opening.ultraSpark', { name: card.displayName });
  return <UltraMessageCard label={label} message={spark.message} />;
}

/** Rendered above the first message of a conversation. */
export function ConversationOpening({ chat, card }: { chat: Chat; card: ProfileCard }) {
  return (
    <View className="gap-3.5 px-4 pb-2.5 pt-3">
      <OpeningCard card={card} />
      <UltraSparkQuote sparkId={chat.sparkId} card={card} />
      {chat.momentId !== null && <MomentBubble momentId={chat.momentId} card={card} />}
    </View>
  );
}
