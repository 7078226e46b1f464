import { timestampSchema } from '@nearlight/common';
import * as z from 'zod';
import { create } from 'zustand';
import { createAccountStore } from './accountStore';
import { createLenientArraySchema } from './savedState';

/** The state of a live list and of a paged list. */
export interface ListState<Item> {
  /** Without the items of unavailable users. An unchanged item keeps its object identity. */
  items: Item[];
  /** When the server last confirmed `items`. Null until it has. */
  syncedAt: number | null;
  isRefreshing: boolean;
  /** Why `items` may be out of date. */
  error: unknown;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMoreError: unknown;
}

/** What ListNotice, ListPlaceholder and ListFooter need of either list. */
export interface List {
  useStore: <Value>(select: (state: ListState<unknown>) => Value) => Value;
  retry: () => void;
  loadMore: () => void;
}

export interface ListOptions<Item> {
  /** The account store's name. Omit it for a list that lives only as long as its screen. */
  name?: string;
  itemSchema: z.ZodType<Item>;
  /** How many items are saved on the device. */
  savedCount?: number;
  /** An item is listed only while each of these users is available. */
  getUserIds?: (item: Item) => string[];
}

export const EMPTY_LIST_STATE: ListState<never> = {
  items: [],
  syncedAt: null,
  isRefreshing: false,
  error: null,
  hasMore: false,
  isLoadingMore: false,
  loadMoreError: null,
};

export function createListStore<Item, State extends ListState<Item>>(
  { name, itemSchema, savedCount }: ListOptions<Item>,
  initialState: State,
) {
  if (name === undefined) return create(() => initialState);
  const schema = z.object({ items: createLenientArraySchema(itemSchema), syncedAt: timestampSchema.nullable() });
  return createAccountStore<State, z.infer<typeof schema>>({
    name,
    initialState,
    schema: savedCount === undefined ? undefined : schema,
    selectSavedState: ({ items, syncedAt }) => ({ items: items.slice(0, savedCount), syncedAt }),
  });
}
