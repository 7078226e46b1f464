import type { AppNotification } from '@nearlight/common';
import { useAvailabilityStore } from '../../core/availability';
import { selectUnseenNotifications, unseenNotificationList } from '../../services/notifications/notificationList';
import { useNotificationStore } from '../../stores/notifications/notificationStore';

/** The Sparks button and the Chats tab count these, and one event raises one badge. */
const KINDS_WITH_OWN_BADGE: AppNotification['kind'][] = ['sparkReceived', 'message'];

export function useNotificationBadgeCount(): number {
  const unseenNotifications = selectUnseenNotifications(
    unseenNotificationList.useStore(),
    useNotificationStore(),
    useAvailabilityStore(),
  );
  return unseenNotifications.filter(({ kind }) => !KINDS_WITH_OWN_BADGE.includes(kind)).length;
}
