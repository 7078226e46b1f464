import { OWN_MOMENTS_PAGE_SIZE, type ApiResponse, type ParsedRequest } from '@nearlight/common';
import type { RequestContext } from '../core/context';
import { runReadOnlyTransaction } from '../core/transactions';
import { getMoments } from './collections';
import { createMomentsCursor, queryNewestMoments } from './momentQueries';
import { createMomentPreview } from './projections';
import { readRepliesPage } from './receivedReplies';

/** Returns the caller's Moments wherever they were posted, hidden ones included. */
export function listOwnMoments(
  context: RequestContext,
  { cursor }: ParsedRequest<'listOwnMoments'>,
): Promise<ApiResponse<'listOwnMoments'>> {
  const { database, userId, now } = context;
  const query = queryNewestMoments(getMoments(database).where('authorId', '==', userId), now, cursor);

  return runReadOnlyTransaction(database, async (transaction) => {
    // The extra document shows whether another page exists.
    const { docs } = await transaction.get(query.limit(OWN_MOMENTS_PAGE_SIZE + 1));
    const page = docs.slice(0, OWN_MOMENTS_PAGE_SIZE).map((snapshot) => snapshot.data());
    const lastMoment = docs.length > OWN_MOMENTS_PAGE_SIZE ? page.at(-1) : undefined;
    const moments = await Promise.all(
      page.map(async (moment) => ({
        ...createMomentPreview(moment),
        ...(await readRepliesPage(context, transaction, { momentId: moment.id, cursor: null })),
        isHidden: moment.moderationState === 'hidden',
      })),
    );
    return { moments, nextCursor: lastMoment === undefined ? null : createMomentsCursor(lastMoment) };
  });
}
