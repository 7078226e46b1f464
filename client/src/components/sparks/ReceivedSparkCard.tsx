import type { Spark } from '@nearlight/common';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfileCard } from '../../hooks/profile/useProfileCards';
import { useNowSelector } from '../../hooks/shared/useNow';
import { formatDuration } from '../../locales/format';
import { Card, Tag, Text } from '../shared';
import { SparkAnswerButtons } from './SparkAnswerButtons';
import { SparkCardHeader } from './SparkCardHeader';
import { SparkMoment } from './SparkMoment';
import { UltraMessage } from './UltraMessage';

export const ReceivedSparkCard = memo(function ReceivedSparkCard({ spark }: { spark: Spark }) {
  const { t } = useTranslation();
  const { id, fromId: userId, band, momentId, message, ultra } = spark;
  const { card } = useProfileCard(userId);
  const duration = useNowSelector((now) => formatDuration(spark.expiresAt - now));

  return (
    <Card variant={ultra ? 'gold' : 'raised'} className="gap-3">
      {ultra && (
        <View className="flex-row">
          <Tag tone="premium" icon="star" label={t('sparks.inbox.pinnedUltra')} />
        </View>
      )}
      <SparkCardHeader
        target={{ userId, band, momentId, source: 'notification' }}
        card={card ?? undefined}
        isUltra={ultra}
        details={[band && t('pulse.band', { band }), t('sparks.inbox.timeLeft', { duration })]}
        reportContext={{ content: { type: 'spark', id } }}
      />
      <UltraMessage message={message} />
      {momentId !== null && <SparkMoment momentId={momentId} otherUserId={userId} />}
      {momentId === null && message === null && card?.bio ? (
        <Text color="textMuted" numberOfLines={2}>
          {card.bio}
        </Text>
      ) : null}
      <SparkAnswerButtons sparkId={id} />
    </Card>
  );
});
