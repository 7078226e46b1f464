import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

export function AccountLoadingScreen() {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center bg-background">
      <ActivityIndicator accessibilityLabel={t('core.accountLoading.label')} />
    </View>
  );
}
