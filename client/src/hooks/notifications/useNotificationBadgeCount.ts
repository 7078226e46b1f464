import type { AppNotification } from '@nearlight/common';
import { useAvailabilityStore } from '../../core/availability';
import {
  isShownBySpark,
  selectUnseenNotifications,
  unseenNotificationList,
} from '../../services/notifications/notificationList';
import { receivedSparkList } from '../../services/sparks/sparkLists';
import { useNotificationStore } from '../../stores/notifications/notificationStore';

/** The Sparks button and the Chats tab count these, and one event raises one badge. */
const KINDS_WITH_OWN_BADGE: AppNotification['kind'][] = ['sparkReceived', 'message'];

export function useNotificationBadgeCount(): number {
  const unseenNotifications = selectUnseenNotifications(
    unseenNotificationList.useStore(),
    useNotificationStore(),
    useAvailabilityStore(),
  );
  const sparks = receivedSparkList.useStore(({ items }) => items);
  return unseenNotifications.filter(
    (item) => !KINDS_WITH_OWN_BADGE.includes(item.kind) && !isShownBySpark(item, sparks),
  ).length;
}
