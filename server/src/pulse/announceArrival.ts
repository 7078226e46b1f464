import type { RequestContext } from '../core/context';
import { sendNearbyAlerts } from '../notifications/sendNearbyAlerts';
import { addCardToFeeds } from './addCardToFeeds';

/**
 * Tells nearby users that the caller has arrived in `cell`. It runs again after a failure, so each step is idempotent,
 * and each checks the caller's visibility and blocks in its own transaction.
 */
export async function announceArrival(context: RequestContext, cell: string): Promise<void> {
  await addCardToFeeds(context, cell);
  await sendNearbyAlerts(context, cell);
}
