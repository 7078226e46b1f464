import { DAY_MS } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/account/useSession';
import { usePaidSetting } from '../../hooks/billing/usePaidSetting';
import { useNowSelector } from '../../hooks/shared/useNow';
import { formatDate } from '../../locales/format';
import { openStore } from '../../navigation/openStore';
import { Banner } from '../shared';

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
