import { DAY_MS, type ProductId } from '@nearlight/common';
import { useAuthStore } from '../../core/authStore';
import { getNow } from '../../core/clock';
import { logError } from '../../core/logError';
import { usePurchaseStore } from '../../stores/billing/purchaseStore';
import { getServices } from '../services';

/** The App Store reports no declined approval. Its requests expire after this time. */
const APPROVAL_TIMEOUT_MS = DAY_MS;

/** Returns true when `productId` was delayed. */
export function removeDelayedPurchase(productId: ProductId): boolean {
  const { delayedPurchases } = usePurchaseStore.getState();
  const remainingPurchases = delayedPurchases.filter((purchase) => purchase.productId !== productId);
  const wasDelayed = remainingPurchases.length < delayedPurchases.length;
  if (wasDelayed) usePurchaseStore.setState({ delayedPurchases: remainingPurchases });
  return wasDelayed;
}

export function addDelayedPurchase(productId: ProductId): void {
  removeDelayedPurchase(productId);
  usePurchaseStore.setState(({ delayedPurchases }) => ({
    delayedPurchases: [...delayedPurchases, { productId, startedAt: getNow() }],
  }));
}

/** Makes the saved list match the store's, which also has the payments from before a sign-out or a reinstall. */
export async function refreshDelayedPurchases(): Promise<void> {
  const { userId } = useAuthStore.getState();
  const purchasesAtRequest = usePurchaseStore.getState().delayedPurchases;
  try {
    const unpaidProductIds = await getServices().billing?.getUnpaidProductIds();
    if (useAuthStore.getState().userId !== userId) return;
    // The end of the payment sheet is also a resume, so this request can overlap the purchase's result.
    if (usePurchaseStore.getState().delayedPurchases !== purchasesAtRequest) return refreshDelayedPurchases();
    const now = getNow();
    usePurchaseStore.setState(({ delayedPurchases }) => ({
      delayedPurchases:
        unpaidProductIds?.map((productId) => ({ productId, startedAt: now })) ??
        delayedPurchases.filter(({ startedAt }) => now - startedAt < APPROVAL_TIMEOUT_MS),
    }));
  } catch (error) {
    logError('getUnpaidProductIds failed.', error);
  }
}
