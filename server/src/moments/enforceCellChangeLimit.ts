import type { RequestContext } from '../core/context';
import { enforceRateLimit } from '../core/rateLimit';
import { getPresences } from '../pulse/collections';
import { CELL_CHANGE_RATE_LIMIT } from '../pulse/rateLimits';

/** Counts a request from any cell other than the caller's presence as a cell change, which bounds band probing. */
export async function enforceCellChangeLimit(context: RequestContext, cell: string): Promise<void> {
  const presence = (await getPresences(context.database).doc(context.userId).get()).data();
  if (presence?.cell !== cell) await enforceRateLimit(context, CELL_CHANGE_RATE_LIMIT, context.userId);
}
