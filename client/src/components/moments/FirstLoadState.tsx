import { useTranslation } from 'react-i18next';
import { NetworkError } from '../../core/apiErrors';
import { getErrorText } from '../../core/errorText';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { ErrorState } from '../shared';
import { MomentSkeletons } from './MomentSkeletons';

/** The loading, offline or error state of a list of Moments that has never loaded. */
export function FirstLoadState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline() || error instanceof NetworkError;

  if (isOffline) return <ErrorState isOffline message={t('core.networkError')} onRetry={onRetry} />;
  if (error !== null) return <ErrorState message={getErrorText(error)} onRetry={onRetry} />;
  return <MomentSkeletons count={3} />;
}
