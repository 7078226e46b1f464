import { getEffectiveSparkState, type Spark } from '@nearlight/common';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfileCard } from '../../hooks/profile/useProfileCards';
import { useNow } from '../../hooks/shared/useNow';
import { formatDuration, formatRelativeTime } from '../../locales/format';
import { openConversation } from '../../navigation/openConversation';
import { Button, Card } from '../shared';
import { SparkCardHeader } from './SparkCardHeader';
import { SparkOpening } from './SparkOpening';
import { SPARK_STATE_TONES } from './sparkStateTones';
import { UltraMessage } from './UltraMessage';

export const SentSparkCard = memo(function SentSparkCard({ spark }: { spark: Spark }) {
  const { t } = useTranslation();
  const now = useNow();
  const { toId: userId, band, momentId, chatId } = spark;
  const { card } = useProfileCard(userId);
  const state = getEffectiveSparkState(spark, now);
  const time =
    state === 'pending'
      ? t('sparks.inbox.timeLeft', { duration: formatDuration(spark.expiresAt - now) })
      : formatRelativeTime(spark.answeredAt ?? spark.expiresAt, now);

  return (
    <Card className="gap-3">
      <SparkCardHeader
        target={{ userId, band, momentId, source: 'pulse' }}
        isUltra={spark.ultra}
        details={[time]}
        tag={{ tone: SPARK_STATE_TONES[state], label: t(`sparks.inbox.states.${state}`) }}
        reportContext={{ chatId: chatId ?? undefined }}
      />
      {state === 'pending' && <UltraMessage message={spark.message} />}
      {state === 'pending' && card && (
        <SparkOpening userId={userId} momentId={momentId} name={card.displayName} direction="sent" />
      )}
      {chatId !== null && (
        <Button
          label={t('sparks.action.openChat')}
          icon="chatbubble"
          size="small"
          variant="secondary"
          className="self-start"
          onPress={() => openConversation(chatId)}
        />
      )}
    </Card>
  );
});
