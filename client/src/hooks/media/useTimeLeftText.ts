import { MINUTE_MS, VIEWED_IMAGE_LIFETIME_MS } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../locales/format';
import { useNowSelector } from '../shared/useNow';

/** Returns the time that an image has left, once that is within the 24 hours that its first view starts. */
export function useTimeLeftText(mediaExpiresAt: number | null): string | null {
  const { t } = useTranslation();
  const duration = useNowSelector((now) => {
    const remainingMs = (mediaExpiresAt ?? 0) - now;
    // The clock of useNow lags, so just after the first view a little more than the lifetime remains.
    if (remainingMs <= 0 || remainingMs > VIEWED_IMAGE_LIFETIME_MS + MINUTE_MS) return null;
    return formatDuration(Math.min(remainingMs, VIEWED_IMAGE_LIFETIME_MS - 1));
  });
  return duration === null ? null : t('media.image.timeLeft', { duration });
}
