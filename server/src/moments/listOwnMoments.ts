import type { ApiResponse } from '@nearlight/common';
import type { RequestContext } from '../core/context';
import { runReadOnlyTransaction } from '../core/transactions';
import { getMoments, isPublished } from './collections';
import { createMomentPreview } from './projections';
import { readRepliesPage } from './receivedReplies';

/** Returns the caller's Moments wherever they were posted. The daily limit and the lifetime bound their number. */
export function listOwnMoments(context: RequestContext): Promise<ApiResponse<'listOwnMoments'>> {
  const { database, userId, now } = context;
  const query = getMoments(database)
    .where('authorId', '==', userId)
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc');

  return runReadOnlyTransaction(database, async (transaction) => {
    const { docs } = await transaction.get(query);
    const publishedMoments = docs.map((snapshot) => snapshot.data()).filter((moment) => isPublished(moment, now));
    const moments = await Promise.all(
      publishedMoments.map(async (moment) => ({
        ...createMomentPreview(moment),
        ...(await readRepliesPage(context, transaction, { momentId: moment.id, cursor: null })),
      })),
    );
    return { moments };
  });
}
