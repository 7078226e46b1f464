import {
  getAreaId,
  getDistanceBand,
  PULSE_FEED_LIFETIME_MS,
  PULSE_PAGE_SIZE,
  type NearbyCard,
} from '@nearlight/common';
import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { RequestContext } from '../core/context';
import { runReadOnlyTransaction } from '../core/transactions';
import { getHiddenUserIds } from '../moderation/hiddenUsers';
import { getActiveAccounts, type Account } from '../profile/availableAccounts';
import { getPulseFeeds, getPulseSearches, type PulseSearch } from './collections';
import { commitUnlessChanged } from './commitUnlessChanged';
import { createNearbyCard } from './nearbyCards';
import { removeCardFromAllFeeds } from './removeCard';
import { getRegionId } from './searchIndex/regions';

const SEARCHES_PER_QUERY = 5;
export const MAX_FEEDS_EXAMINED = 30;
const MAX_QUEUED_ARRIVAL_COUNT = 3;

type SearchSnapshot = QueryDocumentSnapshot<PulseSearch>;

type AdditionResult = 'added' | 'skipped' | 'conflict';

function createCardForSearch(
  { userId, now }: RequestContext,
  account: Account,
  cell: string,
  search: PulseSearch,
): NearbyCard | null {
  const band = getDistanceBand(search.cell, cell);
  if (band === null || [search.viewerId, ...search.feedUserIds, ...search.excludedIds].includes(userId)) return null;
  return createNearbyCard(account, { band, activeAt: now }, search, now);
}

/** Takes no lock. The precondition fails if a refresh, a block, a dismissal or another arrival has changed the feed. */
async function addCard(
  { database }: RequestContext,
  snapshot: SearchSnapshot,
  card: NearbyCard,
): Promise<AdditionResult> {
  const addUserId = FieldValue.arrayUnion(card.userId);
  const isFull = snapshot.data().feedUserIds.length + 1 >= PULSE_PAGE_SIZE;
  const searchChanges = { feedUserIds: addUserId, servedIds: addUserId, ...(isFull && { openAreaIds: [] }) };
  const batch = database
    .batch()
    .update(snapshot.ref, searchChanges, { lastUpdateTime: snapshot.updateTime })
    .update(getPulseFeeds(database).doc(snapshot.id), { cards: FieldValue.arrayUnion(card), userIds: addUserId });
  return (await commitUnlessChanged(batch)) ? 'added' : 'conflict';
}

async function addCards(
  context: RequestContext,
  account: Account,
  cell: string,
  snapshots: SearchSnapshot[],
): Promise<AdditionResult[]> {
  const additions = snapshots.flatMap((snapshot) => {
    const card = createCardForSearch(context, account, cell, snapshot.data());
    return card === null ? [] : [{ snapshot, card }];
  });
  if (additions.length === 0) return [];
  // Read after the searches: an earlier block is in this set, and a later one fails the precondition.
  const hiddenUserIds = await runReadOnlyTransaction(context.database, (transaction) =>
    getHiddenUserIds(context, transaction, context.userId),
  );
  return Promise.all(
    additions.map(({ snapshot, card }) =>
      hiddenUserIds.has(snapshot.id) ? 'skipped' : addCard(context, snapshot, card),
    ),
  );
}

/** A request that hid the caller may have cleared the feeds just before a card was added. */
async function removeCardsIfHidden(context: RequestContext): Promise<void> {
  const { database, userId } = context;
  const accounts = await runReadOnlyTransaction(database, (transaction) =>
    getActiveAccounts(context, transaction, [userId]),
  );
  if (accounts.get(userId)?.settings.invisible !== false) await removeCardFromAllFeeds(context, userId);
}

/** Stops at the first conflict, which shows that another request is adding to the same feeds. */
async function addToOpenFeeds(context: RequestContext, account: Account, cell: string): Promise<void> {
  const query = getPulseSearches(context.database)
    .where('openAreaIds', 'array-contains', getAreaId(cell))
    .where('refreshedAt', '>', context.now - PULSE_FEED_LIFETIME_MS)
    .orderBy('refreshedAt', 'desc')
    .limit(SEARCHES_PER_QUERY);
  let lastSnapshot: SearchSnapshot | undefined;
  let hasAddedCard = false;

  for (let examinedCount = 0; examinedCount < MAX_FEEDS_EXAMINED; examinedCount += SEARCHES_PER_QUERY) {
    const { docs } = await (lastSnapshot === undefined ? query : query.startAfter(lastSnapshot)).get();
    const results = await addCards(context, account, cell, docs);
    hasAddedCard ||= results.includes('added');
    lastSnapshot = docs[SEARCHES_PER_QUERY - 1];
    if (lastSnapshot === undefined || results.includes('conflict')) break;
  }
  if (hasAddedCard) await removeCardsIfHidden(context);
}

/** By region id: the arrivals that this process is adding to feeds, one after another. */
const arrivalQueues = new Map<string, Promise<void>[]>();

/**
 * Adds the caller's card to the nearby feeds that are not full, latest first. Concurrent arrivals would only conflict,
 * so they take turns, and those of a crowd are dropped. A viewer finds every user at their next refresh.
 */
export async function addCardToFeeds(context: RequestContext, account: Account, cell: string): Promise<void> {
  const regionId = getRegionId(cell);
  const queue = arrivalQueues.get(regionId) ?? [];
  if (queue.length >= MAX_QUEUED_ARRIVAL_COUNT) return;

  const addition = Promise.allSettled(queue).then(() => addToOpenFeeds(context, account, cell));
  queue.push(addition);
  arrivalQueues.set(regionId, queue);
  try {
    await addition;
  } finally {
    queue.splice(queue.indexOf(addition), 1);
    if (queue.length === 0) arrivalQueues.delete(regionId);
  }
}
