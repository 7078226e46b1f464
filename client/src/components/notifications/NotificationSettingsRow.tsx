import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../shared';

export function NotificationSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="notifications-outline"
      title={t('notifications.title')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
