import { combineSubscriptions } from '../core/subscriptions';
import { Stack } from '../navigation/navigators';
import { StoreScreen } from '../screens/billing/StoreScreen';
import { startPurchaseSync } from '../services/billing/purchaseSync';
import { startRequestedSwitchSync } from '../services/billing/requestedSwitch';
import type { Area } from './area';

export const billingArea: Area = {
  screens: {
    // Not a native modal, which iOS would draw above the toasts and the Spark burst.
    active: <Stack.Screen name="Store" component={StoreScreen} options={{ animation: 'slide_from_bottom' }} />,
  },
  startListeners: () => combineSubscriptions([startPurchaseSync(), startRequestedSwitchSync()]),
};
