import { Stack } from '../navigation/navigators';
import type { StoreFeature } from '../navigation/openStore';
import { StoreScreen } from '../screens/billing/StoreScreen';
import { startPurchaseSync } from '../services/billing/purchaseSync';
import type { Area } from './area';

export type BillingRoutes = {
  /** `sparkRecipientId` names the recipient of the Spark that waits for this purchase. */
  Store: { feature?: StoreFeature; sparkRecipientId?: string };
};

export const billingArea: Area = {
  screens: {
    // Not a native modal, which iOS would draw above the toasts and the Spark burst.
    active: <Stack.Screen name="Store" component={StoreScreen} options={{ animation: 'slide_from_bottom' }} />,
  },
  startListeners: startPurchaseSync,
};
