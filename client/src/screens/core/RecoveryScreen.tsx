import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button, Text, View } from 'react-native';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center bg-background">
      <Text>{t('core.recovery.title')}</Text>
      <Button title={t('core.recovery.restart')} onPress={() => resetErrorBoundary()} />
    </View>
  );
}
