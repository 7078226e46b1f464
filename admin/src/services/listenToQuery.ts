import { MAX_QUERY_LIMIT } from '@nearlight/common';
import {
  limit,
  onSnapshot,
  query,
  startAfter,
  type FirestoreError,
  type Query,
  type QueryDocumentSnapshot,
  type Unsubscribe,
} from 'firebase/firestore';

interface QueryResult {
  snapshots: QueryDocumentSnapshot[];
  isFromCache: boolean;
}

/** Listens to the first `count` documents of `baseQuery`. The rules limit a query's size, so it chains listeners. */
export function listenToQuery(
  baseQuery: Query,
  count: number,
  onResult: (result: QueryResult) => void,
  onError: (error: FirestoreError) => void,
): Unsubscribe {
  const pageSize = Math.min(count, MAX_QUERY_LIMIT);
  let unsubscribeFromRemainder: Unsubscribe | undefined;

  const unsubscribeFromPage = onSnapshot(
    query(baseQuery, limit(pageSize)),
    { includeMetadataChanges: true },
    ({ docs, metadata }) => {
      unsubscribeFromRemainder?.();
      const lastSnapshot = docs[pageSize - 1];
      if (lastSnapshot === undefined || pageSize === count) {
        onResult({ snapshots: docs, isFromCache: metadata.fromCache });
        return;
      }
      unsubscribeFromRemainder = listenToQuery(
        query(baseQuery, startAfter(lastSnapshot)),
        count - pageSize,
        ({ snapshots, isFromCache }) => onResult({ snapshots: [...docs, ...snapshots], isFromCache }),
        onError,
      );
    },
    onError,
  );

  return () => {
    unsubscribeFromPage();
    unsubscribeFromRemainder?.();
  };
}
