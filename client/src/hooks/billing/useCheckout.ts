import { isSubscriptionProduct, type ProductId } from '@nearlight/common';
import type { Billing } from '../../services/billing/Billing';
import { purchaseProduct } from '../../services/billing/purchaseFlow';
import { purchaseOutbox } from '../../services/billing/purchaseSync';
import { selectBusyProductId, usePurchaseStore } from '../../stores/billing/purchaseStore';

export interface Checkout {
  /** The product that is being bought or synced. */
  busyProductId: ProductId | null;
  /** True while buying `productId` would repeat an unpaid or unsynced purchase. All plans count as one product. */
  isPending(productId: ProductId): boolean;
  startPurchase(productId: ProductId): void;
}

export function useCheckout(billing: Billing): Checkout {
  const busyProductId = usePurchaseStore(selectBusyProductId);
  const delayedPurchases = usePurchaseStore((state) => state.delayedPurchases);
  const unsyncedEntries = purchaseOutbox.useStore(({ entries }) => entries);
  const pendingPurchases = [...delayedPurchases, ...unsyncedEntries.map(({ payload }) => payload.transaction)];

  return {
    busyProductId,
    isPending: (productId) =>
      pendingPurchases.some((purchase) =>
        isSubscriptionProduct(productId) ? isSubscriptionProduct(purchase.productId) : purchase.productId === productId,
      ),
    startPurchase: (productId) => void purchaseProduct(billing, productId),
  };
}
