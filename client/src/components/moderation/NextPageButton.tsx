import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FieldError } from '../shared';

interface NextPageButtonProps {
  action: { run: () => void; isPending: boolean; errorText: string | null };
  className?: string;
}

export function NextPageButton({ action: { run, isPending, errorText }, className }: NextPageButtonProps) {
  const { t } = useTranslation();
  return (
    <View className={className}>
      {errorText !== null && <FieldError message={errorText} />}
      <Button variant="ghost" label={t('moderation.showOlder')} isLoading={isPending} onPress={() => run()} />
    </View>
  );
}
