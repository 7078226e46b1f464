import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnseenIds } from '../../hooks/notifications/useNotificationSections';
import { IconButton } from '../shared';

export function NotificationsButton({ variant }: { variant?: 'muted' | 'onHero' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unseenCount = useUnseenIds().length;

  return (
    <IconButton
      icon="notifications-outline"
      label={t('notifications.title')}
      variant={variant}
      badgeCount={unseenCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
