import { DAY_MS } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { getErrorText } from '../../core/errorText';
import { useUser } from '../../hooks/account/useSession';
import { usePaidSetting } from '../../hooks/billing/usePaidSetting';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { useNowSelector } from '../../hooks/shared/useNow';
import { formatDate } from '../../locales/format';
import { openStore } from '../../navigation/openStore';
import { invalidatePulse } from '../../services/pulse/pulseFeed';
import { usePulseStore } from '../../stores/pulse/pulseStore';
import { Banner, OfflineBanner } from '../shared';

const NOTICE_CLASS_NAME = 'mx-5 mb-3';
const INVISIBLE_NOTICE_PERIOD_MS = 3 * DAY_MS;

export function InvisibleNotice() {
  const { t } = useTranslation();
  const { tierExpiresAt, tierWillRenew } = useUser();
  const isInvisible = usePaidSetting('invisible').value;
  const endsAt = useNowSelector((now) =>
    !tierWillRenew && tierExpiresAt !== null && tierExpiresAt - now <= INVISIBLE_NOTICE_PERIOD_MS
      ? tierExpiresAt
      : null,
  );

  if (!isInvisible) return null;
  if (endsAt === null) {
    return (
      <Banner
        icon="eye-off-outline"
        title={t('pulse.invisible.title')}
        message={t('pulse.invisible.message')}
        className={NOTICE_CLASS_NAME}
      />
    );
  }
  return (
    <Banner
      variant="locked"
      icon="hourglass-outline"
      title={t('pulse.invisible.endingTitle', { date: formatDate(endsAt, { day: 'numeric', month: 'long' }) })}
      message={t('pulse.invisible.endingMessage')}
      action={{ label: t('pulse.invisible.endingAction'), onPress: () => openStore('invisible') }}
      className={NOTICE_CLASS_NAME}
    />
  );
}

/** Says why the cards on screen are not current. */
export function StaleListNotice() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const confirmedAt = usePulseStore((state) => state.confirmedAt);
  const refreshError = usePulseStore((state) => state.refreshError);

  if (isOffline) return <OfflineBanner savedAt={confirmedAt} className={NOTICE_CLASS_NAME} />;
  if (refreshError === null) return null;
  return (
    <Banner
      variant="error"
      title={t('pulse.refreshFailed')}
      message={getErrorText(refreshError)}
      action={{ label: t('shared.retry'), onPress: invalidatePulse }}
      className={NOTICE_CLASS_NAME}
    />
  );
}
