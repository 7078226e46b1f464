import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { NetworkError } from '../../core/apiErrors';
import { subscribeToResume } from '../../core/deviceStore';
import { getErrorText } from '../../core/errorText';
import type { CaptureProblem } from '../../hooks/verification/useSelfieCapture';
import { EmptyState, ErrorState } from '../shared';

export function CaptureProblemState({ problem, onRetry }: { problem: CaptureProblem; onRetry: () => void }) {
  const { t } = useTranslation();
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);

  // Only after Settings: the permission prompt also causes a resume, and onRetry would repeat that prompt.
  useEffect(() => {
    if (hasOpenedSettings) return subscribeToResume(onRetry);
  }, [hasOpenedSettings, onRetry]);

  function openSettings() {
    setHasOpenedSettings(true);
    void Linking.openSettings();
  }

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
        onPress: openSettings,
      }}
      secondaryAction={{ label: t('shared.retry'), onPress: onRetry }}
    />
  );
}
