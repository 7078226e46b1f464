import { countAdvancedFilters } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { requireFeature } from '../billing/requireFeature';
import type { RequestContext } from '../core/context';
import { readRateLimitUsage, recordRateLimitUse, requireWithinRateLimit, type RateLimit } from '../core/rateLimit';
import { createViewer } from '../profile/viewer';
import { readExclusions } from './exclusions';
import { prepareVisit, writeVisit } from './prepareVisit';
import { findCandidates, type Candidate, type SearchCriteria } from './ranking';
import { readIndex } from './searchIndex/readIndex';

export interface SearchResult {
  criteria: SearchCriteria;
  /**
   * Returns everyone in range who meets the criteria according to the index, or only those in `userIds`. In a large city
   * the whole list takes megabytes, so reduce it before the next await.
   */
  listCandidates: (userIds?: ReadonlySet<string | null>) => Candidate[];
  dismissedIds: Set<string>;
}

interface SearchOptions extends Pick<SearchCriteria, 'cell' | 'filters'> {
  rateLimit: RateLimit;
}

/**
 * Searches around `cell`, and passes the result to `serveResult`, which reads and then writes. The same commit counts
 * the request and stores the caller's presence, so a viewer is seen where they look.
 */
export async function runSearch<Response>(
  context: RequestContext,
  { cell, filters, rateLimit }: SearchOptions,
  serveResult: (transaction: Transaction, result: SearchResult) => Promise<Response>,
): Promise<Response> {
  const { database, user, now } = context;
  if (countAdvancedFilters(filters) > 0) requireFeature(context, 'advancedFilters');

  const { response, mergeBlocks } = await database.runTransaction(async (transaction) => {
    // The other reads wait for the first, which starts the transaction. Only prepareVisit has two dependent reads.
    const [visit, usage, { dismissedIds, excludedIds }, index] = await Promise.all([
      prepareVisit(context, transaction, cell),
      readRateLimitUsage(context, transaction, rateLimit, user.id),
      readExclusions(context, transaction),
      readIndex(context, 'present', cell, filters.maxBand),
    ]);
    requireWithinRateLimit(context, usage);

    const criteria = { viewerId: user.id, viewer: createViewer(user, visit.profile), cell, filters };
    const listCandidates: SearchResult['listCandidates'] = (userIds) => {
      const entries = userIds === undefined ? index.entries : index.entries.filter(({ userId }) => userIds.has(userId));
      return findCandidates(entries, criteria, excludedIds, now);
    };
    const response = await serveResult(transaction, { criteria, listCandidates, dismissedIds });
    recordRateLimitUse(context, transaction, usage);
    writeVisit(context, transaction, visit, { lastSearch: { cell, searchedAt: now } });
    return { response, mergeBlocks: index.mergeBlocks };
  });
  await mergeBlocks();
  return response;
}
