import { selectSparkPayment } from '@nearlight/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { useNow } from '../../hooks/shared/useNow';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { useSparkFlow } from '../../hooks/sparks/useSparkFlow';
import { useSparkBalance } from '../../hooks/sparks/useSparks';
import { formatDuration } from '../../locales/format';
import { submitSpark } from '../../services/sparks/submitSpark';
import { openUltraSheet } from '../../stores/sparks/sparkOverlayStore';
import type { SparkTarget } from '../../stores/sparks/sparkTarget';
import { Button, Text, type ButtonProps } from '../shared';
import { SparkAnswerButtons } from './SparkAnswerButtons';
import { SparkExplainer } from './SparkExplainer';
import { SparkStatusBanner } from './SparkStatusBanner';

/** The actions at the foot of a profile. `leading` precedes the buttons, in their row. */
export function SparkFooter({ target, leading }: { target: SparkTarget; leading?: ReactNode }) {
  const { t } = useTranslation();
  const { status, action } = useSparkFlow(target);
  const balance = useSparkBalance();
  const now = useNow();
  const isOffline = useIsOffline();
  const { isNarrow } = useWindowSize();

  function getCaption(): string | null {
    if (status.kind === 'pending') {
      return status.expiresAt === null
        ? t('sparks.status.pendingMessage')
        : t('sparks.status.pendingMessageWithTime', { duration: formatDuration(status.expiresAt - now) });
    }
    if (status.kind === 'queued') return t(isOffline ? 'sparks.status.queuedMessage' : 'sparks.status.delayedMessage');
    const usesPack = status.kind === 'available' && balance !== null && selectSparkPayment(balance, false) === 'pack';
    return usesPack ? t('sparks.balance.usesPack', { count: balance.packBalance }) : null;
  }

  function getSecondaryAction(): ButtonProps | null {
    const ultraAction = {
      label: t('sparks.action.ultraShort'),
      accessibilityLabel: t('sparks.action.ultra'),
      icon: 'star',
      variant: 'premiumSoft',
      onPress: () => openUltraSheet(target),
    } as const;

    switch (status.kind) {
      case 'available':
      case 'sending':
        return { ...ultraAction, isDisabled: status.kind === 'sending' };
      // The main button continues the rejected Spark, and this one sends the other kind instead.
      case 'rejected':
        return status.isUltra
          ? {
              label: t('sparks.action.sendShort'),
              icon: 'flash',
              variant: 'secondary',
              onPress: () => submitSpark(target),
            }
          : ultraAction;
      default:
        return null;
    }
  }

  const caption = getCaption();
  const secondaryAction = getSecondaryAction();
  const hasShortLabel = isNarrow && status.kind === 'available';

  return (
    <>
      {status.kind === 'available' && <SparkExplainer isInitiallyVisible />}
      <SparkStatusBanner userId={target.userId} status={status} />
      {caption !== null && (
        <Text variant="caption" color="textMuted" className="text-center">
          {caption}
        </Text>
      )}
      {status.kind === 'received' && <SparkAnswerButtons spark={status.spark} size="large" />}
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
