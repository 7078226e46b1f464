import { NOTIFICATION_LIFETIME_MS, sparkSchema } from '@nearlight/common';
import { collection, orderBy, query, where, type QueryConstraint } from 'firebase/firestore';
import { getBackend } from '../../core/backend';
import { getNow } from '../../core/clock';
import { createLiveList } from '../../core/liveList';

export const SPARK_PAGE_SIZE = 100;

const sparkOptions = { itemSchema: sparkSchema, pageSize: SPARK_PAGE_SIZE, savedCount: SPARK_PAGE_SIZE };

function querySparks(userId: string, ...constraints: QueryConstraint[]) {
  const sparks = collection(getBackend().firestore, 'sparks');
  return query(sparks, where('readerIds', 'array-contains', userId), ...constraints, orderBy('createdAt', 'desc'));
}

/** Pending Sparks only: Ultra first, then newest first. */
export const receivedSparkList = createLiveList({
  ...sparkOptions,
  name: 'receivedSparkList',
  createQuery: (userId) =>
    querySparks(userId, where('toId', '==', userId), where('state', '==', 'pending'), orderBy('ultra', 'desc')),
  getUserIds: ({ fromId }) => [fromId],
});

/** Newest first. */
export const sentSparkList = createLiveList({
  ...sparkOptions,
  name: 'sentSparkList',
  createQuery: (userId) => querySparks(userId, where('fromId', '==', userId)),
  getUserIds: ({ toId }) => [toId],
});

/** The received Sparks of every state that can still have a notification, newest first. It runs only with that screen. */
export const notifiedSparkList = createLiveList({
  ...sparkOptions,
  name: 'notifiedSparkList',
  createQuery: (userId) =>
    querySparks(userId, where('toId', '==', userId), where('createdAt', '>', getNow() - NOTIFICATION_LIFETIME_MS)),
});

export function removeReceivedSpark(sparkId: string): void {
  receivedSparkList.removeItems(({ id }) => id === sparkId);
}
