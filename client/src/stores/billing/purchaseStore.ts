import { productIdSchema, timestampSchema, type ProductId } from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';

/** The progress of the purchase that the user started. */
export type PurchaseProgress =
  | { status: 'idle' }
  | { status: 'purchasing' | 'cancelled' | 'syncing' | 'granted'; productId: ProductId }
  /** A downgrade, and on the App Store a change of term, starts at the next renewal. */
  | { status: 'scheduled'; productId: ProductId }
  | { status: 'failed'; productId: ProductId; message: string };

/** The paid settings that are a switch. Each has the name of its feature. */
export const paidSwitchSchema = z.enum(['invisible', 'appearOffline', 'verifiedOnlySparks']);

export type PaidSwitch = z.infer<typeof paidSwitchSchema>;

const savedStateSchema = z.object({
  /** Purchases that wait for a payment or an approval. */
  delayedPurchases: z.array(z.object({ productId: productIdSchema, startedAt: timestampSchema })),
  /** The locked switch that opened the Store. It is turned on once the plan includes it. */
  requestedSwitch: paidSwitchSchema.nullable(),
});

export interface PurchaseState extends z.infer<typeof savedStateSchema> {
  progress: PurchaseProgress;
  isStoreOpen: boolean;
  /** The transactions granted since the launch. The user document can report their plan later than the response. */
  grantedStoreTxIds: string[];
}

export const usePurchaseStore = createAccountStore<PurchaseState>({
  name: 'purchase',
  initialState: {
    delayedPurchases: [],
    requestedSwitch: null,
    progress: { status: 'idle' },
    isStoreOpen: false,
    grantedStoreTxIds: [],
  },
  schema: savedStateSchema,
});

export function setPurchaseProgress(progress: PurchaseProgress): void {
  usePurchaseStore.setState({ progress });
}

/** Returns the product that is being bought or synced. */
export function selectBusyProductId({ progress }: PurchaseState): ProductId | null {
  return progress.status === 'purchasing' || progress.status === 'syncing' ? progress.productId : null;
}
