import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNotificationBadgeCount } from '../../hooks/notifications/useNotificationBadgeCount';
import { IconButton } from '../shared';

export function NotificationsButton({ variant }: { variant?: 'muted' | 'onHero' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const badgeCount = useNotificationBadgeCount();

  return (
    <IconButton
      icon="notifications-outline"
      label={t('notifications.title')}
      variant={variant}
      badgeCount={badgeCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
