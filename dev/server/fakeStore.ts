import { productIdSchema } from '@nearlight/common';
import type { StorePurchase } from '@nearlight/server/src/adapters/billing/purchaseVerifier';
import '@nearlight/server/test/database';
import {
  addStorePurchase,
  createPlayNotification,
  getPeriodMs,
  getStorePurchase,
  updateStorePurchase,
} from '@nearlight/server/test/storeLedger';
import { getFunctionsUrl, LOOPBACK_HOST, type StorePurchaseChange } from '../devApi';
import type { DevServer } from './devServer';

const CHANGES: Record<StorePurchaseChange, (purchase: StorePurchase) => Partial<StorePurchase>> = {
  pay: () => ({ state: 'purchased' }),
  renew: ({ productId, expiresAt }) => ({
    expiresAt: (expiresAt ?? 0) + (getPeriodMs(productIdSchema.parse(productId)) ?? 0),
    willRenew: true,
  }),
  cancel: () => ({ willRenew: false }),
  expire: () => ({ expiresAt: Date.now(), willRenew: false }),
  refund: () => ({ state: 'revoked', willRenew: false }),
};

/** The server side of FakeBilling. A change reaches the functions as a store notification, as in production. */
export function addFakeStoreEndpoints(devServer: DevServer): void {
  devServer.addEndpoint('addStorePurchase', async ({ accountId, productId, replacedStoreTxId, isPaymentPending }) => {
    const state = isPaymentPending ? 'paymentPending' : 'purchased';
    return (await addStorePurchase(accountId, productId, { state, replacedStoreTxId })).storeTxId;
  });

  devServer.addEndpoint('changeStorePurchase', async ({ storeTxId, change }) => {
    const purchase = await getStorePurchase(storeTxId);
    if (purchase === null) throw new Error(`The fake store has no storeTxId=${storeTxId}.`);
    await updateStorePurchase(storeTxId, CHANGES[change](purchase));
    const response = await fetch(`${getFunctionsUrl(LOOPBACK_HOST)}/receiveGooglePlayNotification`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(createPlayNotification(storeTxId)),
    });
    if (!response.ok) throw new Error(`receiveGooglePlayNotification returned status=${response.status}.`);
    return null;
  });
}
