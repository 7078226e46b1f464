import type { ProductId } from '@nearlight/common';
import { createAccountStore } from '../../core/accountStore';

/** The progress of the purchase that the user started. */
export type PurchaseProgress =
  | { status: 'idle' }
  | { status: 'purchasing' | 'cancelled' | 'delayed' | 'syncing' | 'granted'; productId: ProductId }
  /** The App Store starts a downgrade or a change of term at the next renewal. */
  | { status: 'scheduled'; productId: ProductId }
  | { status: 'failed'; productId: ProductId; message: string };

interface PurchaseState {
  progress: PurchaseProgress;
  isStoreOpen: boolean;
}

export const usePurchaseStore = createAccountStore<PurchaseState>({
  name: 'purchase',
  initialState: { progress: { status: 'idle' }, isStoreOpen: false },
});

export function setPurchaseProgress(progress: PurchaseProgress): void {
  usePurchaseStore.setState({ progress });
}

/** Returns the function that marks the Store as closed. That discards the result of a finished purchase. */
export function markStoreOpen(): () => void {
  usePurchaseStore.setState({ isStoreOpen: true });
  return () =>
    usePurchaseStore.setState(({ progress }) => ({
      isStoreOpen: false,
      progress: ['purchasing', 'delayed', 'syncing'].includes(progress.status) ? progress : { status: 'idle' },
    }));
}
