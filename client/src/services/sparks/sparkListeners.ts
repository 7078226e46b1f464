import { sparkSchema, type Spark } from '@nearlight/common';
import { collection, limit, orderBy, query, where, type QueryConstraint } from 'firebase/firestore';
import { subscribeToResume } from '../../core/deviceStore';
import {
  combineSubscriptions,
  logListenerError,
  subscribeToQuery,
  subscribeWithRestart,
  type Unsubscribe,
} from '../../core/subscriptions';
import { requestProfileCards, useProfileCardStore } from '../../stores/profile/profileCardStore';
import { useSparksStore, type SparkListName } from '../../stores/sparks/sparksStore';
import { getServices } from '../services';

function storeSparks(listName: SparkListName, sparks: Spark[]): void {
  useSparksStore.setState(({ hasMore, queryLimits }) => ({
    [listName]: sparks,
    hasMore: { ...hasMore, [listName]: sparks.length === queryLimits[listName] },
    savedAt: Date.now(),
  }));

  // The Sparks of an unavailable user are not shown, so no row would notice that the user is available again.
  const { entries } = useProfileCardStore.getState();
  const otherUserIds = sparks.map(({ fromId, toId }) => (listName === 'sent' ? toId : fromId));
  requestProfileCards(otherUserIds.filter((userId) => entries[userId]?.card === null));
}

function subscribeToSparks(userId: string, listName: SparkListName, constraints: QueryConstraint[]): Unsubscribe {
  const sparksQuery = query(
    collection(getServices().firestore, 'sparks'),
    where('readerIds', 'array-contains', userId),
    ...constraints,
    orderBy('createdAt', 'desc'),
    limit(useSparksStore.getState().queryLimits[listName]),
  );
  return subscribeToQuery(
    sparksQuery,
    sparkSchema,
    (sparks) => storeSparks(listName, sparks),
    (error) => {
      logListenerError(error);
      useSparksStore.setState({ hasLoadError: true });
    },
  );
}

/** Firestore ends a listener at its first error, so clearing hasLoadError subscribes again. */
function startListListener(userId: string, listName: SparkListName, constraints: QueryConstraint[]): Unsubscribe {
  return subscribeWithRestart(
    useSparksStore,
    (state, previousState) =>
      state.queryLimits[listName] !== previousState.queryLimits[listName] ||
      (previousState.hasLoadError && !state.hasLoadError),
    () => subscribeToSparks(userId, listName, constraints),
  );
}

export function retrySparkListeners(): void {
  useSparksStore.setState({ hasLoadError: false });
}

export function startSparkListeners(userId: string): Unsubscribe {
  retrySparkListeners();
  return combineSubscriptions([
    startListListener(userId, 'sent', [where('fromId', '==', userId)]),
    startListListener(userId, 'received', [
      where('toId', '==', userId),
      where('state', '==', 'pending'),
      orderBy('ultra', 'desc'),
    ]),
    subscribeToResume(retrySparkListeners),
  ]);
}
