import type { StoreFeature } from '../../navigation/routes';
import { paidSwitchSchema, selectBusyProductId, usePurchaseStore } from '../../stores/billing/purchaseStore';
import { refreshDelayedPurchases } from './delayedPurchases';
import { purchaseOutbox } from './purchaseSync';
import { isSwitchIncluded } from './requestedSwitch';

function hasUnfinishedPurchase(): boolean {
  const state = usePurchaseStore.getState();
  const unsyncedCount = purchaseOutbox.useStore.getState().entries.length;
  return selectBusyProductId(state) !== null || state.delayedPurchases.length > 0 || unsyncedCount > 0;
}

function endStoreVisit(): void {
  usePurchaseStore.setState((state) => ({
    isStoreOpen: false,
    progress: selectBusyProductId(state) === null ? { status: 'idle' } : state.progress,
    // The user document can arrive after the response that granted the plan.
    requestedSwitch: hasUnfinishedPurchase() || state.progress.status === 'granted' ? state.requestedSwitch : null,
  }));
}

/** Records that the Store is open on `feature`. The result ends the visit, and discards a finished purchase's result. */
export function startStoreVisit(feature: StoreFeature | undefined): () => void {
  const paidSwitch = paidSwitchSchema.safeParse(feature).data;
  const lockedSwitch = paidSwitch !== undefined && !isSwitchIncluded(paidSwitch) ? paidSwitch : null;
  usePurchaseStore.setState(({ requestedSwitch }) => ({
    isStoreOpen: true,
    requestedSwitch: lockedSwitch ?? (hasUnfinishedPurchase() ? requestedSwitch : null),
  }));
  void refreshDelayedPurchases();
  return endStoreVisit;
}
