import { type FirestoreError, type Query } from 'firebase/firestore';
import { getUserId } from './authStore';
import { checkAvailability, isUserAvailable, isUserBlocked, useAvailabilityStore } from './availability';
import { getNow } from './clock';
import { startPolling, subscribeToResume } from './deviceStore';
import { createListStore, EMPTY_LIST_STATE, type ListOptions, type ListState } from './listStore';
import { isSameJson } from './pagedList';
import { startPageListeners } from './pageListeners';
import { combineSubscriptions, logListenerError, type Unsubscribe } from './subscriptions';

interface LiveListOptions<Item> extends ListOptions<Item> {
  pageSize: number;
  /** Receives the signed-in user's id. The list adds the limit. */
  createQuery: (userId: string) => Query;
  /** Keeps the item of an unavailable user, unless the signed-in user has blocked them. */
  isListedWhileUnavailable?: (item: Item) => boolean;
  /** Runs after the state has changed. Both arrays include the items of unavailable users. */
  onSnapshot?: (items: Item[], previousItems: Item[]) => void;
}

/** Creates a list that a Firestore listener keeps current between `start` and the call of its result. */
export function createLiveList<Item>(options: LiveListOptions<Item>) {
  const { itemSchema, pageSize, createQuery, getUserIds = () => [], isListedWhileUnavailable, onSnapshot } = options;
  const useStore = createListStore<Item, ListState<Item>>(options, EMPTY_LIST_STATE);
  let unfilteredItems: Item[] = [];
  /** The items of removeItems that the listener still reports. */
  let removedItems: Item[] = [];
  /** A list reports its end once for each content height, so a call of loadMore during a refresh must not be lost. */
  let isNextPageDue = false;
  let listeners: ReturnType<typeof startPageListeners> | undefined;

  function filterItems(): Item[] {
    return unfilteredItems.filter((item) =>
      getUserIds(item).every((id) => (isListedWhileUnavailable?.(item) ? !isUserBlocked(id) : isUserAvailable(id))),
    );
  }

  /** A restored or reinstated user changes no document of the query, so only a request shows that they are back. */
  function checkUnavailableUsers(): void {
    const userIds = unfilteredItems.flatMap(getUserIds);
    userIds.filter((userId) => !isUserAvailable(userId)).forEach(checkAvailability);
  }

  function storeSnapshot(snapshotItems: Item[], hasMore: boolean): void {
    removedItems = removedItems.filter((removedItem) => snapshotItems.some((item) => isSameJson(item, removedItem)));
    const items = snapshotItems.filter((item) => !removedItems.some((removedItem) => isSameJson(item, removedItem)));
    const previousItems = unfilteredItems;
    unfilteredItems = items;
    useStore.setState({ ...EMPTY_LIST_STATE, items: filterItems(), hasMore, syncedAt: getNow() });

    // The server never announces a block. A user who drops out of the query is the only sign of one.
    const userIds = new Set(items.flatMap(getUserIds));
    const droppedIds = previousItems.flatMap(getUserIds).filter((id) => !userIds.has(id) && isUserAvailable(id));
    droppedIds.forEach(checkAvailability);
    checkUnavailableUsers();
    onSnapshot?.(items, previousItems);
    if (isNextPageDue) loadMore();
  }

  function storeError(error: FirestoreError): void {
    logListenerError(error);
    useStore.setState({ error, isRefreshing: false, isLoadingMore: false });
  }

  /** Starts again from the first page. */
  function refresh(): void {
    listeners?.stop();
    useStore.setState({ items: filterItems(), isRefreshing: true, error: null, hasMore: false, isLoadingMore: false });
    const baseQuery = createQuery(getUserId());
    listeners = startPageListeners({
      baseQuery,
      itemSchema,
      pageSize,
      onItems: storeSnapshot,
      onError: storeError,
      onOverflow: refresh,
    });
  }

  /** Firestore ends a listener at its first error. */
  function retry(): void {
    if (useStore.getState().error !== null) refresh();
  }

  function loadMore(): void {
    const { hasMore, isRefreshing, isLoadingMore, error } = useStore.getState();
    isNextPageDue = isRefreshing;
    if (!hasMore || isLoadingMore || error !== null) return;
    useStore.setState({ isLoadingMore: true });
    listeners?.addNextPage();
  }

  /** Shows a change that the server has confirmed, before the listener reports it. An older snapshot does not undo it. */
  function removeItems(shouldRemove: (item: Item) => boolean): void {
    removedItems.push(...unfilteredItems.filter(shouldRemove));
    unfilteredItems = unfilteredItems.filter((item) => !shouldRemove(item));
    useStore.setState({ items: filterItems() });
  }

  function start(): Unsubscribe {
    unfilteredItems = useStore.getState().items;
    removedItems = [];
    isNextPageDue = false;
    refresh();
    return combineSubscriptions([
      () => listeners?.stop(),
      useAvailabilityStore.subscribe(() => useStore.setState({ items: filterItems() })),
      subscribeToResume(retry),
      subscribeToResume(checkUnavailableUsers),
      startPolling(checkUnavailableUsers),
    ]);
  }

  return { useStore, start, refresh, retry, loadMore, removeItems };
}
