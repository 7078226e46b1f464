import { getEndpointPath, productIdSchema } from '@nearlight/common';
import type { StorePurchase } from '@nearlight/server/src/adapters/billing/purchaseVerifier';
import '@nearlight/server/test/database';
import {
  addStorePurchase,
  createPlayChangeNotification,
  getPeriodMs,
  getStorePurchase,
  LEDGER_AUTHORIZATION,
  updateStorePurchase,
} from '@nearlight/server/test/storeLedger';
import { getFunctionsUrl, LOOPBACK_HOST, type StorePurchaseChange } from '../devApi';
import type { DevServer } from './devServer';

const CHANGES: Record<StorePurchaseChange, (purchase: StorePurchase) => Partial<StorePurchase>> = {
  pay: () => ({ state: 'purchased' }),
  renew(purchase) {
    const productId = productIdSchema.parse(purchase.nextProductId ?? purchase.productId);
    const expiresAt = (purchase.expiresAt ?? 0) + (getPeriodMs(productId) ?? 0);
    return { productId, nextProductId: null, expiresAt, willRenew: true };
  },
  cancel: () => ({ willRenew: false }),
  expire: () => ({ expiresAt: Date.now(), willRenew: false }),
  refund: () => ({ state: 'revoked', willRenew: false }),
};

async function requireStorePurchase(storeTxId: string): Promise<StorePurchase> {
  const purchase = await getStorePurchase(storeTxId);
  if (purchase === null) throw new Error(`The fake store has no storeTxId=${storeTxId}.`);
  return purchase;
}

/** The server side of FakeBilling. A change reaches the functions as a store notification, as in production. */
export function addFakeStoreEndpoints(devServer: DevServer): void {
  devServer.addEndpoint('addStorePurchase', async (request) => {
    const { accountId, productId, replacedStoreTxId, isDeferred, isPaymentPending } = request;
    const state = isPaymentPending ? 'paymentPending' : 'purchased';
    const current = isDeferred && replacedStoreTxId !== null ? await getStorePurchase(replacedStoreTxId) : null;
    const deferredFields = current && {
      productId: current.productId,
      expiresAt: current.expiresAt,
      nextProductId: productId,
    };
    const { storeTxId } = await addStorePurchase(accountId, productId, { state, replacedStoreTxId, ...deferredFields });
    return { storeTxId, productId: current?.productId ?? productId };
  });

  devServer.addEndpoint('changeStorePurchase', async ({ storeTxId, change }) => {
    const purchase = await requireStorePurchase(storeTxId);
    await updateStorePurchase(storeTxId, CHANGES[change](purchase));
    const { body } = createPlayChangeNotification({ storeTxId, productId: productIdSchema.parse(purchase.productId) });
    const url = `${getFunctionsUrl(LOOPBACK_HOST)}/${getEndpointPath('receiveGooglePlayNotification')}`;
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Authorization: LEDGER_AUTHORIZATION },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`receiveGooglePlayNotification returned status=${response.status}.`);
    return { productId: (await requireStorePurchase(storeTxId)).productId };
  });
}
