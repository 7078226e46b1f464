import {
  countSchema,
  nearbyCardSchema,
  profileCardSchema,
  pulseFeedSchema,
  type DistanceBand,
  type PulseFeed,
  type PulseFilters,
  type PulsePage,
} from '@nearlight/common';
import type * as z from 'zod';
import { hasErrorReason } from '../../core/apiErrors';
import { checkAvailability } from '../../core/availability';
import { callApi } from '../../core/callApi';
import { subscribeToResume } from '../../core/deviceStore';
import { createPagedList, type Page } from '../../core/pagedList';
import { combineSubscriptions, subscribeToDocument, type Unsubscribe } from '../../core/subscriptions';
import { storeProfileCards } from '../../stores/profile/profileCardStore';
import { usePulseStore } from '../../stores/pulse/pulseStore';
import { findUndiscoverableIds, isAdjacentCell } from './discovery';
import { enqueuePresenceRequest } from './presenceQueue';

const MAX_SAVED_CARD_COUNT = 60;

const pulseItemSchema = nearbyCardSchema.extend({ pageIndex: countSchema.default(0) });

export type PulseItem = z.infer<typeof pulseItemSchema>;

export interface PulseQuery {
  cell: string;
  filters: PulseFilters;
}

interface PulseCursor {
  cursor: string;
  pageIndex: number;
}

function convertPage({ cards, nextCursor }: PulsePage, pageIndex: number): Page<PulseItem, PulseCursor> {
  return {
    items: cards.map((card) => ({ ...card, pageIndex })),
    nextCursor: nextCursor === null ? null : { cursor: nextCursor, pageIndex: pageIndex + 1 },
  };
}

async function fetchFeed(query: PulseQuery): Promise<PulseFeed> {
  const feed = await callApi('refreshPulse', query);
  // The listener may have delivered this feed already, with later edits such as a block.
  const storedFeed = usePulseStore.getState().feed;
  if (storedFeed?.refreshedAt === feed.refreshedAt) return storedFeed;
  usePulseStore.setState({ feed });
  return feed;
}

async function fetchLaterPage(cursor: string): Promise<PulsePage> {
  try {
    return await callApi('getPulsePage', { cursor });
  } catch (error) {
    if (hasErrorReason(error, 'pulseCursorExpired')) pulseList.invalidate();
    throw error;
  }
}

export const pulseList = createPagedList<PulseItem, PulseQuery, PulseCursor>({
  name: 'pulseList',
  itemSchema: pulseItemSchema,
  savedCount: MAX_SAVED_CARD_COUNT,
  getKey: ({ userId }) => userId,
  getUserIds: ({ userId }) => [userId],
  isSimilarQuery: (query, previousQuery) => isAdjacentCell(query.cell, previousQuery.cell),
  async fetchPage(query, cursor) {
    const page = await enqueuePresenceRequest<PulsePage>(() =>
      cursor === null ? fetchFeed(query) : fetchLaterPage(cursor.cursor),
    );
    storeProfileCards(page.cards.map((card) => profileCardSchema.parse(card)));
    return convertPage(page, cursor?.pageIndex ?? 0);
  },
  // The listener keeps the first page current.
  findRemovedKeys: (items) =>
    findUndiscoverableIds(items.filter(({ pageIndex }) => pageIndex > 0).map(({ userId }) => userId)),
});

/** The band in the saved Pulse list, for a screen that was opened without one. */
export function getSavedBand(userId: string): DistanceBand | null {
  return pulseList.useStore.getState().items.find((item) => item.userId === userId)?.band ?? null;
}

/** Reads the feed when it runs, since the list repeats it on a response that may be newer. */
function replaceFirstPage(items: PulseItem[]): PulseItem[] {
  const { feed } = usePulseStore.getState();
  return feed === null ? items : [...convertPage(feed, 0).items, ...items.filter(({ pageIndex }) => pageIndex > 0)];
}

export function storeFeed(feed: PulseFeed): void {
  const previousFeed = usePulseStore.getState().feed;
  if (feed.refreshedAt < (previousFeed?.refreshedAt ?? 0)) return;
  usePulseStore.setState({ feed });
  // An empty list that has not loaded belongs to another area than this feed may.
  if (pulseList.useStore.getState().syncedAt !== null) pulseList.updateItems(replaceFirstPage);
  // Within one search a card drops out only when its user leaves, which can be a block.
  if (feed.refreshedAt !== previousFeed?.refreshedAt) return;
  previousFeed.userIds.filter((userId) => !feed.userIds.includes(userId)).forEach(checkAvailability);
}

export function startPulseFeedListener(userId: string): Unsubscribe {
  return combineSubscriptions([
    // The server deletes an expired feed. The saved copy stays, marked as stale, until the next refresh.
    subscribeToDocument(`pulseFeeds/${userId}`, pulseFeedSchema, (feed) => feed && storeFeed(feed)),
    subscribeToResume(pulseList.invalidate),
    pulseList.useStore.subscribe(({ query, isRefreshing, error }, previousState) => {
      const hasSucceeded = previousState.isRefreshing && !isRefreshing && error === null;
      if (hasSucceeded && query !== undefined) usePulseStore.setState({ loadedFilters: query.filters });
    }),
  ]);
}
