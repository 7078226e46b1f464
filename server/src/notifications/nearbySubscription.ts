import { getPreferencesReference } from '../account/collections';
import type { ServerContext } from '../core/context';
import { getPresences } from '../pulse/collections';

export async function readAcceptsNearbyAlerts({ database }: ServerContext, userId: string): Promise<boolean> {
  return (await getPreferencesReference(database, userId).get()).data()?.notifyNearby === true;
}

/** Copies the user's current preference to their presence, where the search for recipients filters by it. */
export async function updateNearbySubscription(context: ServerContext, userId: string): Promise<void> {
  const reference = getPresences(context.database).doc(userId);
  await context.database.runTransaction(async (transaction) => {
    if (!(await transaction.get(reference)).exists) return;
    transaction.update(reference, { acceptsNearbyAlerts: await readAcceptsNearbyAlerts(context, userId) });
  });
}
