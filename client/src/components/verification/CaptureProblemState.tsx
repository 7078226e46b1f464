import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { NetworkError } from '../../core/apiErrors';
import { getErrorText } from '../../core/errorText';
import type { CaptureProblem } from '../../hooks/verification/useSelfieCapture';
import { EmptyState, ErrorState } from '../shared';

export function CaptureProblemState({ problem, onRetry }: { problem: CaptureProblem; onRetry: () => void }) {
  const { t } = useTranslation();

  if (problem.kind === 'requestFailed') {
    return (
      <ErrorState
        title={t('verification.capture.startFailed')}
        message={getErrorText(problem.error)}
        isOffline={problem.error instanceof NetworkError}
        onRetry={onRetry}
      />
    );
  }
  const title = t(`verification.capture.${problem.kind}.title`);
  const message = t(`verification.capture.${problem.kind}.message`);
  if (problem.kind === 'cameraFailed') return <ErrorState title={title} message={message} onRetry={onRetry} />;
  return (
    <EmptyState
      illustration="locked"
      title={title}
      message={message}
      action={{
        label: t('pulse.location.openSettings'),
        icon: 'settings-outline',
        onPress: () => void Linking.openSettings(),
      }}
      secondaryAction={{ label: t('shared.retry'), onPress: onRetry }}
    />
  );
}
