import {
  HEARTBEAT_INTERVAL_MS,
  profileCardSchema,
  pulseFeedSchema,
  SECOND_MS,
  type PulseFeed,
  type PulseFilters,
  type PulsePage,
} from '@nearlight/common';
import { hasErrorReason, SessionEndedError } from '../../core/apiErrors';
import { callApi } from '../../core/callApi';
import { subscribeToResume } from '../../core/deviceStore';
import { combineSubscriptions, subscribeToDocument, type Unsubscribe } from '../../core/subscriptions';
import { storeProfileCards } from '../../stores/profile/profileCardStore';
import { findPulseCard, selectNextCursor, usePulseStore } from '../../stores/pulse/pulseStore';
import { enqueuePresenceRequest } from './presenceQueue';

const RETRY_DELAY_MS = 30 * SECOND_MS;

export function createSearchKey(cell: string, filters: PulseFilters): string {
  return JSON.stringify([cell, filters]);
}

/** Keeps the object identity of each unchanged card, so that its row does not render again. */
function reuseCards<Page extends PulsePage>(page: Page): Page {
  const cards = page.cards.map((card) => {
    const storedCard = findPulseCard(card.userId);
    return storedCard && JSON.stringify(storedCard) === JSON.stringify(card) ? storedCard : card;
  });
  return { ...page, cards };
}

function cacheProfileCards({ cards }: PulsePage): void {
  storeProfileCards(cards.map((card) => profileCardSchema.parse(card)));
}

async function fetchPage(cursor: string): Promise<PulsePage> {
  const page = await callApi('getPulsePage', { cursor });
  cacheProfileCards(page);
  return reuseCards(page);
}

async function fetchLaterPages(firstPage: PulsePage, pageCount: number): Promise<PulsePage[]> {
  const pages: PulsePage[] = [];
  let cursor = firstPage.nextCursor;
  while (cursor !== null && pages.length < pageCount) {
    const page = await fetchPage(cursor);
    pages.push(page);
    cursor = page.nextCursor;
  }
  return pages;
}

export function storeFeed(feed: PulseFeed): void {
  usePulseStore.setState({ feed: reuseCards(feed) });
}

function getStoredRefreshTime(): number {
  return usePulseStore.getState().feed?.refreshedAt ?? 0;
}

/** Searches again. The later pages of the same search are reloaded too, so that the list keeps its scroll position. */
export async function refreshPulse(cell: string, filters: PulseFilters): Promise<void> {
  const searchKey = createSearchKey(cell, filters);
  const isLatestSearch = () => usePulseStore.getState().searchKey === searchKey;
  usePulseStore.setState({
    ...(isLatestSearch() ? {} : { searchKey, isSearchLoaded: false, laterPages: [] }),
    nextRefreshAt: Date.now() + HEARTBEAT_INTERVAL_MS,
    refreshError: null,
    pageError: null,
  });

  try {
    await enqueuePresenceRequest(async () => {
      if (!isLatestSearch()) return;
      const feed = await callApi('refreshPulse', { cell, filters });
      // The listener may have delivered this feed already, with later edits such as a block.
      if (feed.refreshedAt > getStoredRefreshTime()) storeFeed(feed);
      cacheProfileCards(usePulseStore.getState().feed ?? feed);
      const laterPages = await fetchLaterPages(feed, usePulseStore.getState().laterPages.length);
      if (isLatestSearch()) usePulseStore.setState({ laterPages, isSearchLoaded: true, confirmedAt: Date.now() });
    });
  } catch (error) {
    if (error instanceof SessionEndedError || !isLatestSearch()) return;
    usePulseStore.setState({ refreshError: error, nextRefreshAt: Date.now() + RETRY_DELAY_MS });
  }
}

/** Makes Pulse refresh as soon as it is visible. */
export function invalidatePulse(): void {
  usePulseStore.setState({ nextRefreshAt: 0 });
}

export async function loadNextPage(): Promise<void> {
  const state = usePulseStore.getState();
  if (!state.isSearchLoaded || state.isLoadingPage || selectNextCursor(state) === null) return;
  const isLatestSearch = () => usePulseStore.getState().searchKey === state.searchKey;
  usePulseStore.setState({ isLoadingPage: true, pageError: null });

  try {
    await enqueuePresenceRequest(async () => {
      const cursor = selectNextCursor(usePulseStore.getState());
      if (cursor === null || !isLatestSearch()) return;
      const page = await fetchPage(cursor);
      if (isLatestSearch()) usePulseStore.setState(({ laterPages }) => ({ laterPages: [...laterPages, page] }));
    });
    usePulseStore.setState({ isLoadingPage: false });
  } catch (error) {
    if (error instanceof SessionEndedError) return;
    usePulseStore.setState({ isLoadingPage: false, pageError: isLatestSearch() ? error : null });
    if (hasErrorReason(error, 'pulseCursorExpired')) invalidatePulse();
  }
}

export function startPulseFeedListener(userId: string): Unsubscribe {
  return combineSubscriptions([
    // The server deletes an expired feed. The saved copy stays, marked as stale, until the next refresh.
    subscribeToDocument(`pulseFeeds/${userId}`, pulseFeedSchema, (feed) => {
      if (feed !== null && feed.refreshedAt >= getStoredRefreshTime()) storeFeed(feed);
    }),
    subscribeToResume(invalidatePulse),
  ]);
}
