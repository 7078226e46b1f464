import { getEffectiveSettings, getSubscriptionFields, type Purchase } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { getUsers } from '../account/collections';
import type { ServerContext } from '../core/context';
import { getProfiles } from '../profile/collections';
import { querySubscriptions } from './collections';

/**
 * Reads what the tier of `userId` depends on, and returns the function that writes it. `changedPurchases` replace
 * their stored versions. Settings that the tier does not include are switched off.
 */
export async function prepareTierUpdate(
  { database, now }: ServerContext,
  transaction: Transaction,
  userId: string,
  changedPurchases: Purchase[],
): Promise<() => void> {
  const [subscriptions, user, profile] = await Promise.all([
    transaction.get(querySubscriptions(database, userId)),
    transaction.get(getUsers(database).doc(userId)),
    transaction.get(getProfiles(database).doc(userId)),
  ]);
  const storedPurchases = subscriptions.docs.map((snapshot) => snapshot.data());
  const purchasesById = new Map([...storedPurchases, ...changedPurchases].map((purchase) => [purchase.id, purchase]));
  const ownedPurchases = [...purchasesById.values()].filter((purchase) => purchase.userId === userId);
  const tierFields = getSubscriptionFields(ownedPurchases, now);
  const settings = profile.data();

  return () => {
    if (user.exists) transaction.update(user.ref, tierFields);
    if (settings !== undefined) transaction.update(profile.ref, getEffectiveSettings(settings, tierFields, now));
  };
}
