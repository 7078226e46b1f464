import {
  FREE_PLAN,
  getEffectiveSettings,
  getProductTier,
  isActivePurchase,
  PRODUCTS,
  selectCurrentSubscription,
  type Plan,
  type Purchase,
  type Subscription,
} from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { getUsers } from '../account/collections';
import type { ServerContext } from '../core/context';
import { getProfiles } from '../profile/collections';
import { getWallets } from '../sparks/collections';
import { querySubscriptions } from './collections';

function createPlan({ productId, expiresAt, willRenew }: Purchase): Plan {
  return { tier: getProductTier(productId), tierExpiresAt: expiresAt, tierWillRenew: willRenew };
}

function getTierFields(purchases: Purchase[], now: number): Subscription {
  const currentPurchase = selectCurrentSubscription(purchases, now);
  if (currentPurchase === undefined) return { ...FREE_PLAN, fallbackPlan: null };
  const nextPurchase = selectCurrentSubscription(purchases, currentPurchase.expiresAt ?? now);
  return { ...createPlan(currentPurchase), fallbackPlan: nextPurchase === undefined ? null : createPlan(nextPurchase) };
}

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
  const tierFields = getTierFields(ownedPurchases, now);
  const settings = profile.data();

  return () => {
    if (user.exists) transaction.update(user.ref, tierFields);
    if (settings !== undefined) transaction.update(profile.ref, getEffectiveSettings(settings, tierFields, now));
  };
}

/** Reads the wallet, and returns the function that adds a pack's Sparks to it, or removes them after a refund. */
export async function prepareWalletUpdate(
  { database, now }: ServerContext,
  transaction: Transaction,
  storedPurchase: Purchase | undefined,
  purchase: Purchase,
): Promise<() => void> {
  const product = PRODUCTS[purchase.productId];
  const wallet = await transaction.get(getWallets(database).doc(purchase.userId));
  const getGrantedQuantity = (version?: Purchase) => (version && isActivePurchase(version, now) ? version.quantity : 0);
  const quantityChange = getGrantedQuantity(purchase) - getGrantedQuantity(storedPurchase);

  return () => {
    const balances = wallet.data();
    if (product.kind === 'subscription' || balances === undefined || quantityChange === 0) return;
    const field = product.kind === 'pack' ? 'packBalance' : 'ultraBalance';
    // Refunded Sparks that were already spent leave no debt.
    transaction.update(wallet.ref, { [field]: Math.max(0, balances[field] + quantityChange * product.sparkCount) });
  };
}
