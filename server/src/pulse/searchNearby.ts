import { DISTANCE_BANDS, getCellIdsInBand, matchesFilters, PULSE_PAGE_SIZE, type NearbyCard } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../core/context';
import { getHiddenUserIds } from '../moderation/hiddenUsers';
import type { Presence, PulseSearch, SearchPosition } from './collections';
import { readDismissedIds } from './dismissals';
import { loadNearbyCards, type Candidate } from './loadNearbyCards';
import { readSparseRegion, selectPresences } from './readSparseRegion';
import { scanPresences } from './scanPresences';
import { getRemainingRanges } from './searchOrder';

/** With the queries already under way, the page's 60 account reads and the wrapper, a call stays within 300 reads. */
const MAX_SCAN_READ_COUNT = 170;

/** The first band whose cells exceed one query. */
const FIRST_WIDE_BAND = 10;

async function findCandidates(
  context: RequestContext,
  { cell, filters, position }: PulseSearch,
  hiddenUserIds: Promise<Set<string>>,
): Promise<{ candidates: Candidate[]; lastPosition: SearchPosition | null }> {
  const candidates: Candidate[] = [];
  let mismatchCount = 0;
  let readCount = 0;
  let sparsePresences: Presence[] | null | undefined;
  const control = {
    // Each mismatch enlarges the next query, so that a narrow filter does not take one round trip per presence.
    getBatchSize: () => Math.min(PULSE_PAGE_SIZE, PULSE_PAGE_SIZE - candidates.length + mismatchCount),
    onRead: (count: number) => (readCount += count),
  };

  for (const band of DISTANCE_BANDS) {
    if (band < (position?.band ?? 0) || band > filters.maxBand) continue;
    if (band >= FIRST_WIDE_BAND && sparsePresences === undefined)
      sparsePresences = await readSparseRegion(context, cell);
    const cells = getCellIdsInBand(cell, band);
    const ranges = getRemainingRanges(context.userId, position?.band === band ? position.userId : undefined);
    const presences = sparsePresences
      ? selectPresences(sparsePresences, cells, ranges)
      : scanPresences(context, cells, ranges, control);

    for await (const presence of presences) {
      if (!matchesFilters({ ...presence, band }, filters)) mismatchCount++;
      else if (!(await hiddenUserIds).has(presence.userId)) candidates.push({ presence, band });

      if (candidates.length === PULSE_PAGE_SIZE || readCount >= MAX_SCAN_READ_COUNT) {
        return { candidates, lastPosition: { band, userId: presence.userId } };
      }
    }
  }
  return { candidates, lastPosition: null };
}

/**
 * Walks the bands outward from `search.position` and returns one page. Blocks and the chosen accounts are read in
 * `transaction`. Presences are not, so that a search never delays a heartbeat. `lastPosition` is null at the end.
 */
export async function searchNearby(
  context: RequestContext,
  transaction: Transaction,
  search: PulseSearch,
): Promise<{ cards: NearbyCard[]; lastPosition: SearchPosition | null }> {
  // The first query does not wait for the blocks, which only filter its results.
  const hiddenUserIds = Promise.all([
    getHiddenUserIds(context, transaction, context.userId),
    readDismissedIds(context, transaction, context.userId),
  ]).then(([hiddenIds, dismissedIds]) => new Set([...hiddenIds, ...dismissedIds]));
  const [{ candidates, lastPosition }] = await Promise.all([
    findCandidates(context, search, hiddenUserIds),
    hiddenUserIds,
  ]);
  const cards = await loadNearbyCards(context, transaction, candidates);
  return { cards: cards.filter((card) => matchesFilters(card, search.filters)), lastPosition };
}
