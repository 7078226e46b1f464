import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useVerification } from '../../hooks/verification/useVerification';
import { formatDuration } from '../../locales/format';
import { Button, Text } from '../shared';

/** The retry button with the number of retries left, or with the time until the next one. */
export function RetryControls({ size }: { size: 'large' | 'small' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { remainingRetryCount, retryDelayMs } = useVerification();

  return (
    <>
      <Button
        size={size}
        icon="refresh"
        label={t('shared.retry')}
        accessibilityLabel={t('verification.retry.label')}
        isDisabled={retryDelayMs !== null}
        onPress={() => navigation.navigate('VerificationCapture')}
      />
      <Text variant="caption" color="textMuted" className={size === 'large' ? 'text-center' : 'shrink'}>
        {retryDelayMs === null
          ? t('verification.retry.remaining', { count: remainingRetryCount })
          : t('verification.retry.delay', { duration: formatDuration(retryDelayMs) })}
      </Text>
    </>
  );
}
