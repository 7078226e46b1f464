import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../../hooks/shared/useColors';
import { useVerificationStore } from '../../stores/verification/verificationStore';
import { Icon, ListRow, RowGroup } from '../shared';
import { VerificationHero } from './VerificationHero';

const UPLOAD_SHARE = 0.7;

export function VerificationProgress({ isUploading }: { isUploading: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();
  const uploadedFraction = useVerificationStore(({ submission }) =>
    submission === null ? 1 : submission.frameKeys.length / submission.frames.length,
  );
  const waitingIcon = <Icon name="ellipse-outline" size={22} color="borderStrong" />;
  const doneIcon = <Icon name="checkmark-circle" size={22} color="secondary" />;

  return (
    <>
      <VerificationHero
        title={t(isUploading ? 'verification.progress.uploadingTitle' : 'verification.progress.pendingTitle')}
        message={t(isUploading ? 'verification.progress.uploadingMessage' : 'verification.progress.pendingMessage')}
        progress={uploadedFraction * UPLOAD_SHARE}
        renderContent={() => <ActivityIndicator aria-hidden size="large" color={colors.onHero} />}
      />
      <RowGroup>
        <ListRow
          icon="lock-closed-outline"
          title={t('verification.progress.upload')}
          isLoading={isUploading}
          trailing={doneIcon}
        />
        <ListRow
          icon="scan-outline"
          title={t('verification.progress.check')}
          isLoading={!isUploading}
          trailing={waitingIcon}
        />
        <ListRow icon="trash-outline" title={t('verification.progress.delete')} trailing={waitingIcon} />
      </RowGroup>
    </>
  );
}
