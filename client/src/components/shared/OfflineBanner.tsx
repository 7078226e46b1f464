import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/shared/useNow';
import { formatRelativeTime } from '../../locales/format';
import { Banner, type BannerProps } from './Banner';

interface OfflineBannerProps extends Pick<BannerProps, 'message' | 'action' | 'className'> {
  /** When the content on screen was last confirmed by the server. */
  savedAt?: number | null;
}

export function OfflineBanner({ savedAt = null, ...props }: OfflineBannerProps) {
  const { t } = useTranslation();
  const now = useNow();
  const message = savedAt === null ? undefined : t('shared.savedAt', { time: formatRelativeTime(savedAt, now) });
  return <Banner variant="offline" title={t('shared.offlineTitle')} message={message} {...props} />;
}
