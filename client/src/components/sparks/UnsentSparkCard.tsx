import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OutboxEntry } from '../../core/outboxProcessor';
import { useNowSelector } from '../../hooks/shared/useNow';
import { useSparkStatus } from '../../hooks/sparks/useSparkFlow';
import { formatRelativeTime } from '../../locales/format';
import { discardSpark } from '../../services/sparks/submitSpark';
import type { OutgoingSpark } from '../../stores/sparks/sparkTarget';
import { Button, Card } from '../shared';
import { SparkButton } from './SparkButton';
import { SparkCardHeader } from './SparkCardHeader';
import { SparkStatusBanner } from './SparkStatusBanner';
import { UltraMessage } from './UltraMessage';

/** A Spark in the outbox: queued, or rejected and waiting for the user. */
export function UnsentSparkCard({ entry }: { entry: OutboxEntry<OutgoingSpark> }) {
  const { t } = useTranslation();
  const { target, ultraMessage } = entry.payload;
  const status = useSparkStatus(target.userId);
  const time = useNowSelector((now) => formatRelativeTime(entry.createdAt, now));
  const isRejected = entry.rejection !== null;

  return (
    <Card className="gap-3">
      <SparkCardHeader
        target={target}
        isUltra={ultraMessage !== null}
        details={[time]}
        tag={{ tone: isRejected ? 'danger' : 'neutral', label: t(`sparks.inbox.${isRejected ? 'notSent' : 'queued'}`) }}
      />
      <UltraMessage message={ultraMessage} />
      <SparkStatusBanner userId={target.userId} status={status} />
      {status.kind === 'rejected' && (
        <View className="flex-row">
          <SparkButton target={target} />
        </View>
      )}
      {isRejected && status.kind !== 'rejected' && (
        <Button
          label={t('sparks.action.discard')}
          size="small"
          variant="secondary"
          className="self-start"
          onPress={() => discardSpark(target.userId)}
        />
      )}
    </Card>
  );
}
