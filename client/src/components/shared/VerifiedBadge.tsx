import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';

export function VerifiedBadge() {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('shared.verified')}>
      <Icon isInline name="shield-checkmark" size={16} color="secondary" />
    </View>
  );
}
