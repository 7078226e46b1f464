import { useTranslation } from 'react-i18next';
import { NotificationList } from '../../components/notifications/NotificationList';
import { NotificationPrompt } from '../../components/notifications/NotificationPrompt';
import {
  EmptyState,
  IconButton,
  Screen,
  ScrollScreen,
  StackHeader,
  ListNotice,
  ListPlaceholder,
} from '../../components/shared';
import { MOMENT_ICON } from '../../constants/icons';
import { useNotificationSections } from '../../hooks/notifications/useNotificationSections';
import type { ScreenProps } from '../../navigation/routes';
import { notificationList } from '../../services/notifications/notificationList';
import { openMomentComposer } from '../../stores/moments/momentSheetStore';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  const items = useNotificationSections();

  const header = (
    <StackHeader
      title={t('notifications.title')}
      actions={
        <IconButton
          icon="options-outline"
          label={t('notifications.settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    />
  );

  if (items.length === 0) {
    return (
      <ScrollScreen header={header}>
        <ListNotice list={notificationList} />
        <ListPlaceholder list={notificationList} className="">
          <NotificationPrompt />
          <EmptyState
            illustration="notifications"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
            action={{
              label: t('notifications.empty.action'),
              icon: MOMENT_ICON,
              onPress: openMomentComposer,
            }}
          />
        </ListPlaceholder>
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <NotificationList items={items} />
    </Screen>
  );
}
