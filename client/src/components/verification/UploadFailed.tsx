import { useTranslation } from 'react-i18next';
import { hasErrorReason, NetworkError } from '../../core/apiErrors';
import { getErrorText } from '../../core/errorText';
import { discardSubmission, sendSubmission } from '../../services/verification/verificationFlow';
import { useVerificationStore } from '../../stores/verification/verificationStore';
import { EmptyState } from '../shared';

export function UploadFailed({ onStartAgain }: { onStartAgain: () => void }) {
  const { t } = useTranslation();
  const error = useVerificationStore((state) => state.submission?.error);

  const startAgainAction = {
    label: t('verification.uploadFailed.startAgain'),
    onPress: () => {
      discardSubmission();
      onStartAgain();
    },
  };

  if (hasErrorReason(error, 'challengeExpired')) {
    return (
      <EmptyState
        illustration="hourglass"
        title={t('verification.uploadFailed.expiredTitle')}
        message={getErrorText(error)}
        action={startAgainAction}
      />
    );
  }
  return (
    <EmptyState
      illustration={error instanceof NetworkError ? 'offline' : 'error'}
      title={t('verification.uploadFailed.title')}
      message={getErrorText(error)}
      action={{
        label: t('verification.uploadFailed.sendAgain'),
        icon: 'refresh',
        onPress: () => void sendSubmission(),
      }}
      secondaryAction={startAgainAction}
    />
  );
}
