import { useTranslation } from 'react-i18next';
import { NotificationList } from '../../components/notifications/NotificationList';
import { NotificationPrompt } from '../../components/notifications/NotificationPrompt';
import {
  EmptyState,
  ErrorState,
  IconButton,
  OfflineBanner,
  Screen,
  ScrollScreen,
  SkeletonList,
  StackHeader,
} from '../../components/shared';
import { getErrorText } from '../../core/errorText';
import { useNotificationSections } from '../../hooks/notifications/useNotificationSections';
import { useIsOffline } from '../../hooks/shared/useDevice';
import type { ScreenProps } from '../../navigation/routes';
import { retryNotifications, useNotificationStore } from '../../stores/notifications/notificationStore';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  const items = useNotificationSections();
  const syncedAt = useNotificationStore((state) => state.syncedAt);
  const error = useNotificationStore((state) => state.error);
  const isOffline = useIsOffline();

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

  function renderWithoutList() {
    if (error !== null) return <ErrorState message={getErrorText(error)} onRetry={retryNotifications} />;
    if (syncedAt === null && isOffline) {
      return (
        <EmptyState
          illustration="offline"
          title={t('shared.offlineTitle')}
          message={t('notifications.offlineMessage')}
        />
      );
    }
    if (syncedAt === null) return <SkeletonList />;
    return (
      <>
        {isOffline && <OfflineBanner savedAt={syncedAt} />}
        <NotificationPrompt />
        <EmptyState
          illustration="notifications"
          title={t('notifications.empty.title')}
          message={t('notifications.empty.message')}
          action={{
            label: t('notifications.empty.action'),
            icon: 'sparkles',
            onPress: () => navigation.popTo('Tabs', { screen: 'Moments' }),
          }}
        />
      </>
    );
  }

  if (error !== null || items.length === 0) return <ScrollScreen header={header}>{renderWithoutList()}</ScrollScreen>;
  return (
    <Screen header={header}>
      <NotificationList items={items} />
    </Screen>
  );
}
