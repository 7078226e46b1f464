import { useTranslation } from 'react-i18next';
import { NetworkError } from '../../core/apiErrors';
import { getErrorText } from '../../core/errorText';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { Banner, OfflineBanner } from '../shared';

interface RefreshBannerProps {
  refreshedAt: number | null;
  error: unknown;
  onRetry: () => void;
}

/** Marks saved content as stale while the device is offline or the last refresh has failed. */
export function RefreshBanner({ refreshedAt, error, onRetry }: RefreshBannerProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const action = { label: t('shared.retry'), onPress: onRetry };

  if (refreshedAt === null) return null;
  if (isOffline) return <OfflineBanner savedAt={refreshedAt} />;
  if (error instanceof NetworkError) return <OfflineBanner savedAt={refreshedAt} action={action} />;
  if (error === null) return null;
  return (
    <Banner variant="error" title={t('moments.feed.refreshFailed')} message={getErrorText(error)} action={action} />
  );
}
