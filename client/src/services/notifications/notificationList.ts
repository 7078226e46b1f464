import { hasActor, MAX_BADGE_COUNT, notificationSchema, type AppNotification, type Spark } from '@nearlight/common';
import { collection, doc, orderBy, query, where, writeBatch, type FirestoreError } from 'firebase/firestore';
import { getUserId } from '../../core/authStore';
import { isUserAvailable, useAvailabilityStore } from '../../core/availability';
import { getBackend } from '../../core/backend';
import { selectIsOffline, useDeviceStore } from '../../core/deviceStore';
import { createLiveList } from '../../core/liveList';
import { logError } from '../../core/logError';
import { combineSubscriptions, type Unsubscribe } from '../../core/subscriptions';
import { useNotificationStore } from '../../stores/notifications/notificationStore';
import { getCachedCard, requestProfileCards } from '../../stores/profile/profileCardStore';

export const NOTIFICATION_PAGE_SIZE = 50;

// Security rules may read 20 documents for one batch, and they read the user's document for each write.
const SEEN_BATCH_SIZE = 20;

function getNotificationCollection(userId: string) {
  return collection(getBackend().firestore, 'users', userId, 'notifications');
}

function getActorIds({ kind, actorId }: AppNotification): string[] {
  return hasActor(kind) ? [actorId] : [];
}

/** Newest first. */
export const notificationList = createLiveList({
  name: 'notificationList',
  itemSchema: notificationSchema,
  pageSize: NOTIFICATION_PAGE_SIZE,
  savedCount: NOTIFICATION_PAGE_SIZE,
  createQuery: (userId) => query(getNotificationCollection(userId), orderBy('createdAt', 'desc')),
  getUserIds: getActorIds,
});

/**
 * The notifications with seen=false, also beyond the loaded pages of notificationList. It has no getUserIds, with which
 * each notification that is seen would cause an availability request; selectUnseenNotifications filters instead.
 */
export const unseenNotificationList = createLiveList({
  name: 'unseenNotificationList',
  itemSchema: notificationSchema,
  pageSize: MAX_BADGE_COUNT,
  savedCount: MAX_BADGE_COUNT,
  createQuery: (userId) => query(getNotificationCollection(userId), where('seen', '==', false)),
  onSnapshot(notifications) {
    writePendingSeenFlags();
    // With the cards in the cache, the screen opens complete, offline too.
    requestProfileCards(notifications.flatMap(getActorIds).filter((actorId) => !getCachedCard(actorId)));
  },
});

/** True for a reply that came with one of the pending `sparks`, whose card shows it. */
export function isShownBySpark({ kind, actorId, momentId }: AppNotification, sparks: Spark[]): boolean {
  return kind === 'momentReply' && sparks.some((spark) => spark.fromId === actorId && spark.momentId === momentId);
}

export function isUnseen({ seen, createdAt }: AppNotification, seenUntil: number): boolean {
  return !seen && createdAt > seenUntil;
}

export function selectUnseenNotifications(
  { items } = unseenNotificationList.useStore.getState(),
  { seenUntil } = useNotificationStore.getState(),
  availability = useAvailabilityStore.getState(),
): AppNotification[] {
  return items.filter(
    (item) => isUnseen(item, seenUntil) && getActorIds(item).every((id) => isUserAvailable(id, availability)),
  );
}

/** The SDK evaluates the unseen query again after each commit, so one commit a notification would stall the screen. */
function commitSeenBatch(notifications: AppNotification[]): void {
  const batch = writeBatch(getBackend().firestore);
  for (const { id } of notifications) batch.update(doc(getNotificationCollection(getUserId()), id), { seen: true });
  batch.commit().catch((error: FirestoreError) => {
    // A batch is denied when a block has just deleted one of its notifications. The next snapshot retries the others.
    if (error.code !== 'permission-denied') logError('Could not mark notifications as seen.', error);
  });
}

/** Offline it writes nothing: a queued write could mark a later notification that has the same id. */
export function writeSeenFlags(predicate: (notification: AppNotification) => boolean): void {
  if (selectIsOffline(useDeviceStore.getState())) return;
  const notifications = unseenNotificationList.useStore.getState().items.filter(predicate);
  while (notifications.length > 0) commitSeenBatch(notifications.splice(0, SEEN_BATCH_SIZE));
}

function writePendingSeenFlags(): void {
  writeSeenFlags(({ createdAt }) => createdAt <= useNotificationStore.getState().seenUntil);
}

export function startNotificationLists(): Unsubscribe {
  return combineSubscriptions([
    notificationList.start(),
    unseenNotificationList.start(),
    // After a reconnect, the list's snapshot can arrive while the device still counts as offline.
    useDeviceStore.subscribe((state, previousState) => {
      if (selectIsOffline(previousState) && !selectIsOffline(state)) writePendingSeenFlags();
    }),
  ]);
}

/** Marks the listed notifications as seen, and the older ones that are not loaded. */
export function markAllNotificationsSeen(): void {
  const seenUntil = notificationList.useStore.getState().items[0]?.createdAt ?? 0;
  if (seenUntil <= useNotificationStore.getState().seenUntil) return;
  useNotificationStore.setState({ seenUntil });
  writePendingSeenFlags();
}
