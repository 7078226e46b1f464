import {
  canDiscoverEachOther,
  MAX_PAGE_MOMENTS_PER_AUTHOR,
  MOMENTS_PAGE_SIZE,
  USER_MOMENTS_PAGE_SIZE,
  type ApiResponse,
  type ParsedRequest,
} from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../core/context';
import { runReadOnlyTransaction } from '../core/transactions';
import { getHiddenUserIds } from '../moderation/hiddenUsers';
import { getAvailableAccounts } from '../profile/availableAccounts';
import { readViewer, type Viewer } from '../profile/viewer';
import { readExclusions } from '../pulse/exclusions';
import { getReplies } from './collections';
import { enforceCellChangeLimit } from './enforceCellChangeLimit';
import { createMomentPreview, createOfflineCard } from './projections';
import { scanMoments, type Scan } from './scanMoments';

type MomentsPage = ApiResponse<'listMoments'>;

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

async function readPage(
  context: RequestContext,
  transaction: Transaction,
  viewer: Viewer,
  scan: Scan,
): Promise<MomentsPage> {
  const { matches, nextCursor } = await scanMoments(context, transaction, scan);
  const viewerReplies = await readViewerReplies(
    context,
    transaction,
    matches.map(({ moment }) => moment.id),
  );
  const moments = matches.map(({ moment, band, author }) => ({
    ...createMomentPreview(moment),
    author: createOfflineCard(context, viewer, author),
    band,
    viewerReply: viewerReplies.get(moment.id) ?? null,
  }));
  return { moments, nextCursor };
}

export async function listMoments(
  context: RequestContext,
  request: ParsedRequest<'listMoments'>,
): Promise<MomentsPage> {
  const [page] = await Promise.all([
    runReadOnlyTransaction(context.database, async (transaction) => {
      const [viewer, excludedIds] = await Promise.all([
        readViewer(context, transaction),
        getHiddenUserIds(context, transaction, context.userId),
      ]);
      return readPage(context, transaction, viewer, {
        ...request,
        pageSize: MOMENTS_PAGE_SIZE,
        maxCountPerAuthor: MAX_PAGE_MOMENTS_PER_AUTHOR,
        excludedIds,
      });
    }),
    enforceCellChangeLimit(context, request.cell),
  ]);
  return page;
}

/** Unlike a search it lists an invisible author, whose absence here and presence in the feed would reveal the setting. */
export async function listPulseMoments(
  context: RequestContext,
  { cell }: ParsedRequest<'listPulseMoments'>,
): Promise<ApiResponse<'listPulseMoments'>> {
  await enforceCellChangeLimit(context, cell);
  return runReadOnlyTransaction(context.database, async (transaction) => {
    const [viewer, { excludedIds }] = await Promise.all([
      readViewer(context, transaction),
      readExclusions(context, transaction),
    ]);
    return readPage(context, transaction, viewer, {
      cell,
      cursor: null,
      pageSize: MOMENTS_PAGE_SIZE,
      maxCountPerAuthor: 1,
      excludedIds,
      shouldListAuthor: ({ profile }) => canDiscoverEachOther(viewer, profile),
    });
  });
}

export async function listUserMoments(
  context: RequestContext,
  { userId: authorId, cell, cursor }: ParsedRequest<'listUserMoments'>,
): Promise<MomentsPage> {
  await enforceCellChangeLimit(context, cell);
  return runReadOnlyTransaction(context.database, async (transaction) => {
    const [viewer, authors] = await Promise.all([
      readViewer(context, transaction),
      getAvailableAccounts(context, transaction, context.userId, [authorId]),
    ]);
    // Without this check, a cursor would tell a block from a deletion.
    if (authors.size === 0) return { moments: [], nextCursor: null };
    const pageSize = USER_MOMENTS_PAGE_SIZE;
    const scan = { cell, cursor, authorId, pageSize, maxCountPerAuthor: pageSize, excludedIds: new Set<string>() };
    const { moments, nextCursor } = await readPage(context, transaction, viewer, scan);
    return { moments: moments.map((moment) => ({ ...moment, band: null })), nextCursor };
  });
}
