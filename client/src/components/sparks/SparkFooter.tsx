import { selectSparkPayment } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useNow } from '../../hooks/useNow';
import { useSparkFlow } from '../../hooks/useSparkFlow';
import { useSparkBalance } from '../../hooks/useSparks';
import { formatDuration } from '../../locales/format';
import type { SparkTarget } from '../../services/sparks/sparkTarget';
import { openUltraSheet } from '../../stores/sparkOverlayStore';
import { Button, Text } from '../shared';
import { SparkAnswerButtons } from './SparkAnswerButtons';
import { SparkStatusBanner } from './SparkStatusBanner';

/** The actions at the foot of a profile. */
export function SparkFooter({ target }: { target: SparkTarget }) {
  const { t } = useTranslation();
  const { status, action } = useSparkFlow(target);
  const balance = useSparkBalance();
  const now = useNow();
  const isNarrow = useIsNarrow();

  function getCaption(): string | null {
    if (status.kind === 'pending') {
      return status.expiresAt === null
        ? t('sparks.status.pendingMessage')
        : t('sparks.status.pendingMessageWithTime', { duration: formatDuration(status.expiresAt - now) });
    }
    const usesPack = status.kind === 'available' && balance !== null && selectSparkPayment(balance, false) === 'pack';
    return usesPack ? t('sparks.balance.usesPack', { count: balance.packBalance }) : null;
  }
  const caption = getCaption();

  return (
    <>
      <SparkStatusBanner userId={target.userId} status={status} />
      {caption !== null && (
        <Text variant="caption" color="textMuted" className="text-center">
          {caption}
        </Text>
      )}
      {status.kind === 'received' && <SparkAnswerButtons sparkId={status.spark.id} size="large" />}
      {status.kind !== 'received' && status.kind !== 'self' && (
        <View className="flex-row gap-2.5">
          {(status.kind === 'available' || status.kind === 'sending') && (
            <Button
              label={t(isNarrow ? 'sparks.balance.ultra' : 'sparks.action.ultra')}
              accessibilityLabel={t('sparks.action.ultra')}
              icon="star"
              variant="premiumSoft"
              isDisabled={status.kind === 'sending'}
              onPress={() => openUltraSheet(target)}
            />
          )}
          <Button {...action} className="flex-1" />
        </View>
      )}
    </>
  );
}
