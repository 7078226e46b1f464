import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NearbyAlertOffer } from '../../components/notifications/NearbyAlertOffer';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { PushOffBanner } from '../../components/notifications/PushOffBanner';
import {
  EmptyState,
  ErrorState,
  IconButton,
  OfflineBanner,
  Screen,
  SectionTitle,
  Skeleton,
  SkeletonList,
  StackHeader,
  useTabBarInset,
} from '../../components/shared';
import { useIsOffline } from '../../hooks/useDevice';
import { useNotificationSections, type NotificationListItem } from '../../hooks/useNotificationSections';
import { getErrorText } from '../../locales/errorText';
import type { ScreenProps } from '../../navigation/routes';
import { loadMoreNotifications, retryNotifications, useNotificationStore } from '../../stores/notificationStore';
import { useSessionStore } from '../../stores/sessionStore';

// With the default, a notification that arrives at the top would be inserted above the viewport.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 120 };

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  const items = useNotificationSections();
  const syncedAt = useNotificationStore((state) => state.syncedAt);
  const error = useNotificationStore((state) => state.error);
  const isNearbyOfferOpen = useSessionStore(({ preferences }) => preferences.notifyNearby === null);
  const isOffline = useIsOffline();
  // Toasts appear at the height of the tab bar.
  const paddingBottom = useTabBarInset();
  const hasLoaded = syncedAt !== null && error === null;

  function renderItem({ item }: { item: NotificationListItem }) {
    if (item.type === 'section')
      return <SectionTitle title={t(`notifications.sections.${item.id}`)} className="px-5 pb-3 pt-1" />;
    return (
      <View className="px-5 pb-3">
        <NotificationRow notification={item.notification} isNew={item.isNew} />
      </View>
    );
  }

  function renderEmptyState() {
    if (error !== null) return <ErrorState message={getErrorText(error)} onRetry={retryNotifications} />;
    if (hasLoaded) {
      return (
        <EmptyState
          illustration="notifications"
          isCompact={isNearbyOfferOpen}
          title={t('notifications.empty.title')}
          message={t('notifications.empty.message')}
          action={{
            label: t('notifications.empty.action'),
            icon: 'sparkles',
            onPress: () => navigation.popTo('Tabs', { screen: 'Moments' }),
          }}
        />
      );
    }
    if (isOffline) {
      return (
        <EmptyState
          illustration="offline"
          title={t('shared.offlineTitle')}
          message={t('notifications.offlineMessage')}
        />
      );
    }
    return (
      <View className="px-5">
        <SkeletonList>
          <Skeleton className="ml-[60px] h-9 w-28" />
        </SkeletonList>
      </View>
    );
  }

  const settingsButton = (
    <IconButton
      icon="options-outline"
      label={t('notifications.settings.title')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );

  return (
    <Screen header={<StackHeader title={t('notifications.title')} actions={settingsButton} />}>
      <FlashList
        data={error === null ? items : []}
        keyExtractor={({ id }) => id}
        getItemType={(item) => (item.type === 'section' ? item.type : item.notification.kind)}
        renderItem={renderItem}
        onEndReached={loadMoreNotifications}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={{ paddingBottom }}
        ListEmptyComponent={renderEmptyState()}
        ListHeaderComponent={
          hasLoaded ? (
            <View className="gap-3 px-5 pb-2 pt-1">
              {isOffline ? <OfflineBanner savedAt={syncedAt} /> : <PushOffBanner />}
              {isNearbyOfferOpen && <NearbyAlertOffer />}
            </View>
          ) : null
        }
      />
    </Screen>
  );
}
