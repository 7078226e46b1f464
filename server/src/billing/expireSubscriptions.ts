import { DAY_MS } from '@nearlight/common';
import { getUsers } from '../account/collections';
import { processEachDocument } from '../core/batches';
import type { ServerContext } from '../core/context';
import { logError } from '../core/errors';
import { querySubscriptions } from './collections';
import { prepareTierUpdate } from './entitlements';
import { refreshPurchase } from './refreshPurchase';

/** How long the job waits for a store that does not answer before it stores the expiry anyway. */
const STORE_OUTAGE_TOLERANCE_MS = DAY_MS;

/** Returns false when the store did not answer. */
async function checkForRenewal(context: ServerContext, userId: string): Promise<boolean> {
  const { docs } = await querySubscriptions(context.database, userId).get();
  const purchases = docs
    .map((snapshot) => snapshot.data())
    .filter(({ willRenew, isReplaced }) => willRenew && !isReplaced);
  try {
    for (const purchase of purchases) await refreshPurchase(context, purchase);
    return true;
  } catch (error) {
    logError('checkForRenewal', error);
    return false;
  }
}

/**
 * Stores the end of expired subscriptions, which getEffectiveTier already applies. It asks the store first, so that
 * a lost renewal notification does not switch a paying user's settings off.
 */
export async function expireSubscriptions(context: ServerContext): Promise<void> {
  const { database, now } = context;
  await processEachDocument(getUsers(database).where('tierExpiresAt', '<=', now), async (snapshot) => {
    const isOverdue = (snapshot.data().tierExpiresAt ?? 0) <= now - STORE_OUTAGE_TOLERANCE_MS;
    if (!(await checkForRenewal(context, snapshot.id)) && !isOverdue) return;
    await database.runTransaction(async (transaction) => {
      const updateTier = await prepareTierUpdate(context, transaction, snapshot.id, []);
      updateTier();
    });
  });
}
