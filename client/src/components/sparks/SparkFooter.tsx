import { selectSparkPayment } from '@nearlight/common';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useNow } from '../../hooks/useNow';
import { useSparkFlow } from '../../hooks/useSparkFlow';
import { useSparkBalance } from '../../hooks/useSparks';
import { formatDuration } from '../../locales/format';
import type { SparkTarget } from '../../services/sparks/sparkTarget';
import { discardSpark } from '../../services/sparks/submitSpark';
import { openUltraSheet } from '../../stores/sparkOverlayStore';
import { Button, Text, type ButtonProps } from '../shared';
import { SparkAnswerButtons } from './SparkAnswerButtons';
import { SparkStatusBanner } from './SparkStatusBanner';

/** The actions at the foot of a profile. */
export function SparkFooter({ target }: { target: SparkTarget }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
    if (status.kind === 'queued') return t('sparks.status.queuedMessage');
    const usesPack = status.kind === 'available' && balance !== null && selectSparkPayment(balance, false) === 'pack';
    return usesPack ? t('sparks.balance.usesPack', { count: balance.packBalance }) : null;
  }

  function getSecondaryAction(): ButtonProps | null {
    switch (status.kind) {
      case 'available':
      case 'sending':
        return {
          label: t(isNarrow ? 'sparks.action.ultraShort' : 'sparks.action.ultra'),
          accessibilityLabel: t('sparks.action.ultra'),
          icon: 'star',
          variant: 'premiumSoft',
          isDisabled: status.kind === 'sending',
          onPress: () => openUltraSheet(target),
        };
      case 'refused':
        return { label: t('sparks.action.discard'), variant: 'secondary', onPress: () => discardSpark(target.userId) };
      case 'verificationRequired':
        return {
          label: t('sparks.action.verify'),
          variant: 'secondary',
          onPress: () => navigation.navigate('Verification'),
        };
      default:
        return null;
    }
  }

  const caption = getCaption();
  const secondaryAction = getSecondaryAction();
  const hasShortLabel = isNarrow && (status.kind === 'available' || status.kind === 'verificationRequired');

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
        <View className="flex-row flex-wrap gap-2.5">
          {secondaryAction && <Button {...secondaryAction} className="grow" />}
          <Button
            {...action}
            label={hasShortLabel ? t('sparks.action.sendShort') : action.label}
            accessibilityLabel={action.label}
            icon={isNarrow && status.kind === 'refused' ? undefined : action.icon}
            className="grow-[6]"
          />
        </View>
      )}
    </>
  );
}
