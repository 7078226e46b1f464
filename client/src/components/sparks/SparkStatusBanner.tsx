import { selectSparkPayment } from '@nearlight/common';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/shared/useNow';
import { useSparkBalance } from '../../hooks/sparks/useSparks';
import { getCooldownText, getRecipientName, getSparkRejectionText } from '../../services/sparks/sparkPresenter';
import { discardSpark } from '../../services/sparks/submitSpark';
import { isBalanceRejection, type SparkStatus } from '../../stores/sparks/sparkStatus';
import { Banner } from '../shared';
import type { BannerProps } from '../shared/Banner';

/** Explains `status`. Renders nothing for a status that its button already explains. */
export function SparkStatusBanner({ userId, status }: { userId: string; status: SparkStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const balance = useSparkBalance();
  const name = getRecipientName(userId);

  function getRejectionProps({ rejection, isUltra }: Extract<SparkStatus, { kind: 'rejected' }>): BannerProps {
    const message = getSparkRejectionText(rejection);
    const title = t('sparks.status.rejectedTitle');
    if (!isBalanceRejection(rejection)) return { variant: 'error', title, message };
    return balance !== null && selectSparkPayment(balance, isUltra) !== null
      ? { icon: 'flash-outline', title: t('sparks.status.readyTitle') }
      : { variant: 'locked', icon: 'flash-off-outline', title, message };
  }

  function getProps(): BannerProps | null {
    switch (status.kind) {
      case 'self':
        return { icon: 'eye-outline', title: t('sparks.status.selfTitle'), message: t('sparks.status.selfMessage') };
      case 'received':
        return {
          icon: 'flash',
          title: t('sparks.status.receivedTitle', { name }),
          message: t('sparks.status.receivedMessage'),
        };
      case 'cooldown':
        return {
          variant: 'offline',
          icon: 'hourglass-outline',
          title: t(`sparks.cooldown.titles.${status.cause ?? 'unknown'}`),
          message: getCooldownText(status.endsAt - now),
        };
      case 'verificationRequired':
        return {
          icon: 'shield-checkmark-outline',
          title: t('sparks.status.verificationTitle'),
          message: t('sparks.status.verificationMessage'),
          action: { label: t('sparks.action.verify'), onPress: () => navigation.navigate('Verification') },
        };
      case 'rejected':
        return {
          ...getRejectionProps(status),
          action: { label: t('sparks.action.discard'), onPress: () => discardSpark(userId) },
        };
      default:
        return null;
    }
  }

  const props = getProps();
  return props && <Banner {...props} />;
}
