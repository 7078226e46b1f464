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
import { getDocumentsById } from '../core/collections';
import type { RequestContext } from '../core/context';
import { runReadOnlyTransaction } from '../core/transactions';
import { getAvailableAccounts } from '../profile/availableAccounts';
import { getMoments, getReplies, getReplyId, isPublished, type Moment } from './collections';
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

function readPage(context: RequestContext, request: ParsedRequest<'listMoments'>): Promise<ApiResponse<'listMoments'>> {
  const { database, userId } = context;
  const getViewerReplyId = (moment: Moment) => getReplyId({ momentId: moment.id, senderId: userId });

  return runReadOnlyTransaction(database, async (transaction) => {
    const { matches, nextCursor } = await scanMoments(context, transaction, request);
    const authorIds = matches.map(({ moment }) => moment.authorId);
    const replyIds = matches.map(({ moment }) => getViewerReplyId(moment));
    const [authors, viewerReplies] = await Promise.all([
      getAvailableAccounts(context, transaction, userId, authorIds),
      getDocumentsById(transaction, getReplies(database), replyIds),
    ]);
    const moments = matches.flatMap(({ moment, band }) => {
      const author = authors.get(moment.authorId);
      if (author === undefined) return [];
      const viewerReply = viewerReplies.get(getViewerReplyId(moment))?.text ?? null;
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
