import { selectSparkPayment } from '@nearlight/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../hooks/shared/useNow';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { useSparkFlow } from '../../hooks/sparks/useSparkFlow';
import { useSparkBalance } from '../../hooks/sparks/useSparks';
import { formatDuration } from '../../locales/format';
import { discardSpark } from '../../services/sparks/submitSpark';
import { openUltraSheet } from '../../stores/sparks/sparkOverlayStore';
import type { SparkTarget } from '../../stores/sparks/sparkTarget';
import { Button, Text, type ButtonProps } from '../shared';
import { SparkAnswerButtons } from './SparkAnswerButtons';
import { SparkStatusBanner } from './SparkStatusBanner';

/** The actions at the foot of a profile. `leading` precedes the buttons, in their row. */
export function SparkFooter({ target, leading }: { target: SparkTarget; leading?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, action } = useSparkFlow(target);
  const balance = useSparkBalance();
  const now = useNow();
  const { isNarrow } = useWindowSize();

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
          label: t('sparks.action.ultraShort'),
          accessibilityLabel: t('sparks.action.ultra'),
          icon: 'star',
          variant: 'premiumSoft',
          isDisabled: status.kind === 'sending',
          onPress: () => openUltraSheet(target),
        };
      case 'rejected':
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
          {leading}
          {secondaryAction && <Button {...secondaryAction} className="grow" />}
          <Button
            {...action}
            label={hasShortLabel ? t('sparks.action.sendShort') : action.label}
            accessibilityLabel={action.label}
            icon={isNarrow && status.kind === 'rejected' ? undefined : action.icon}
            className="grow-[6]"
          />
        </View>
      )}
    </>
  );
}
