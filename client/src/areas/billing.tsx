import type { StoreFeature } from '../navigation/openStore';
import type { Area } from './area';

export type BillingRoutes = {
  /** `sparkRecipientId` names the recipient of the Spark that waits for this purchase. */
  Store: { feature?: StoreFeature; sparkRecipientId?: string };
};

export const billingArea: Area = {};
