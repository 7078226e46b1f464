import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FieldError } from '../shared';

interface NextPageButtonProps {
  action: { run: () => void; isPending: boolean; errorText: string | null };
}

export function NextPageButton({ action: { run, isPending, errorText } }: NextPageButtonProps) {
  const { t } = useTranslation();
  return (
    <View className="px-5">
      {errorText !== null && <FieldError message={errorText} />}
      <Button variant="ghost" label={t('moderation.showOlder')} isLoading={isPending} onPress={() => run()} />
    </View>
  );
}
