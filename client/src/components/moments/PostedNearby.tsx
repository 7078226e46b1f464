import type { FeedMoment } from '@nearlight/common';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMatchScore } from '../../hooks/pulse/useMatchScore';
import { useNowSelector } from '../../hooks/shared/useNow';
import { usePagedList } from '../../hooks/shared/usePagedList';
import { formatRelativeTime } from '../../locales/format';
import { pulseMomentList } from '../../services/moments/momentFeed';
import { openMomentProfile } from '../../services/moments/openMomentProfile';
import { selectCurrentCell, useLocationStore } from '../../stores/pulse/locationStore';
import { SafetyButton } from '../moderation/SafetyButton';
import { Card, Text, UserHeader } from '../shared';
import { SparkButton } from '../sparks/SparkButton';
import { SparkExplainer } from '../sparks/SparkExplainer';
import { MomentText, ReplyButton } from './MomentBody';

const PostedMomentCard = memo(function PostedMomentCard({ moment }: { moment: FeedMoment }) {
  const { t } = useTranslation();
  const { id, author, band } = moment;
  const { userId, displayName } = author;
  const age = useNowSelector((now) => formatRelativeTime(moment.createdAt, now));
  return (
    <Card className="gap-2.5">
      <UserHeader
        user={author}
        details={[band && t('pulse.band', { band }), age]}
        match={useMatchScore(author, band)}
        onPress={() => openMomentProfile(author, band, moment)}
      />
      <MomentText moment={moment} />
      <View className="-mr-2 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-2">
          <ReplyButton moment={moment} />
          <SparkButton variant="secondary" target={{ userId, band, source: 'moment', momentId: id }} />
        </View>
        <SafetyButton name={displayName} target={{ userId, content: { type: 'moment', id } }} />
      </View>
    </Card>
  );
});

/** The latest Moment of each other author in range, for a quiet Pulse. */
export function PostedNearby({ exceptUserIds }: { exceptUserIds: string[] }) {
  const { t } = useTranslation();
  usePagedList(pulseMomentList, useLocationStore(selectCurrentCell) ?? undefined);
  const moments = pulseMomentList
    .useStore(({ items }) => items)
    .filter(({ authorId }) => !exceptUserIds.includes(authorId));

  if (moments.length === 0) return null;
  return (
    <View className="gap-3">
      <Text role="heading" variant="strong" className="mt-1">
        {t('moments.postedNearby')}
      </Text>
      <SparkExplainer />
      {moments.map((moment) => (
        <PostedMomentCard key={moment.id} moment={moment} />
      ))}
    </View>
  );
}
