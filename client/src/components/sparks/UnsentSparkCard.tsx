import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNowSelector } from '../../hooks/useNow';
import { useProfileCard } from '../../hooks/useProfileCards';
import { useSparkStatus } from '../../hooks/useSparkFlow';
import { formatRelativeTime } from '../../locales/format';
import type { OutboxEntry } from '../../services/outboxProcessor';
import type { OutgoingSpark } from '../../services/sparks/sparkTarget';
import { discardSpark } from '../../services/sparks/submitSpark';
import { Button, Card } from '../shared';
import { SparkButton } from './SparkButton';
import { SparkCardHeader } from './SparkCardHeader';
import { SparkStatusBanner } from './SparkStatusBanner';
import { UltraMessage } from './UltraMessage';

/** A Spark in the outbox: queued, or refused and waiting for the user. */
export function UnsentSparkCard({ entry }: { entry: OutboxEntry<OutgoingSpark> }) {
  const { t } = useTranslation();
  const { target, ultraMessage } = entry.payload;
  const { card } = useProfileCard(target.userId);
  const status = useSparkStatus(target.userId);
  const time = useNowSelector((now) => formatRelativeTime(entry.createdAt, now));
  const isRefused = entry.refusal !== null;

  return (
    <Card className="gap-3">
      <SparkCardHeader
        target={target}
        card={card ?? undefined}
        isUltra={ultraMessage !== null}
        details={[time]}
        tag={{ tone: isRefused ? 'danger' : 'neutral', label: t(`sparks.inbox.${isRefused ? 'notSent' : 'queued'}`) }}
      />
      <UltraMessage message={ultraMessage} />
      <SparkStatusBanner userId={target.userId} status={status} />
      {isRefused && (
        <View className="flex-row flex-wrap gap-2">
          {status.kind === 'refused' && <SparkButton target={target} />}
          <Button
            label={t('sparks.action.discard')}
            size="small"
            variant="secondary"
            onPress={() => discardSpark(target.userId)}
          />
        </View>
      )}
    </Card>
  );
}
