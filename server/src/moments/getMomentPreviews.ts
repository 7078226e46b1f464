import type { ApiResponse, ParsedRequest } from '@nearlight/common';
import { getDocumentsById } from '../core/collections';
import type { RequestContext } from '../core/context';
import { runReadOnlyTransaction } from '../core/transactions';
import { getAvailableAccounts } from '../profile/availableAccounts';
import { getMoments, isPublished } from './collections';
import { createMomentPreview } from './projections';

/** A preview has no band and no range check, either of which would locate a Moment by id. */
export function getMomentPreviews(
  context: RequestContext,
  { momentIds }: ParsedRequest<'getMomentPreviews'>,
): Promise<ApiResponse<'getMomentPreviews'>> {
  const { database, userId, now } = context;
  return runReadOnlyTransaction(database, async (transaction) => {
    const storedMoments = await getDocumentsById(transaction, getMoments(database), momentIds);
    const moments = [...storedMoments.values()].filter((moment) => isPublished(moment, now));
    const authorIds = moments.map((moment) => moment.authorId);
    const authors = await getAvailableAccounts(context, transaction, userId, authorIds);
    return { moments: moments.filter((moment) => authors.has(moment.authorId)).map(createMomentPreview) };
  });
}
