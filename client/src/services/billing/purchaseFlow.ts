import { ApiError, getEffectiveTier, isSubscriptionProduct, type ProductId } from '@nearlight/common';
import { hasErrorReason, NetworkError } from '../../core/apiErrors';
import { getUserId, useAuthStore } from '../../core/authStore';
import { getNow } from '../../core/clock';
import { getErrorText } from '../../core/errorText';
import { logError } from '../../core/logError';
import { i18n } from '../../locales/i18n';
import { useSessionStore } from '../../stores/account/sessionStore';
import { selectBusyProductId, setPurchaseProgress, usePurchaseStore } from '../../stores/billing/purchaseStore';
import type { Billing, PurchaseResult } from './Billing';
import { addDelayedPurchase } from './delayedPurchases';
import { queuePurchaseSync, syncTransaction } from './purchaseSync';

type CheckoutResult = PurchaseResult | { status: 'restored'; productId: ProductId };

/**
 * A new plan replaces the subscription of the phone's store account, so that one is synced first. The sync rejects with
 * purchaseOtherAccount when it belongs to another user.
 */
async function checkOut(billing: Billing, productId: ProductId, accountId: string): Promise<CheckoutResult> {
  const subscription = isSubscriptionProduct(productId) ? await billing.getSubscription() : null;
  if (subscription !== null) {
    const { user } = useSessionStore.getState();
    const wasGranted = usePurchaseStore.getState().grantedStoreTxIds.includes(subscription.storeTxId);
    const wasFree = !wasGranted && (user === null || getEffectiveTier(user, getNow()) === 'free');
    const status = await syncTransaction(subscription).catch((error: unknown) => {
      // A transaction that the store has forgotten is no plan to protect.
      if (!hasErrorReason(error, 'purchaseNotFound')) throw error;
    });
    if (wasFree && status === 'granted') return { status: 'restored', productId: subscription.productId };
  }
  return billing.purchase(productId, accountId);
}

function getFailureMessage(billing: Billing, error: unknown): string {
  if (hasErrorReason(error, 'purchaseOtherAccount')) {
    return i18n.t('billing.progress.otherAccount', { store: i18n.t(`billing.storeNames.${billing.store}`) });
  }
  const isServerError = error instanceof ApiError || error instanceof NetworkError;
  return isServerError ? getErrorText(error) : i18n.t('billing.progress.failedMessage');
}

/** Opens the store's payment sheet, and records the outcome in usePurchaseStore. A second call meanwhile is ignored. */
export async function purchaseProduct(billing: Billing, productId: ProductId): Promise<void> {
  if (selectBusyProductId(usePurchaseStore.getState()) !== null) return;
  const accountId = getUserId();
  setPurchaseProgress({ status: 'purchasing', productId });

  const result = await checkOut(billing, productId, accountId).catch((error: unknown) => {
    logError(`The purchase of productId=${productId} failed.`, error);
    return { status: 'failed', message: getFailureMessage(billing, error) } as const;
  });
  if (useAuthStore.getState().userId !== accountId) return;

  switch (result.status) {
    case 'purchased':
      setPurchaseProgress({ status: 'syncing', productId });
      return queuePurchaseSync({ transaction: result.transaction, chosenProductId: productId });
    case 'restored':
      return setPurchaseProgress({ status: 'granted', productId: result.productId });
    case 'delayed':
      addDelayedPurchase(productId);
      return setPurchaseProgress({ status: 'idle' });
    case 'cancelled':
      return setPurchaseProgress({ status: 'cancelled', productId });
    case 'failed':
      return setPurchaseProgress({ ...result, productId });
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
