import { useTranslation } from 'react-i18next';
import { useProfileCard } from '../../hooks/profile/useProfileCards';
import { useNow } from '../../hooks/shared/useNow';
import { formatDuration } from '../../locales/format';
import { useSessionStore } from '../../stores/account/sessionStore';
import { Banner } from '../shared';

/** Tells a user whose Spark was rejected why the Store has opened. */
export function WaitingSparkBanner({ recipientId, isUltra }: { recipientId: string; isUltra: boolean }) {
  const { t } = useTranslation();
  const name = useProfileCard(recipientId).card?.displayName ?? t('sparks.unknownName');
  const resetDelayMs = useSessionStore(({ wallet }) => wallet?.dailyResetAt ?? 0) - useNow();
  const sentences = [
    t(isUltra ? 'billing.waitingSpark.ultraSaved' : 'billing.waitingSpark.saved', { name }),
    !isUltra && resetDelayMs > 0 && t('billing.waitingSpark.reset', { duration: formatDuration(resetDelayMs) }),
  ];

  return (
    <Banner
      variant="locked"
      icon={isUltra ? 'star-outline' : 'flash-off-outline'}
      title={t(isUltra ? 'errors.ultraBalanceEmpty' : 'errors.sparkBalanceEmpty')}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
