import { DAY_MS } from '@nearlight/common';
import type { StoreBillingModule } from '../../../modules/store-billing';
import { usePurchaseStore } from '../../stores/billing/purchaseStore';
import { setServices, type Services } from '../services';
import { createStoreBilling } from './createStoreBilling';
import { addDelayedPurchase, refreshDelayedPurchases } from './delayedPurchases';

it.each([
  ['keeps an App Store approval of the last day', DAY_MS / 2, 1],
  ['drops an App Store approval after a day', DAY_MS, 0],
])('%s', async (_, ageMs, expectedCount) => {
  setServices({ billing: createStoreBilling({} as StoreBillingModule, 'appStore') } as Services);
  usePurchaseStore.setState({ delayedPurchases: [{ productId: 'pro_1_month', startedAt: Date.now() - ageMs }] });

  await refreshDelayedPurchases();

  expect(usePurchaseStore.getState().delayedPurchases).toHaveLength(expectedCount);
});

it('keeps a purchase that was delayed while the store was listing the unpaid ones', async () => {
  const getUnpaidProductIds = jest.fn().mockResolvedValueOnce([]).mockResolvedValue(['pro_1_month']);
  setServices({ billing: { getUnpaidProductIds } });

  const refresh = refreshDelayedPurchases();
  addDelayedPurchase('pro_1_month');
  await refresh;

  expect(usePurchaseStore.getState().delayedPurchases).toMatchObject([{ productId: 'pro_1_month' }]);
});
