import {
  getDistanceBand,
  getNearbyAreaIds,
  matchesFilters,
  PULSE_FEED_LIFETIME_MS,
  PULSE_PAGE_SIZE,
  type NearbyCard,
} from '@nearlight/common';
import { getDocumentsById } from '../core/collections';
import type { RequestContext } from '../core/context';
import { type Account } from '../profile/availableAccounts';
import { createProfileCard } from '../profile/createProfileCard';
import { getPresences, getPulseFeeds, type Presence } from './collections';
import { readArrival } from './readArrival';
import { writeFeedCards } from './removeCard';
import { isPositionAfter } from './searchOrder';

export const MAX_VIEWERS_EXAMINED = 50;
export const MAX_FEEDS_UPDATED = 20;

/** An arrival evicts no card, which keeps the feed's cursor valid. The next refresh restores the page size. */
const MAX_FEED_CARD_COUNT = PULSE_PAGE_SIZE + 10;

async function findViewers({ database, now }: RequestContext, cell: string): Promise<Presence[]> {
  const { docs } = await getPresences(database)
    .where('areaId', 'in', getNearbyAreaIds(cell))
    .where('feedSearch.refreshedAt', '>', now - PULSE_FEED_LIFETIME_MS)
    .orderBy('feedSearch.refreshedAt', 'desc')
    .limit(MAX_VIEWERS_EXAMINED)
    .get();
  return docs.map((snapshot) => snapshot.data());
}

/** Returns the card if the viewer's last search would have put it on the first page, else null. */
function createCardForViewer(account: Account, cell: string, viewer: Presence, now: number): NearbyCard | null {
  const { feedSearch } = viewer;
  const band = feedSearch ? getDistanceBand(feedSearch.cell, cell) : null;
  if (!feedSearch || band === null) return null;

  const card = { ...createProfileCard(account, { viewer, lastActiveAt: now, now }), band };
  const isOnLaterPage = feedSearch.position !== null && isPositionAfter(card, feedSearch.position, viewer.userId);
  return !isOnLaterPage && matchesFilters(card, feedSearch.filters) ? card : null;
}

/** Adds the caller to a bounded number of unexpired feeds. Other viewers find the caller at their next refresh. */
export async function addCardToFeeds(context: RequestContext, cell: string): Promise<void> {
  const { database, userId, now } = context;
  const viewers = (await findViewers(context, cell)).filter((viewer) => viewer.userId !== userId);
  if (viewers.length === 0) return;

  await database.runTransaction(async (transaction) => {
    const arrival = await readArrival(context, transaction);
    if (arrival === null) return;
    const { account, hiddenUserIds } = arrival;

    const updates = viewers
      .filter((viewer) => !hiddenUserIds.has(viewer.userId))
      .flatMap((viewer) => {
        const card = createCardForViewer(account, cell, viewer, now);
        return card === null ? [] : [{ viewer, card }];
      })
      .slice(0, MAX_FEEDS_UPDATED);
    const viewerIds = updates.map(({ viewer }) => viewer.userId);
    const feeds = await getDocumentsById(transaction, getPulseFeeds(database), viewerIds);

    for (const { viewer, card } of updates) {
      const feed = feeds.get(viewer.userId);
      // A different refreshedAt means that a newer search has replaced the one that the card was matched against.
      if (feed === undefined || feed.refreshedAt !== viewer.feedSearch?.refreshedAt) continue;
      const cards = [...feed.cards.filter((other) => other.userId !== userId), card];
      if (cards.length > MAX_FEED_CARD_COUNT) continue;
      writeFeedCards(transaction, getPulseFeeds(database).doc(viewer.userId), cards);
    }
  });
}
