import { selectSparkPayment } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useSparkBalance } from '../../hooks/useSparks';
import { formatDuration } from '../../locales/format';
import { getRecipientName, getSparkRefusalText } from '../../services/sparks/sparkFeedback';
import { isBalanceRefusal, type SparkStatus } from '../../services/sparks/sparkStatus';
import { Banner } from '../shared';
import type { BannerProps } from '../shared/Banner';

/** Explains `status`. Renders nothing for a status that its button already explains. */
export function SparkStatusBanner({ userId, status }: { userId: string; status: SparkStatus }) {
  const { t } = useTranslation();
  const now = useNow();
  const balance = useSparkBalance();
  const name = getRecipientName(userId);

  function getRefusalProps({ refusal, isUltra }: Extract<SparkStatus, { kind: 'refused' }>): BannerProps {
    const message = getSparkRefusalText(refusal);
    const title = t('sparks.status.refusedTitle');
    if (!isBalanceRefusal(refusal)) return { variant: 'error', title, message };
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
          title: t('sparks.status.cooldownTitle'),
          message: t('sparks.status.cooldownMessage', { duration: formatDuration(status.endsAt - now) }),
        };
      case 'verificationRequired':
        return {
          icon: 'shield-checkmark-outline',
          title: t('sparks.status.verificationTitle'),
          message: t('sparks.status.verificationMessage'),
        };
      case 'refused':
        return getRefusalProps(status);
      default:
        return null;
    }
  }

  const props = getProps();
  return props && <Banner {...props} />;
}
