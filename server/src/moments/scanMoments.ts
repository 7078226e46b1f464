import {
  getDistanceBand,
  getNearbyAreaIds,
  MOMENTS_PAGE_SIZE,
  type DistanceBand,
  type MomentsCursor,
} from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../core/context';
import { getActiveAccounts, type Account } from '../profile/availableAccounts';
import { getMoments, isPublished, type Moment } from './collections';
import { createMomentsCursor, queryNewestMoments } from './momentQueries';

/** More than one user can have posted, so that nobody can fill a scan alone. */
export const MAX_SCAN_COUNT = 8 * MOMENTS_PAGE_SIZE;

export interface Scan {
  cell: string;
  cursor: MomentsCursor | null;
  pageSize: number;
  maxCountPerAuthor: number;
  excludedIds: Set<string>;
  /** Omits the authors that it rejects. */
  shouldListAuthor?: (author: Account) => boolean;
  /** Restricts the scan to one author. */
  authorId?: string;
}

export interface MomentMatch {
  moment: Moment;
  band: DistanceBand;
  author: Account;
}

/** Stops at a full page or after MAX_SCAN_COUNT documents, so a page can be short and still have a cursor. */
export async function scanMoments(
  context: RequestContext,
  transaction: Transaction,
  scan: Scan,
): Promise<{ matches: MomentMatch[]; nextCursor: MomentsCursor | null }> {
  const { database, now } = context;
  const { cell, pageSize, maxCountPerAuthor, excludedIds, shouldListAuthor = () => true, authorId } = scan;
  const nearbyMoments = getMoments(database).where('areaId', 'in', getNearbyAreaIds(cell));
  const moments = authorId === undefined ? nearbyMoments : nearbyMoments.where('authorId', '==', authorId);
  // The areas cover about 1.6 times the range, so one batch usually fills a page.
  const batchSize = 2 * pageSize;
  const authorsById = new Map<string, Account | undefined>();
  const matches: MomentMatch[] = [];
  let nextCursor = scan.cursor;

  function getBand(moment: Moment): DistanceBand | null {
    const isListable = isPublished(moment, now) && !excludedIds.has(moment.authorId);
    return isListable ? getDistanceBand(cell, moment.cell) : null;
  }

  /** Reads only as many authors as the page has room for. */
  async function readNextAuthors(remainingMoments: Moment[]): Promise<void> {
    const candidates = remainingMoments
      .filter((moment) => getBand(moment) !== null)
      .slice(0, pageSize - matches.length);
    const authorIds = candidates.map((moment) => moment.authorId).filter((id) => !authorsById.has(id));
    const accounts = await getActiveAccounts(context, transaction, authorIds);
    authorIds.forEach((id) => authorsById.set(id, accounts.get(id)));
  }

  for (let scanCount = 0; scanCount < MAX_SCAN_COUNT; scanCount += batchSize) {
    const { docs } = await transaction.get(queryNewestMoments(moments, now, nextCursor).limit(batchSize));
    const batch = docs.map((snapshot) => snapshot.data());
    for (const [index, moment] of batch.entries()) {
      if (matches.length === pageSize) return { matches, nextCursor };
      nextCursor = createMomentsCursor(moment);
      const band = getBand(moment);
      if (band === null) continue;
      if (!authorsById.has(moment.authorId)) await readNextAuthors(batch.slice(index));
      const author = authorsById.get(moment.authorId);
      const listedCount = matches.filter((match) => match.author === author).length;
      if (author !== undefined && shouldListAuthor(author) && listedCount < maxCountPerAuthor)
        matches.push({ moment, band, author });
    }
    if (batch.length < batchSize) return { matches, nextCursor: null };
    if (matches.length === pageSize) break;
  }
  return { matches, nextCursor };
}
