import {
  ApiError,
  PULSE_FEED_LIFETIME_MS,
  PULSE_PAGE_SIZE,
  type ParsedRequest,
  type PulsePage,
} from '@nearlight/common';
import type { RequestContext } from '../core/context';
import { getPulseSearches, type PulseSearch } from './collections';
import { fillWithCards, loadNearbyCards } from './nearbyCards';
import { rankCandidates, type Candidate } from './ranking';
import { PULSE_PAGE_RATE_LIMIT } from './rateLimits';
import { runSearch, type SearchResult } from './runSearch';

/** A search stores this many ranked ids, and as many again whenever paging nears their end. */
export const RANKING_BATCH_SIZE = 10 * PULSE_PAGE_SIZE;

/** Paging ends here. Each id is stored twice, in a document of at most 1 MiB. */
const MAX_RANKED_COUNT = 9000;

const CURSOR_PATTERN = /^(?<searchId>[\w-]+)_(?<offset>\d{1,5})$/;

type Ranking = Pick<PulseSearch, 'rankedIds' | 'hasUnrankedUsers'>;

/** Returns the cursor of the page that starts at `offset`, or null when the search has no more users. */
export function createNextCursor(search: Ranking & Pick<PulseSearch, 'id'>, offset: number): string | null {
  return offset < search.rankedIds.length || search.hasUnrankedUsers ? `${search.id}_${offset}` : null;
}

export function isSearchCurrent(search: PulseSearch, now: number): boolean {
  return search.refreshedAt > now - PULSE_FEED_LIFETIME_MS;
}

function requireSearch(search: PulseSearch | undefined, searchId: string | undefined, now: number): PulseSearch {
  if (search !== undefined && search.id === searchId && isSearchCurrent(search, now)) return search;
  throw new ApiError('pulseCursorExpired', "cursor does not belong to the caller's current search.");
}

/** Appends the best unranked candidates if few ids follow `offset`. Stored ids keep their offsets. */
function extendRanking(
  { userId, now }: RequestContext,
  { rankedIds, hasUnrankedUsers, servedIds }: PulseSearch,
  listCandidates: SearchResult['listCandidates'],
  offset: number,
): Ranking {
  if (!hasUnrankedUsers || rankedIds.length - offset >= 2 * PULSE_PAGE_SIZE) return { rankedIds, hasUnrankedUsers };
  const listedIds = new Set([...rankedIds, ...servedIds]);
  const unranked = listCandidates().filter((candidate) => !listedIds.has(candidate.userId));
  const newIds = rankCandidates(unranked, RANKING_BATCH_SIZE, userId, now).map((candidate) => candidate.userId);
  return {
    rankedIds: [...rankedIds, ...newIds],
    hasUnrankedUsers: unranked.length > newIds.length && rankedIds.length + newIds.length < MAX_RANKED_COUNT,
  };
}

/** Keeps the stored order, and omits the users who have since left or been excluded. */
export async function getPulsePage(
  context: RequestContext,
  { cursor }: ParsedRequest<'getPulsePage'>,
): Promise<PulsePage> {
  const { database, userId, now } = context;
  const cursorParts = CURSOR_PATTERN.exec(cursor)?.groups;
  const offset = Number(cursorParts?.offset);
  const reference = getPulseSearches(database).doc(userId);
  const { cell, filters } = requireSearch((await reference.get()).data(), cursorParts?.searchId, now);

  return runSearch(
    context,
    { cell, filters, rateLimit: PULSE_PAGE_RATE_LIMIT },
    async (transaction, { criteria, listCandidates }) => {
      const search = requireSearch((await transaction.get(reference)).data(), cursorParts?.searchId, now);
      const ranking = extendRanking(context, search, listCandidates, offset);
      const remainingIds = ranking.rankedIds.slice(offset);
      const candidatesById = new Map<string | null, Candidate>(
        listCandidates(new Set(remainingIds)).map((candidate) => [candidate.userId, candidate]),
      );
      const { cards, examinedCount } = await fillWithCards(remainingIds, PULSE_PAGE_SIZE, (userIds) =>
        loadNearbyCards(
          context,
          transaction,
          criteria,
          userIds.flatMap((id) => candidatesById.get(id) ?? []),
        ),
      );

      const servedIds = [...new Set([...search.servedIds, ...cards.map((card) => card.userId)])];
      transaction.update(reference, { ...ranking, servedIds });
      return { cards, nextCursor: createNextCursor({ ...ranking, id: search.id }, offset + examinedCount) };
    },
  );
}
