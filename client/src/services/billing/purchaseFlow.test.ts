import { useAuthStore } from '../../core/authStore';
import { useSessionStore } from '../../stores/account/sessionStore';
import { usePurchaseStore } from '../../stores/billing/purchaseStore';
import { setServices } from '../services';
import { purchaseProduct } from './purchaseFlow';
import { syncTransaction } from './purchaseSync';

jest.mock('../../core/callApi', () => ({ callApi: async () => ({ status: 'granted' }) }));

const PLUS_SUBSCRIPTION = { productId: 'plus_1_month', storeTxId: 'plus-transaction' };

const billing = {
  getSubscription: async () => PLUS_SUBSCRIPTION,
  purchase: jest.fn(async () => ({ status: 'cancelled' })),
  finishTransaction: async () => {},
};

beforeEach(() => {
  billing.purchase.mockClear();
  setServices({ billing });
  useAuthStore.setState({ userId: 'user' });
  useSessionStore.setState({ user: { tier: 'free', tierExpiresAt: null } });
  usePurchaseStore.setState(usePurchaseStore.getInitialState());
});

it('buys a second plan before the user document reports the first', async () => {
  await syncTransaction(PLUS_SUBSCRIPTION);

  await purchaseProduct(billing, 'pro_1_month');

  expect(billing.purchase).toHaveBeenCalledWith('pro_1_month', 'user');
});

it('restores a subscription that the account did not have, in place of the purchase', async () => {
  await purchaseProduct(billing, 'pro_1_month');

  expect(usePurchaseStore.getState().progress).toEqual({ status: 'granted', productId: 'plus_1_month' });
});
