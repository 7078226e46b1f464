import type { ApiResponse, ParsedRequest } from '@nearlight/common';
import type { RequestContext } from '../core/context';
import { runReadOnlyTransaction } from '../core/transactions';
import { createMomentPreview } from '../moments/projections';
import { getAvailableAccounts } from '../profile/availableAccounts';
import { readOpening } from './readOpening';

export function getSparkOpenings(
  context: RequestContext,
  { keys }: ParsedRequest<'getSparkOpenings'>,
): Promise<ApiResponse<'getSparkOpenings'>> {
  return runReadOnlyTransaction(context.database, async (transaction) => {
    const results = await Promise.all(
      keys.map(async (key) => {
        const opening = await readOpening(context, transaction, key.userId, key.momentId);
        return opening === null ? [] : [{ key, moment: createMomentPreview(opening.moment), reply: opening.reply }];
      }),
    );
    const openings = results.flat();
    // Most Sparks have no opening, so availability is checked last.
    const userIds = openings.map(({ key }) => key.userId);
    const accounts = await getAvailableAccounts(context, transaction, context.userId, userIds);
    return { openings: openings.filter(({ key }) => accounts.has(key.userId)) };
  });
}
