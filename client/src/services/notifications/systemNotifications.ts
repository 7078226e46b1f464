import type { PushData } from '@nearlight/common';
import { useAvailabilityStore } from '../../core/availability';
import { subscribeToResume } from '../../core/deviceStore';
import { logError } from '../../core/logError';
import { combineSubscriptions, type Unsubscribe } from '../../core/subscriptions';
import { useNotificationStore } from '../../stores/notifications/notificationStore';
import { getServices } from '../services';
import { notificationList, selectUnseenNotifications, unseenNotificationList } from './notificationList';
import { isPushWithdrawn } from './pushPresentation';

function updateSystemNotifications(shouldDismiss: (data: PushData) => boolean): void {
  const { push } = getServices();
  Promise.all([push.setBadgeCount(selectUnseenNotifications().length), push.dismiss(shouldDismiss)]).catch(
    (error: unknown) => logError('Could not update the system notifications.', error),
  );
}

/** A snapshot from the server also shows which notifications were seen or deleted while the app was not running. */
function applyUnseenSnapshot(): void {
  const { items, hasMore } = unseenNotificationList.useStore.getState();
  const unseenIds = new Set(items.map(({ id }) => id));
  updateSystemNotifications((data) => isPushWithdrawn(data) || (!hasMore && !unseenIds.has(data.notificationId)));
}

/** Keeps the app icon's badge and the system's list of pushes equal to the unseen notifications. */
export function startSystemNotificationSync(): Unsubscribe {
  // Until the next snapshot, a push that is missing from the list can be a new one.
  const dismissWithdrawnPushes = () => updateSystemNotifications(isPushWithdrawn);
  const { syncedAt, isRefreshing, error } = unseenNotificationList.useStore.getState();
  if (syncedAt !== null && !isRefreshing && error === null) applyUnseenSnapshot();

  return combineSubscriptions([
    unseenNotificationList.useStore.subscribe((state, previousState) => {
      if (state.syncedAt !== null && state.syncedAt !== previousState.syncedAt) applyUnseenSnapshot();
      else dismissWithdrawnPushes();
    }),
    notificationList.useStore.subscribe(dismissWithdrawnPushes),
    useNotificationStore.subscribe(dismissWithdrawnPushes),
    useAvailabilityStore.subscribe(dismissWithdrawnPushes),
    subscribeToResume(dismissWithdrawnPushes),
  ]);
}
