import { ApiError, type Purchase, type StoreName } from '@nearlight/common';
import type { ServerContext } from '../core/context';
import { getPurchaseReference } from './collections';
import { reconcilePurchase } from './reconcilePurchase';

/** Applies the store's current state to a stored purchase. One that the store has forgotten stays as it is. */
export async function refreshPurchase(context: ServerContext, purchase: Purchase): Promise<void> {
  try {
    await reconcilePurchase(context, purchase, null);
  } catch (error) {
    if (!(error instanceof ApiError && error.reason === 'purchaseNotFound')) throw error;
  }
}

/** An unknown id costs no request to the store. The app syncs each new purchase itself. */
export async function refreshKnownPurchase(context: ServerContext, store: StoreName, storeTxId: string): Promise<void> {
  const purchase = (await getPurchaseReference(context.database, store, storeTxId).get()).data();
  if (purchase !== undefined) await refreshPurchase(context, purchase);
}
