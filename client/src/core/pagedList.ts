import { isUserAvailable, trackAvailability, useAvailabilityStore } from './availability';
import { getNow } from './clock';
import { createListStore, EMPTY_LIST_STATE, type ListOptions, type ListState } from './listStore';
import { logUnexpectedError } from './logError';

/** The server's scan is bounded, so a page can be empty and still have a cursor. */
const MAX_EMPTY_PAGE_COUNT = 3;

export interface Page<Item, Cursor> {
  items: Item[];
  nextCursor: Cursor | null;
}

interface PagedListOptions<Item, Query, Cursor> extends ListOptions<Item> {
  name: string;
  getKey: (item: Item) => string;
  fetchPage: (query: Query, cursor: Cursor | null) => Promise<Page<Item, Cursor>>;
  /** Resolves to the keys of those `items` that the server would no longer list. */
  findRemovedKeys?: (items: Item[]) => Promise<string[]>;
  /** True when the items of `previousQuery` may stay on screen until those of `query` arrive. */
  isSimilarQuery?: (query: Query, previousQuery: Query) => boolean;
}

type ItemUpdate<Item> = (items: Item[]) => Item[];

export interface PagedListState<Item, Query, Cursor> extends ListState<Item> {
  /** Undefined before the first request, and so for the saved copy. */
  query: Query | undefined;
  nextCursor: Cursor | null;
  /** True when the list needs a refresh whatever its age. */
  isOutdated: boolean;
  /** The only request whose response may be stored, with the local updates that its response may predate. */
  request: { updates: ItemUpdate<Item>[]; isNextPageDue: boolean } | null;
}

export function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Creates a list that a function serves page by page. `usePagedList` keeps it current while its screen is visible. */
export function createPagedList<Item, Query, Cursor>(options: PagedListOptions<Item, Query, Cursor>) {
  const { getKey, getUserIds = () => [], fetchPage, findRemovedKeys, isSimilarQuery } = options;
  const useStore = createListStore<Item, PagedListState<Item, Query, Cursor>>(options, {
    ...EMPTY_LIST_STATE,
    query: undefined,
    nextCursor: null,
    isOutdated: false,
    request: null,
  });

  /** Removes repeated and unavailable items, and reuses the object of each unchanged one. */
  function normalizeItems(items: Item[]): Item[] {
    const storedByKey = new Map(useStore.getState().items.map((item) => [getKey(item), item]));
    const itemsByKey = new Map<string, Item>();
    for (const item of items) {
      const key = getKey(item);
      if (itemsByKey.has(key) || !getUserIds(item).every((userId) => isUserAvailable(userId))) continue;
      const storedItem = storedByKey.get(key);
      const isUnchanged = storedItem !== undefined && (storedItem === item || isSameJson(storedItem, item));
      itemsByKey.set(key, isUnchanged ? storedItem : item);
    }
    return [...itemsByKey.values()];
  }

  /** Fetches pages from `cursor` until they hold `minItemCount` items. */
  async function fetchPages(query: Query, cursor: Cursor | null, minItemCount: number): Promise<Page<Item, Cursor>> {
    const result: Page<Item, Cursor> = { items: [], nextCursor: cursor };
    let emptyPageCount = 0;
    do {
      const page = await trackAvailability(
        () => fetchPage(query, result.nextCursor),
        ({ items }) => items.flatMap(getUserIds),
      );
      result.items.push(...page.items);
      result.nextCursor = page.nextCursor;
      if (page.items.length === 0) emptyPageCount++;
    } while (result.nextCursor !== null && result.items.length < minItemCount && emptyPageCount < MAX_EMPTY_PAGE_COUNT);
    return result;
  }

  /** Replaces the items, or with a `cursor` appends to them. It supersedes any earlier request. */
  async function loadItems(query: Query, cursor: Cursor | null, minItemCount: number): Promise<void> {
    const isRefreshing = cursor === null;
    const request = { updates: new Array<ItemUpdate<Item>>(), isNextPageDue: false };
    const idleState = { request: null, isRefreshing: false, isLoadingMore: false };
    useStore.setState({ request, query, isRefreshing, isLoadingMore: !isRefreshing, error: null, loadMoreError: null });
    try {
      const { items, nextCursor } = await fetchPages(query, cursor, minItemCount);
      if (useStore.getState().request !== request) return;
      const loadedItems = isRefreshing ? items : [...useStore.getState().items, ...items];
      useStore.setState({
        ...idleState,
        ...(isRefreshing && { syncedAt: getNow() }),
        items: normalizeItems(request.updates.reduce((result, update) => update(result), loadedItems)),
        nextCursor,
        hasMore: nextCursor !== null,
      });
      if (request.isNextPageDue) void loadMore();
    } catch (error) {
      if (useStore.getState().request !== request) return;
      useStore.setState({ ...idleState, ...(isRefreshing ? { error } : { loadMoreError: error }) });
    }
  }

  /** The same query reloads as many items as are listed, which keeps the scroll position. A failure is stored. */
  function refresh(query: Query): Promise<void> {
    const { query: previousQuery, items } = useStore.getState();
    const isSameQuery = isSameJson(query, previousQuery);
    const keepsItems = isSameQuery || previousQuery === undefined || isSimilarQuery?.(query, previousQuery);
    useStore.setState({
      ...(!keepsItems && EMPTY_LIST_STATE),
      ...(!isSameQuery && { nextCursor: null, hasMore: false }),
      isOutdated: false,
    });
    return loadItems(query, null, isSameQuery ? Math.max(1, items.length) : 1);
  }

  async function loadMore(): Promise<void> {
    const { query, nextCursor, request, error, items, isRefreshing } = useStore.getState();
    // A list reports its end once for each content height, which a refresh of the listed items may not change.
    if (request !== null && isRefreshing && items.length > 0) request.isNextPageDue = true;
    if (query === undefined || nextCursor === null || request !== null || error !== null) return;
    await loadItems(query, nextCursor, 1);
  }

  /** Makes the list refresh as soon as its screen is visible. */
  function invalidate(): void {
    useStore.setState({ isOutdated: true });
  }

  /** `update` runs again on a response that is in flight, so it must be idempotent. */
  function updateItems(update: ItemUpdate<Item>): void {
    const { items, request } = useStore.getState();
    request?.updates.push(update);
    const newItems = normalizeItems(update(items));
    const hasChanged = newItems.length !== items.length || newItems.some((item, index) => item !== items[index]);
    if (hasChanged) useStore.setState({ items: newItems });
  }

  function removeItems(shouldRemove: (item: Item) => boolean): void {
    updateItems((items) => items.filter((item) => !shouldRemove(item)));
  }

  /** Removes what the server would no longer list, and moves no other item. */
  async function verifyItems(): Promise<void> {
    const { items, request } = useStore.getState();
    if (findRemovedKeys === undefined || items.length === 0 || request !== null) return;
    try {
      const removedKeys = await findRemovedKeys(items);
      removeItems((item) => removedKeys.includes(getKey(item)));
    } catch (error) {
      logUnexpectedError(`Could not verify the list name=${options.name}.`, error);
    }
  }

  if (options.getUserIds) {
    useAvailabilityStore.subscribe(({ marks }, { marks: previousMarks }) => {
      updateItems((items) => items);
      if (Object.keys(previousMarks).some((userId) => !(userId in marks))) invalidate();
    });
  }

  return { useStore, refresh, retry: invalidate, loadMore, invalidate, updateItems, removeItems, verifyItems };
}

export type PagedList<Item, Query, Cursor> = ReturnType<typeof createPagedList<Item, Query, Cursor>>;
