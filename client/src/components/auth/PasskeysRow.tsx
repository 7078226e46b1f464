import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../shared';

export function PasskeysRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow icon="finger-print" title={t('auth.passkeys.title')} onPress={() => navigation.navigate('Passkeys')} />
  );
}
