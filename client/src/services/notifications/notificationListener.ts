import { notificationSchema, type AppNotification } from '@nearlight/common';
import { collection, doc, limit, orderBy, query, updateDoc, type FirestoreError } from 'firebase/firestore';
import { getUserId } from '../../core/authStore';
import { selectIsOffline, subscribeToResume, useDeviceStore } from '../../core/deviceStore';
import { logError } from '../../core/logError';
import {
  combineSubscriptions,
  isErrorCleared,
  logListenerError,
  subscribeToQuery,
  subscribeWithRestart,
  type Unsubscribe,
} from '../../core/subscriptions';
import { retryNotifications, useNotificationStore } from '../../stores/notifications/notificationStore';
import { requestProfileCards, useProfileCardStore } from '../../stores/profile/profileCardStore';
import { getServices } from '../services';

function getNotificationCollection(userId: string) {
  return collection(getServices().firestore, 'users', userId, 'notifications');
}

/** Offline it writes nothing: a queued write could mark a later notification that has the same id. */
export function writeSeenFlags(predicate: (notification: AppNotification) => boolean): void {
  if (selectIsOffline(useDeviceStore.getState())) return;
  for (const notification of useNotificationStore.getState().notifications) {
    if (notification.seen || !predicate(notification)) continue;
    const reference = doc(getNotificationCollection(getUserId()), notification.id);
    updateDoc(reference, { seen: true }).catch((error: FirestoreError) => {
      // A write is denied when a block has just deleted the notification, which leaves nothing to mark.
      if (error.code !== 'permission-denied') logError('Could not mark a notification as seen.', error);
    });
  }
}

export function markAllNotificationsSeen(): void {
  const { notifications, seenUntil } = useNotificationStore.getState();
  const newestCreatedAt = notifications[0]?.createdAt ?? 0;
  if (newestCreatedAt <= seenUntil) return;
  useNotificationStore.setState({ seenUntil: newestCreatedAt });
  writeSeenFlags(() => true);
}

function storeNotifications(notifications: AppNotification[]): void {
  const { queryLimit, seenUntil } = useNotificationStore.getState();
  const { entries } = useProfileCardStore.getState();
  // A suspension leaves its user's notifications stored. One that is newer than the card shows that they are back.
  const isActorAvailable = ({ actorId, createdAt }: AppNotification) =>
    entries[actorId]?.card !== null || entries[actorId].fetchedAt < createdAt;
  const listedNotifications = notifications.filter(isActorAvailable);

  useNotificationStore.setState({
    notifications: listedNotifications,
    hasMore: notifications.length === queryLimit,
    syncedAt: Date.now(),
  });
  writeSeenFlags(({ createdAt }) => createdAt <= seenUntil);
  // With the cards in the cache, the screen opens complete, offline too.
  const userIds = listedNotifications.filter(({ seen }) => !seen).map(({ actorId }) => actorId);
  requestProfileCards(
    userIds.filter((userId) => !entries[userId]?.card),
    0,
  );
}

function subscribeToNotifications(userId: string): Unsubscribe {
  const { queryLimit } = useNotificationStore.getState();
  return subscribeToQuery(
    query(getNotificationCollection(userId), orderBy('createdAt', 'desc'), limit(queryLimit)),
    notificationSchema,
    storeNotifications,
    (error) => {
      logListenerError(error);
      useNotificationStore.setState({ error });
    },
  );
}

export function startNotificationListener(userId: string): Unsubscribe {
  retryNotifications();
  return combineSubscriptions([
    subscribeWithRestart(
      useNotificationStore,
      (state, previousState) => state.queryLimit !== previousState.queryLimit || isErrorCleared(state, previousState),
      () => subscribeToNotifications(userId),
    ),
    subscribeToResume(retryNotifications),
  ]);
}
