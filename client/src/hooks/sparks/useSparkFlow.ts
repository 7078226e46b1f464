import { selectSparkPayment } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../constants/icons';
import { openConversation } from '../../navigation/openConversation';
import { openStoreForSpark } from '../../navigation/openStore';
import { sentSparkList } from '../../services/sparks/sparkLists';
import { findOutgoingSpark, sparkOutbox } from '../../services/sparks/sparkOutbox';
import { resubmitSpark, submitSpark } from '../../services/sparks/submitSpark';
import { openUltraSheet } from '../../stores/sparks/sparkOverlayStore';
import { useSparksStore } from '../../stores/sparks/sparksStore';
import { getSparkStatus, isBalanceRejection, type SparkStatus } from '../../stores/sparks/sparkStatus';
import type { SparkTarget } from '../../stores/sparks/sparkTarget';
import { useUser } from '../account/useSession';
import { useOpenChatId } from '../chat/useOpenChatId';
import { useCachedCards } from '../profile/useProfileCards';
import { useIsOffline } from '../shared/useDevice';
import { useNow } from '../shared/useNow';
import { useSparkBalance, useWaitingSpark } from './useSparks';

export function useSparkStatus(userId: string): SparkStatus {
  const user = useUser();
  return getSparkStatus({
    isSelf: user.id === userId,
    isViewerVerified: user.verified,
    card: useCachedCards([userId])[userId],
    chatId: useOpenChatId(userId),
    lastSentSpark: sentSparkList.useStore(({ items }) => items.find(({ toId }) => toId === userId)),
    receivedSpark: useWaitingSpark(({ fromId }) => fromId === userId),
    serverResponse: useSparksStore(({ serverResponses }) => serverResponses[userId]),
    outboxEntry: sparkOutbox.useStore(({ entries }) => findOutgoingSpark(entries, userId)),
    isOffline: useIsOffline(),
    now: useNow(),
  });
}

export interface SparkAction {
  label: string;
  icon: IconName;
  variant?: 'primary' | 'secondary' | 'success';
  isDisabled?: boolean;
  isLoading?: boolean;
  isLocked?: boolean;
  onPress: () => void;
}

/** Returns the status with `target.userId`, and the props of the one button that fits it. */
export function useSparkFlow(target: SparkTarget): { status: SparkStatus; action: SparkAction } {
  const { t } = useTranslation();
  const status = useSparkStatus(target.userId);
  const balance = useSparkBalance();
  const isUnaffordable = (isUltra: boolean) => balance !== null && selectSparkPayment(balance, isUltra) === null;
  const send = { icon: 'flash', onPress: () => submitSpark(target) } as const;
  const disabled = { ...send, variant: 'success', isDisabled: true } as const;

  function getRejectedAction({ rejection, isUltra }: Extract<SparkStatus, { kind: 'rejected' }>): SparkAction {
    if (rejection.field === 'ultraMessage') {
      return { label: t('sparks.action.edit'), icon: 'pencil', onPress: () => openUltraSheet(target) };
    }
    const icon = isUltra ? 'star' : 'flash';
    if (isBalanceRejection(rejection) && isUnaffordable(isUltra)) {
      const label = t(isUltra ? 'sparks.action.getUltra' : 'sparks.action.getSparks');
      return {
        label,
        icon,
        variant: 'secondary',
        isLocked: true,
        onPress: () => openStoreForSpark(target.userId, isUltra),
      };
    }
    const label = t(isUltra ? 'sparks.action.finishUltra' : 'sparks.action.finish');
    return { label, icon, onPress: () => resubmitSpark(target.userId) };
  }

  function getAction(): SparkAction {
    switch (status.kind) {
      case 'available':
        return {
          ...send,
          ...(isUnaffordable(false) && { variant: 'secondary', isLocked: true }),
          label: t('sparks.action.send'),
        };
      case 'received':
        return { ...send, label: t('sparks.action.sendBack') };
      case 'sending':
        return { ...send, label: t('sparks.action.sending'), isLoading: true };
      case 'queued':
        return { ...disabled, label: t('sparks.action.queued'), icon: 'time-outline' };
      case 'pending':
        return { ...disabled, label: t(`sparks.action.${status.isUltra ? 'ultraSent' : 'sent'}`), icon: 'checkmark' };
      case 'chatOpen':
        return {
          label: t('sparks.action.openChat'),
          icon: 'chatbubble',
          onPress: () => openConversation(status.chatId),
        };
      case 'rejected':
        return getRejectedAction(status);
      case 'self':
      case 'unavailable':
      case 'cooldown':
      case 'verificationRequired':
        return { ...disabled, label: t('sparks.action.send'), variant: 'primary' };
    }
  }

  return { status, action: getAction() };
}
