import { sparkSchema } from '@nearlight/common';
import { collection, limit, orderBy, query, where, type QueryConstraint } from 'firebase/firestore';
import { useSparksStore } from '../../stores/sparksStore';
import { logError } from '../logError';
import { getServices } from '../services';
import { combineSubscriptions, subscribeToQuery, type Unsubscribe } from '../subscriptions';

// Further received Sparks move up as these are answered or expire.
const MAX_LISTED_SPARK_COUNT = 100;

function subscribeToSparks(userId: string, list: 'received' | 'sent', constraints: QueryConstraint[]): Unsubscribe {
  const sparksQuery = query(
    collection(getServices().firestore, 'sparks'),
    where('readerIds', 'array-contains', userId),
    ...constraints,
    orderBy('createdAt', 'desc'),
    limit(MAX_LISTED_SPARK_COUNT),
  );
  return subscribeToQuery(
    sparksQuery,
    sparkSchema,
    (sparks) => useSparksStore.setState({ [list]: sparks, savedAt: Date.now() }),
    (error) => {
      if (error.code !== 'permission-denied') logError(`The listener of list=${list} failed.`, error);
      useSparksStore.setState({ hasLoadError: true });
    },
  );
}

function subscribeToInbox(userId: string): Unsubscribe {
  return combineSubscriptions([
    subscribeToSparks(userId, 'sent', [where('fromId', '==', userId)]),
    subscribeToSparks(userId, 'received', [
      where('toId', '==', userId),
      where('state', '==', 'pending'),
      orderBy('ultra', 'desc'),
    ]),
  ]);
}

export function retrySparkListeners(): void {
  useSparksStore.setState({ hasLoadError: false });
}

/** Firestore ends a listener at its first error, so clearing hasLoadError subscribes again. */
export function startSparkListeners(userId: string): Unsubscribe {
  retrySparkListeners();
  let unsubscribe = subscribeToInbox(userId);
  const stopWatchingErrors = useSparksStore.subscribe((state, previousState) => {
    if (state.hasLoadError || !previousState.hasLoadError) return;
    unsubscribe();
    unsubscribe = subscribeToInbox(userId);
  });
  return combineSubscriptions([stopWatchingErrors, () => unsubscribe()]);
}
