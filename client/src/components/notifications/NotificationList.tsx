import { hasSparkAction } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NotificationListItem } from '../../hooks/notifications/useNotificationSections';
import { notificationList } from '../../services/notifications/notificationList';
import { notifiedSparkList } from '../../services/sparks/sparkLists';
import { ScreenList, SectionTitle, useTabBarInset, ListNotice } from '../shared';
import { SparkExplainer } from '../sparks/SparkExplainer';
import { NotificationPrompt } from './NotificationPrompt';
import { NotificationRow } from './NotificationRow';

function loadMore(): void {
  notificationList.loadMore();
  notifiedSparkList.loadMore();
}

export function NotificationList({ items }: { items: NotificationListItem[] }) {
  const { t } = useTranslation();
  // Leaves room for the toast that follows a Spark from the last row.
  const paddingBottom = useTabBarInset();
  const hasSparkButton = items.some((item) => item.type === 'notification' && hasSparkAction(item.notification.kind));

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
      renderItem={renderItem}
      onEndReached={loadMore}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <>
          <ListNotice list={notificationList} className="mx-5 mb-2 mt-1" />
          {hasSparkButton && <SparkExplainer isInitiallyVisible className="mx-5 mb-2 mt-1" />}
        </>
      }
    />
  );
}
