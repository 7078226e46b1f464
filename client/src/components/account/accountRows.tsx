import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { downloadAccountData } from '../../services/account/downloadAccountData';
import { FieldError, ListRow } from '../shared';

export function DownloadDataRow() {
  const { t } = useTranslation();
  const { run, isPending, errorText } = useAction(downloadAccountData);

  return (
    <View>
      <ListRow
        icon="download-outline"
        title={t('account.export.title')}
        subtitle={t(isPending ? 'account.export.preparing' : 'account.export.subtitle')}
        isLoading={isPending}
        onPress={run}
      />
      {errorText !== null && <FieldError message={errorText} className="px-3.5 pb-3" />}
    </View>
  );
}

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="trash-outline"
      tone="danger"
      title={t('account.deletion.title')}
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
