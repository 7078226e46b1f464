import { notificationSchema, type AppNotification } from '@nearlight/common';
import { collection, doc, orderBy, query, updateDoc, type FirestoreError } from 'firebase/firestore';
import { getUserId } from '../../core/authStore';
import { getBackend } from '../../core/backend';
import { selectIsOffline, useDeviceStore } from '../../core/deviceStore';
import { createLiveList } from '../../core/liveList';
import { logError } from '../../core/logError';
import { useNotificationStore } from '../../stores/notifications/notificationStore';
import { getCachedCard, requestProfileCards } from '../../stores/profile/profileCardStore';

export const NOTIFICATION_PAGE_SIZE = 50;

function getNotificationCollection(userId: string) {
  return collection(getBackend().firestore, 'users', userId, 'notifications');
}

/** Newest first. */
export const notificationList = createLiveList({
  name: 'notificationList',
  itemSchema: notificationSchema,
  pageSize: NOTIFICATION_PAGE_SIZE,
  savedCount: NOTIFICATION_PAGE_SIZE,
  createQuery: (userId) => query(getNotificationCollection(userId), orderBy('createdAt', 'desc')),
  getUserIds: ({ actorId }) => [actorId],
  onSnapshot(notifications) {
    writeSeenFlags(({ createdAt }) => createdAt <= useNotificationStore.getState().seenUntil);
    // With the cards in the cache, the screen opens complete, offline too.
    const actorIds = notifications.filter(({ seen }) => !seen).map(({ actorId }) => actorId);
    requestProfileCards(actorIds.filter((actorId) => !getCachedCard(actorId)));
  },
});

export function getUnseenIds(
  notifications = notificationList.useStore.getState().items,
  seenUntil = useNotificationStore.getState().seenUntil,
): string[] {
  return notifications.filter(({ seen, createdAt }) => !seen && createdAt > seenUntil).map(({ id }) => id);
}

/** Offline it writes nothing: a queued write could mark a later notification that has the same id. */
export function writeSeenFlags(predicate: (notification: AppNotification) => boolean): void {
  if (selectIsOffline(useDeviceStore.getState())) return;
  for (const notification of notificationList.useStore.getState().items) {
    if (notification.seen || !predicate(notification)) continue;
    const reference = doc(getNotificationCollection(getUserId()), notification.id);
    updateDoc(reference, { seen: true }).catch((error: FirestoreError) => {
      // A write is denied when a block has just deleted the notification, which leaves nothing to mark.
      if (error.code !== 'permission-denied') logError('Could not mark a notification as seen.', error);
    });
  }
}

export function markAllNotificationsSeen(): void {
  const { seenUntil } = useNotificationStore.getState();
  const newestCreatedAt = notificationList.useStore.getState().items[0]?.createdAt ?? 0;
  if (newestCreatedAt <= seenUntil) return;
  useNotificationStore.setState({ seenUntil: newestCreatedAt });
  writeSeenFlags(() => true);
}
