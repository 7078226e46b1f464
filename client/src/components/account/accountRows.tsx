import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/shared/useAction';
import { downloadAccountData, type ExportProgress } from '../../services/account/downloadAccountData';
import { FieldError, ListRow } from '../shared';

export function DownloadDataRow() {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const { run, isPending, errorText } = useAction(() => {
    setProgress(null);
    return downloadAccountData(setProgress);
  });

  function getSubtitle() {
    if (!isPending) return t('account.export.subtitle');
    if (progress === null) return t('account.export.preparing');
    return t('account.export.progress', { number: progress.completedCount + 1, total: progress.totalCount });
  }

  return (
    <View>
      <ListRow
        icon="download-outline"
        title={t('account.export.title')}
        subtitle={getSubtitle()}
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
