import { MAX_QUERY_LIMIT } from '@nearlight/common';
import {
  endAt,
  limit,
  onSnapshotsInSync,
  query,
  startAfter,
  type FirestoreError,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import type * as z from 'zod';
import { subscribeToQuery, type Unsubscribe } from './subscriptions';

interface PageListenerOptions<Item> {
  baseQuery: Query;
  itemSchema: z.ZodType<Item>;
  pageSize: number;
  /** Receives the items of all pages. */
  onItems: (items: Item[], hasMore: boolean) => void;
  onError: (error: FirestoreError) => void;
  /** A page has grown to MAX_QUERY_LIMIT, so items can be missing after it. */
  onOverflow: () => void;
}

interface ListenedPage<Item> {
  /** The base query from the page's first document on. */
  query: Query;
  result?: { items: Item[]; snapshot: QuerySnapshot };
  unsubscribe?: Unsubscribe;
}

/** Listens to a query with one listener a page. Each page but the last ends at a fixed document, so none leaves a gap. */
export function startPageListeners<Item>({
  baseQuery,
  itemSchema,
  pageSize,
  onItems,
  onError,
  onOverflow,
}: PageListenerOptions<Item>) {
  const pages: ListenedPage<Item>[] = [];
  let hasChanged = false;

  function listenToPage(page: ListenedPage<Item>, pageQuery: Query): void {
    function storeResult(items: Item[], snapshot: QuerySnapshot) {
      page.result = { items, snapshot };
      hasChanged = true;
    }
    page.unsubscribe?.();
    page.unsubscribe = subscribeToQuery(pageQuery, itemSchema, storeResult, onError);
  }

  function addPage(pageQuery: Query): void {
    const page = { query: pageQuery };
    pages.push(page);
    listenToPage(page, query(pageQuery, limit(pageSize)));
  }

  // An item that moves between pages changes two listeners, and must not be reported as missing in between.
  const unsubscribeFromSync = onSnapshotsInSync(baseQuery.firestore, () => {
    const results = pages.flatMap(({ result }) => result ?? []);
    if (!hasChanged || results.length < pages.length) return;
    hasChanged = false;
    if (results.some(({ snapshot }) => snapshot.size === MAX_QUERY_LIMIT)) return onOverflow();
    onItems(
      results.flatMap(({ items }) => items),
      results.at(-1)?.snapshot.size === pageSize,
    );
  });
  addPage(baseQuery);

  return {
    addNextPage(): void {
      const lastPage = pages.at(-1);
      const lastDocument = lastPage?.result?.snapshot.docs.at(-1);
      if (lastPage === undefined || lastDocument === undefined) return;
      listenToPage(lastPage, query(lastPage.query, endAt(lastDocument), limit(MAX_QUERY_LIMIT)));
      addPage(query(baseQuery, startAfter(lastDocument)));
    },
    stop(): void {
      unsubscribeFromSync();
      pages.forEach((page) => page.unsubscribe?.());
    },
  };
}
