import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../shared';

export function BlockedListRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="ban-outline"
      title={t('moderation.blockedList.title')}
      onPress={() => navigation.navigate('BlockedList')}
    />
  );
}

export function EndedConversationsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="flag-outline"
      title={t('moderation.endedConversations.title')}
      subtitle={t('moderation.endedConversations.rowHint')}
      onPress={() => navigation.navigate('EndedConversations')}
    />
  );
}
