import type { ProductId } from '@nearlight/common';
import { getUserId, useAuthStore } from '../../core/authStore';
import { logError } from '../../core/logError';
import { i18n } from '../../locales/i18n';
import { setPurchaseProgress, usePurchaseStore } from '../../stores/billing/purchaseStore';
import type { Billing } from './Billing';
import { queuePurchaseSync, syncTransaction } from './purchaseSync';

/** Opens the store's payment sheet, and reports through the purchase store. A second call meanwhile is ignored. */
export async function purchaseProduct(billing: Billing, productId: ProductId): Promise<void> {
  if (usePurchaseStore.getState().progress.status === 'purchasing') return;
  const accountId = getUserId();
  setPurchaseProgress({ status: 'purchasing', productId });

  const result = await billing.purchase(productId, accountId).catch((error: unknown) => {
    logError(`The purchase of productId=${productId} failed.`, error);
    return null;
  });
  if (useAuthStore.getState().userId !== accountId) return;

  if (result === null) {
    setPurchaseProgress({ status: 'failed', productId, message: i18n.t('billing.progress.failedMessage') });
  } else if (result.status === 'purchased') {
    setPurchaseProgress({ status: 'syncing', productId });
    queuePurchaseSync({ transaction: result.transaction, chosenProductId: productId });
  } else {
    setPurchaseProgress({ status: result.status, productId });
  }
}

/** Returns true when a purchase is active for this account. With none, it rejects with the first failure, if any. */
export async function restorePurchases(billing: Billing): Promise<boolean> {
  const results = await Promise.allSettled((await billing.restore()).map(syncTransaction));
  if (results.some((result) => result.status === 'fulfilled' && result.value === 'granted')) return true;
  const failure = results.find((result) => result.status === 'rejected');
  if (failure !== undefined) throw failure.reason;
  return false;
}
