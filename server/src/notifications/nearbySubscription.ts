import type { Transaction } from 'firebase-admin/firestore';
import { getPreferencesReference } from '../account/collections';
import type { ServerContext } from '../core/context';
import { updatePresence } from '../pulse/presence';

export async function readAcceptsNearbyAlerts(
  { database }: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<boolean> {
  return (await transaction.get(getPreferencesReference(database, userId))).data()?.notifyNearby === true;
}

/** Copies the user's current preference to their presence, which adds or removes their entry in the subscriber index. */
export function updateNearbySubscription(context: ServerContext, userId: string): Promise<void> {
  return updatePresence(context, userId, async (presence, transaction) => ({
    ...presence,
    acceptsNearbyAlerts: await readAcceptsNearbyAlerts(context, transaction, userId),
  }));
}
