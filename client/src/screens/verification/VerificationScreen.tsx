import { useTranslation } from 'react-i18next';
import { Button, ScrollScreen, StackHeader } from '../../components/shared';
import { RetryControls } from '../../components/verification/RetryControls';
import { UploadFailed } from '../../components/verification/UploadFailed';
import { VerificationFailed } from '../../components/verification/VerificationFailed';
import { VerificationIntro } from '../../components/verification/VerificationIntro';
import { VerificationPassed } from '../../components/verification/VerificationPassed';
import { VerificationProgress } from '../../components/verification/VerificationProgress';
import { useVerification } from '../../hooks/verification/useVerification';
import type { ScreenProps } from '../../navigation/routes';

export function VerificationScreen({ navigation }: ScreenProps<'Verification'>) {
  const { t } = useTranslation();
  const { status, failure } = useVerification();
  const openCapture = () => navigation.navigate('VerificationCapture');

  const footers = {
    none: <Button icon="camera" label={t('verification.intro.start')} onPress={openCapture} />,
    uploading: null,
    uploadFailed: null,
    pending: <Button variant="secondary" label={t('verification.progress.leave')} onPress={navigation.goBack} />,
    verified: <Button label={t('verification.passed.done')} onPress={navigation.goBack} />,
    failed: <RetryControls size="large" />,
  };

  return (
    <ScrollScreen header={<StackHeader title={t('verification.title')} />} footer={footers[status]}>
      {status === 'none' && <VerificationIntro />}
      {(status === 'uploading' || status === 'pending') && (
        <VerificationProgress isUploading={status === 'uploading'} />
      )}
      {status === 'uploadFailed' && <UploadFailed onStartAgain={openCapture} />}
      {status === 'verified' && <VerificationPassed />}
      {status === 'failed' && <VerificationFailed failure={failure} />}
    </ScrollScreen>
  );
}
