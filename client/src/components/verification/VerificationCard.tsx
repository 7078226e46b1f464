import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { useVerification } from '../../hooks/verification/useVerification';
import type { VerificationStatus } from '../../stores/verification/verificationStore';
import { Card, ListRow, type Tone } from '../shared';
import { RetryControls } from './RetryControls';

const APPEARANCES: Record<VerificationStatus, { icon: IconName; tone: Tone }> = {
  none: { icon: 'shield-outline', tone: 'info' },
  uploading: { icon: 'cloud-upload-outline', tone: 'primary' },
  uploadFailed: { icon: 'cloud-offline-outline', tone: 'danger' },
  pending: { icon: 'hourglass-outline', tone: 'primary' },
  verified: { icon: 'shield-checkmark', tone: 'info' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
};

/** The verification state on the Profile tab. A failed check is retried straight from it. */
export function VerificationCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, failure } = useVerification();

  return (
    <Card hasPadding={false} className="py-0.5">
      <ListRow
        {...APPEARANCES[status]}
        title={t(`verification.card.${status}.title`)}
        subtitle={
          status === 'failed' ? t(`verification.failures.${failure}.title`) : t(`verification.card.${status}.subtitle`)
        }
        onPress={() => navigation.navigate('Verification')}
      />
      {status === 'failed' && (
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2 px-3.5 pb-3">
          <RetryControls size="small" />
        </View>
      )}
    </Card>
  );
}
