import type { AppNotification, PushData } from '@nearlight/common';
import { useAuthStore } from '../../core/authStore';
import { isUserBlocked, useAvailabilityStore } from '../../core/availability';
import { useDeviceStore } from '../../core/deviceStore';
import { combineSubscriptions, type Unsubscribe } from '../../core/subscriptions';
import { navigationRef } from '../../navigation/navigationRef';
import { useNotificationStore } from '../../stores/notifications/notificationStore';
import { chatList, findChatId } from '../chat/chatList';
import { getServices } from '../services';
import { notificationList, unseenNotificationList, writeSeenFlags } from './notificationList';

function getForegroundRoute() {
  return navigationRef.isReady() && useDeviceStore.getState().isForeground
    ? navigationRef.getCurrentRoute()
    : undefined;
}

/** True when the screen in the foreground already shows what the notification is about. */
function isSubjectOnScreen({ kind, actorId, chatId, momentId }: AppNotification | PushData): boolean {
  const route = getForegroundRoute();
  switch (route?.name) {
    case 'Conversation':
      // A Spark that was accepted elsewhere has become this chat.
      return route.params.chatId === (kind === 'sparkReceived' ? findChatId(actorId) : chatId);
    case 'ProfileDetail':
      return route.params.userId === actorId && (kind === 'sparkReceived' || kind === 'nearby');
    case 'OwnMoment':
      return route.params.momentId === momentId && kind === 'momentReply';
    case 'OwnMoments':
      return kind === 'momentHidden';
    case 'Sparks':
      return kind === 'sparkReceived';
    default:
      return false;
  }
}

/** True when the push's notification is known to have been seen, or its actor to have become unavailable since. */
export function isPushWithdrawn({ notificationId, actorId, createdAt }: PushData): boolean {
  const notification = notificationList.useStore.getState().items.find(({ id }) => id === notificationId);
  // A later message of a chat replaces the notification, so a seen one can be older than the push.
  const isSeen = notification?.seen === true && notification.createdAt >= createdAt;
  const markedAt = useAvailabilityStore.getState().marks[actorId]?.markedAt ?? 0;
  return isSeen || isUserBlocked(actorId) || createdAt <= Math.max(markedAt, useNotificationStore.getState().seenUntil);
}

function shouldShowBanner(data: PushData): boolean {
  const isListOnScreen = getForegroundRoute()?.name === 'Notifications';
  const isForOpenAccount = data.recipientId === useAuthStore.getState().userId;
  return isForOpenAccount && !isListOnScreen && !isSubjectOnScreen(data) && !isPushWithdrawn(data);
}

export function startPushBanners(): Unsubscribe {
  return getServices().push.onReceive(shouldShowBanner);
}

/** Marks a notification as seen while its subject is on screen. Needs the navigator of an active account. */
export function startSeenTracking(): Unsubscribe {
  const markOpenSubjectSeen = () => writeSeenFlags(isSubjectOnScreen);
  return combineSubscriptions([
    navigationRef.addListener('state', markOpenSubjectSeen),
    useDeviceStore.subscribe(markOpenSubjectSeen),
    chatList.useStore.subscribe(markOpenSubjectSeen),
    unseenNotificationList.useStore.subscribe(markOpenSubjectSeen),
  ]);
}
