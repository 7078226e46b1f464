import {
  getDistanceBand,
  getNearbyAreaIds,
  MOMENTS_PAGE_SIZE,
  type ApiResponse,
  type DistanceBand,
  type MomentsCursor,
  type ParsedRequest,
} from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../core/context';
import { runReadOnlyTransaction } from '../core/transactions';
import { getAvailableAccounts } from '../profile/availableAccounts';
import { getMoments, getReplies, isPublished, type Moment } from './collections';
import { enforceCellChangeLimit } from './enforceCellChangeLimit';
import { createMomentPreview, createOfflineCard } from './projections';

// The areas cover about 1.6 times the range, so one batch usually fills a page.
const SCAN_BATCH_SIZE = 2 * MOMENTS_PAGE_SIZE;
export const MAX_SCAN_COUNT = 4 * SCAN_BATCH_SIZE;

interface ScanResult {
  matches: { moment: Moment; band: DistanceBand }[];
  nextCursor: MomentsCursor | null;
}

/** Stops at a full page or after MAX_SCAN_COUNT documents, so a page can be short and still have a cursor. */
async function scanMoments(
  { database, now }: RequestContext,
  transaction: Transaction,
  { cell, cursor }: ParsedRequest<'listMoments'>,
): Promise<ScanResult> {
  // Every Moment has the same lifetime, so the latest expiry is the newest Moment.
  const query = getMoments(database)
    .where('areaId', 'in', getNearbyAreaIds(cell))
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .orderBy('tieBreaker', 'desc')
    .limit(SCAN_BATCH_SIZE);
  const matches: ScanResult['matches'] = [];
  let nextCursor = cursor;

  for (let scanCount = 0; scanCount < MAX_SCAN_COUNT; scanCount += SCAN_BATCH_SIZE) {
    const batch = await transaction.get(
      nextCursor === null ? query : query.startAfter(nextCursor.expiresAt, nextCursor.tieBreaker),
    );
    for (const snapshot of batch.docs) {
      if (matches.length === MOMENTS_PAGE_SIZE) return { matches, nextCursor };
      const moment = snapshot.data();
      const band = getDistanceBand(cell, moment.cell);
      if (band !== null && isPublished(moment, now)) matches.push({ moment, band });
      nextCursor = { expiresAt: moment.expiresAt, tieBreaker: moment.tieBreaker };
    }
    if (batch.size < SCAN_BATCH_SIZE) return { matches, nextCursor: null };
    if (matches.length === MOMENTS_PAGE_SIZE) break;
  }
  return { matches, nextCursor };
}

/** Returns the caller's reply texts by Moment id. Unlike reads by id, a query is not billed for a missing reply. */
async function readViewerReplies(
  { database, userId }: RequestContext,
  transaction: Transaction,
  momentIds: string[],
): Promise<Map<string, string>> {
  if (momentIds.length === 0) return new Map();
  const query = getReplies(database).where('senderId', '==', userId).where('momentId', 'in', momentIds);
  const replies = (await transaction.get(query)).docs.map((snapshot) => snapshot.data());
  return new Map(replies.map(({ momentId, text }) => [momentId, text]));
}

function readPage(context: RequestContext, request: ParsedRequest<'listMoments'>): Promise<ApiResponse<'listMoments'>> {
  const { database, userId } = context;
  return runReadOnlyTransaction(database, async (transaction) => {
    const { matches, nextCursor } = await scanMoments(context, transaction, request);
    const authorIds = matches.map(({ moment }) => moment.authorId);
    const momentIds = matches.map(({ moment }) => moment.id);
    const [authors, viewerReplies] = await Promise.all([
      getAvailableAccounts(context, transaction, userId, authorIds),
      readViewerReplies(context, transaction, momentIds),
    ]);
    const moments = matches.flatMap(({ moment, band }) => {
      const author = authors.get(moment.authorId);
      if (author === undefined) return [];
      const viewerReply = viewerReplies.get(moment.id) ?? null;
      return { ...createMomentPreview(moment), author: createOfflineCard(context, author), band, viewerReply };
    });
    return { moments, nextCursor };
  });
}

export async function listMoments(
  context: RequestContext,
  request: ParsedRequest<'listMoments'>,
): Promise<ApiResponse<'listMoments'>> {
  const [page] = await Promise.all([readPage(context, request), enforceCellChangeLimit(context, request.cell)]);
  return page;
}
