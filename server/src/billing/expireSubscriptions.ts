import { getUsers } from '../account/collections';
import { processEachDocument } from '../core/batches';
import type { ServerContext } from '../core/context';
import { logError } from '../core/errors';
import { querySubscriptions } from './collections';
import { refreshPurchase } from './reconcilePurchase';
import { prepareTierUpdate } from './tierUpdate';

async function checkForRenewal(context: ServerContext, userId: string): Promise<void> {
  const { docs } = await querySubscriptions(context.database, userId).get();
  for (const purchase of docs.map((snapshot) => snapshot.data())) {
    if (purchase.willRenew && !purchase.isReplaced) await refreshPurchase(context, purchase);
  }
}

/**
 * Stores the end of expired subscriptions, which getEffectiveTier already applies. During a renewing plan's leeway,
 * each run asks the store for a renewal whose notification was lost.
 */
export async function expireSubscriptions(context: ServerContext): Promise<void> {
  const { database, now } = context;
  await processEachDocument(getUsers(database).where('tierExpiresAt', '<=', now), async (snapshot) => {
    const userId = snapshot.data().id;
    // A store outage does not extend a plan beyond its leeway.
    await checkForRenewal(context, userId).catch((error: unknown) => logError('checkForRenewal', error));
    await database.runTransaction(async (transaction) => {
      const updateTier = await prepareTierUpdate(context, transaction, userId, []);
      updateTier();
    });
  });
}
