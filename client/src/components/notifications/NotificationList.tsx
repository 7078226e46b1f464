import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NotificationListItem } from '../../hooks/notifications/useNotificationSections';
import { useIsOffline } from '../../hooks/shared/useDevice';
import { loadMoreNotifications, useNotificationStore } from '../../stores/notifications/notificationStore';
import { OfflineBanner, ScreenList, SectionTitle, useTabBarInset } from '../shared';
import { NotificationPrompt } from './NotificationPrompt';
import { NotificationRow } from './NotificationRow';

// With the default, a notification that arrives at the top would be inserted above the viewport.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 120 };

export function NotificationList({ items }: { items: NotificationListItem[] }) {
  const { t } = useTranslation();
  const syncedAt = useNotificationStore((state) => state.syncedAt);
  const isOffline = useIsOffline();
  // Leaves room for the toast that follows a Spark from the last row.
  const paddingBottom = useTabBarInset();

  function renderItem({ item }: { item: NotificationListItem }) {
    switch (item.type) {
      case 'section':
        return <SectionTitle title={t(`notifications.sections.${item.id}`)} className="px-5 pb-3 pt-1.5" />;
      case 'prompt':
        return <NotificationPrompt className="mx-5 mb-3 mt-1" />;
      case 'notification':
        return (
          <View className="px-5 pb-3">
            <NotificationRow notification={item.notification} isNew={item.isNew} />
          </View>
        );
    }
  }

  return (
    <ScreenList
      data={items}
      keyExtractor={({ id }) => id}
      getItemType={(item) => (item.type === 'notification' ? item.notification.kind : item.type)}
      renderItem={renderItem}
      onEndReached={loadMoreNotifications}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={isOffline ? <OfflineBanner savedAt={syncedAt} className="mx-5 mb-2 mt-1" /> : null}
    />
  );
}
