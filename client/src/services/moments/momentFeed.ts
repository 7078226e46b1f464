import { MINUTE_MS, type FeedMoment, type MomentsCursor } from '@nearlight/common';
import { callApi } from '../../core/callApi';
import { IDLE_REQUEST, omitExpired, useMomentFeedStore } from '../../stores/moments/momentsStore';
import { fetchForRevision } from './fetchForRevision';

const FEED_MAX_AGE_MS = MINUTE_MS;
/** The server's scan is bounded, so a page can be empty and still have a cursor. */
const MAX_EMPTY_PAGE_COUNT = 3;

const LOADING_REQUEST = { isLoading: true, error: null };

async function fetchNonEmptyPage(cell: string, cursor: MomentsCursor | null) {
  let page = await callApi('listMoments', { cell, cursor });
  for (let count = 1; count < MAX_EMPTY_PAGE_COUNT && page.moments.length === 0 && page.nextCursor; count++) {
    page = await callApi('listMoments', { cell, cursor: page.nextCursor });
  }
  return page;
}

/** An unchanged Moment keeps its object identity, so that its row does not render again. */
function reuseUnchanged(moments: FeedMoment[], previousMoments: FeedMoment[]): FeedMoment[] {
  const previousByJson = new Map(previousMoments.map((moment) => [JSON.stringify(moment), moment]));
  return moments.map((moment) => previousByJson.get(JSON.stringify(moment)) ?? moment);
}

/** Replaces the feed with its first page. A failure is stored, and the feed stays as it was. */
export async function refreshMomentFeed(cell: string): Promise<void> {
  // The object identifies this request: only the latest one may write its result.
  const request = { ...LOADING_REQUEST };
  const isLatest = () => useMomentFeedStore.getState().refreshRequest === request;
  useMomentFeedStore.setState({ refreshRequest: request });
  try {
    const page = await fetchForRevision(useMomentFeedStore, () => fetchNonEmptyPage(cell, null));
    if (!isLatest()) return;
    useMomentFeedStore.setState(({ moments }) => ({
      moments: reuseUnchanged(omitExpired(page.moments), moments),
      refreshedAt: Date.now(),
      cell,
      nextCursor: page.nextCursor,
      refreshRequest: IDLE_REQUEST,
      pageRequest: IDLE_REQUEST,
    }));
  } catch (error) {
    if (isLatest()) useMomentFeedStore.setState({ refreshRequest: { isLoading: false, error } });
  }
}

export function refreshStaleMomentFeed(cell: string): void {
  const { cell: feedCell, refreshedAt, refreshRequest } = useMomentFeedStore.getState();
  const isFresh = feedCell === cell && Date.now() - (refreshedAt ?? 0) < FEED_MAX_AGE_MS;
  if (!isFresh || refreshRequest.error !== null) void refreshMomentFeed(cell);
}

export async function loadOlderMoments(): Promise<void> {
  const { cell, nextCursor, pageRequest } = useMomentFeedStore.getState();
  if (cell === null || nextCursor === null || pageRequest.isLoading) return;
  // A refresh replaces the cursor, and with it the feed that this page belongs to.
  const isLatest = () => useMomentFeedStore.getState().nextCursor === nextCursor;
  useMomentFeedStore.setState({ pageRequest: LOADING_REQUEST });
  try {
    const page = await fetchForRevision(useMomentFeedStore, () => fetchNonEmptyPage(cell, nextCursor));
    if (!isLatest()) return;
    useMomentFeedStore.setState(({ moments }) => ({
      moments: [...moments, ...omitExpired(page.moments)],
      nextCursor: page.nextCursor,
      pageRequest: IDLE_REQUEST,
    }));
  } catch (error) {
    if (isLatest()) useMomentFeedStore.setState({ pageRequest: { isLoading: false, error } });
  }
}
