import type { AppNotification, PushData } from '@nearlight/common';
import { useAuthStore } from '../../core/authStore';
import { isUserBlocked, useAvailabilityStore } from '../../core/availability';
import { useDeviceStore } from '../../core/deviceStore';
import { logError } from '../../core/logError';
import { combineSubscriptions, type Unsubscribe } from '../../core/subscriptions';
import { navigationRef } from '../../navigation/navigationRef';
import { useNotificationStore } from '../../stores/notifications/notificationStore';
import { chatList, findChatId } from '../chat/chatList';
import { getServices } from '../services';
import { writeSeenFlags, getUnseenIds, notificationList } from './notificationList';

/** True when the screen in the foreground already shows what the notification is about. */
function isSubjectOnScreen({ kind, actorId, chatId, momentId }: AppNotification | PushData): boolean {
  if (!navigationRef.isReady() || !useDeviceStore.getState().isForeground) return false;
  const route = navigationRef.getCurrentRoute();
  switch (route?.name) {
    case 'Conversation':
      // A Spark that was accepted elsewhere has become this chat.
      return route.params.chatId === (kind === 'sparkReceived' ? findChatId(actorId) : chatId);
    case 'ProfileDetail':
      return route.params.userId === actorId && (kind === 'sparkReceived' || kind === 'nearby');
    case 'OwnMoment':
      return route.params.momentId === momentId && kind === 'momentReply';
    case 'Sparks':
      return kind === 'sparkReceived';
    default:
      return false;
  }
}

function shouldShowBanner(data: PushData): boolean {
  const markedAt = useAvailabilityStore.getState().marks[data.actorId]?.markedAt ?? 0;
  const wasBlockedSince = isUserBlocked(data.actorId) || markedAt >= data.createdAt;
  return data.recipientId === useAuthStore.getState().userId && !wasBlockedSince && !isSubjectOnScreen(data);
}

export function startPushBanners(): Unsubscribe {
  return getServices().push.onReceive(shouldShowBanner);
}

/** Sets the app icon's badge, and removes from the system's list each push that has been seen or withdrawn. */
async function updateSystemNotifications(previousUnseenIds: string[], unseenIds: string[]): Promise<void> {
  const { push } = getServices();
  const clearedIds = previousUnseenIds.filter((id) => !unseenIds.includes(id));
  await push.setBadgeCount(unseenIds.length);
  if (clearedIds.length > 0) await push.dismiss(({ notificationId }) => clearedIds.includes(notificationId));
}

/** Runs while the navigator of an active account is mounted. */
export function startSeenTracking(): Unsubscribe {
  const markOpenSubjectSeen = () => writeSeenFlags(isSubjectOnScreen);
  let unseenIds = getUnseenIds();

  function handleNotificationChange() {
    markOpenSubjectSeen();
    const previousUnseenIds = unseenIds;
    unseenIds = getUnseenIds();
    updateSystemNotifications(previousUnseenIds, unseenIds).catch((error: unknown) =>
      logError('Could not update the system notifications.', error),
    );
  }

  return combineSubscriptions([
    navigationRef.addListener('state', markOpenSubjectSeen),
    useDeviceStore.subscribe(markOpenSubjectSeen),
    chatList.useStore.subscribe(markOpenSubjectSeen),
    useNotificationStore.subscribe(handleNotificationChange),
    notificationList.useStore.subscribe(handleNotificationChange),
  ]);
}
