import type { Spark } from '@nearlight/common';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfileCard } from '../../hooks/profile/useProfileCards';
import { useIntentionLabel } from '../../hooks/pulse/useIntentionLabel';
import { useMatchScore } from '../../hooks/pulse/useMatchScore';
import { useNowSelector } from '../../hooks/shared/useNow';
import { formatDuration } from '../../locales/format';
import { Card, QuoteLabel, Text, TopInterests } from '../shared';
import { SparkAnswerButtons } from './SparkAnswerButtons';
import { SparkCardHeader } from './SparkCardHeader';
import { SparkOpening } from './SparkOpening';
import { UltraMessage } from './UltraMessage';

const NO_TRAITS = { interests: [], intentions: [], languages: [] };

interface ReceivedSparkCardProps {
  spark: Spark;
  /** Says that this is a Spark, for a list that also holds other things. */
  hasHeadline?: boolean;
}

/** A pending Spark with all that its answer depends on. */
export const ReceivedSparkCard = memo(function ReceivedSparkCard({ spark, hasHeadline }: ReceivedSparkCardProps) {
  const { t } = useTranslation();
  const { id, fromId: userId, band, momentId, message, ultra } = spark;
  const { card } = useProfileCard(userId);
  const match = useMatchScore(card ?? NO_TRAITS, band);
  const duration = useNowSelector((now) => formatDuration(spark.expiresAt - now));
  const intentionLabel = useIntentionLabel(card?.intentions ?? []);
  const name = card?.displayName ?? t('notifications.unknownActor');

  return (
    <Card variant={ultra ? 'gold' : 'raised'} tint={card?.colour} className="gap-2.5">
      {ultra && <QuoteLabel icon="star" label={t('sparks.action.ultra')} color="onPremiumContainer" />}
      {!ultra && hasHeadline && <QuoteLabel icon="flash" label={t('sparks.inbox.headline')} color="primary" />}
      <SparkCardHeader
        target={{ userId, band, momentId, source: 'notification' }}
        isUltra={ultra}
        details={[band && t('pulse.band', { band }), intentionLabel]}
        match={card ? match : undefined}
        reportContext={{ content: { type: 'spark', id } }}
      />
      <UltraMessage message={message} />
      <SparkOpening userId={userId} momentId={momentId} name={name} direction="received" />
      {card?.bio ? (
        <Text
          variant={message === null ? 'excerpt' : 'caption'}
          color={message === null ? 'text' : 'textMuted'}
          numberOfLines={2}
        >
          {card.bio}
        </Text>
      ) : null}
      {card && <TopInterests interests={card.interests} />}
      <SparkAnswerButtons spark={spark} caption={t('sparks.inbox.timeLeft', { duration })} />
    </Card>
  );
});
