import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';

export function VerifiedBadge({ size = 16 }: { size?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('shared.verified')}>
      <Icon isInline name="shield-checkmark" size={size} color="secondary" />
    </View>
  );
}
