import { ApiError, DAY_MS, type ProductId, type User } from '@nearlight/common';
import { createTestAdapters } from '../../test/adapters';
import { callFunction } from '../../test/context';
import { database } from '../../test/database';
import { addStorePurchase, getStorePurchase, ledgerVerifier, updateStorePurchase } from '../../test/storeLedger';
import { createUser, getUser, getWallet } from '../../test/users';
import { getUsers } from '../account/collections';
import type { StorePurchase } from '../adapters/billing/purchaseVerifier';
import { getPurchases } from './collections';

async function buyProduct(user: User, productId: ProductId, overrides: Partial<StorePurchase> = {}) {
  const transaction = await addStorePurchase(user.id, productId, overrides);
  return { transaction, ...(await callFunction('syncPurchase', user, transaction)) };
}

async function expectNoGrant(user: User) {
  expect(await getUser(user.id)).toMatchObject({ tier: 'free' });
  expect(await getWallet(user.id)).toMatchObject({ packBalance: 0, ultraBalance: 0 });
}

const deleteAccount = ({ id }: User) => getUsers(database).doc(id).update({ status: 'deleted' });

describe('a one-time product', () => {
  it.each([
    ['sparks_5', { packBalance: 6, ultraBalance: 1 }],
    ['sparks_15', { packBalance: 16 }],
    ['sparks_40', { packBalance: 41 }],
    ['ultra_1', { packBalance: 1, ultraBalance: 2 }],
    ['ultra_5', { ultraBalance: 6 }],
  ] as const)('%s adds to the wallet', async (productId, expected) => {
    const user = await createUser({ wallet: { packBalance: 1, ultraBalance: 1 } });

    await buyProduct(user, productId);

    expect(await getWallet(user.id)).toMatchObject(expected);
  });

  it('is granted once by ten parallel syncs', async () => {
    const user = await createUser();
    const transaction = await addStorePurchase(user.id, 'sparks_5');

    await Promise.allSettled(Array.from({ length: 10 }, () => callFunction('syncPurchase', user, transaction)));

    expect(await getWallet(user.id)).toMatchObject({ packBalance: 5 });
    expect((await getPurchases(database).get()).size).toBe(1);
  }, 60_000);

  it('is the product that the store names, not the one that the client claims', async () => {
    const user = await createUser();
    const transaction = await addStorePurchase(user.id, 'sparks_5');

    await callFunction('syncPurchase', user, { ...transaction, productId: 'sparks_40' });

    expect(await getWallet(user.id)).toMatchObject({ packBalance: 5 });
  });

  it('is granted once its delayed payment completes', async () => {
    const user = await createUser();
    const { transaction, status } = await buyProduct(user, 'sparks_5', { state: 'paymentPending' });
    expect(status).toBe('paymentPending');
    await expectNoGrant(user);

    await updateStorePurchase(transaction.storeTxId, { state: 'purchased' });
    await callFunction('syncPurchase', user, transaction);

    expect(await getWallet(user.id)).toMatchObject({ packBalance: 5 });
  });

  it('does not move from a deleted account', async () => {
    const [buyer, caller] = await Promise.all([createUser(), createUser()]);
    const { transaction } = await buyProduct(buyer, 'sparks_5');
    await deleteAccount(buyer);

    await expect(callFunction('syncPurchase', caller, transaction)).rejects.toMatchObject({
      reason: 'purchaseOtherAccount',
    });
  });
});

describe('nothing is granted for', () => {
  it('an invented transaction', async () => {
    const user = await createUser();
    const request = { store: 'appStore', storeTxId: '2000000001', productId: 'pro_12_months' } as const;

    await expect(callFunction('syncPurchase', user, request)).rejects.toMatchObject({ reason: 'purchaseNotFound' });
    await expectNoGrant(user);
  });

  it.each(['../subscriptions/1', '..', '1?x=1', ''])('storeTxId=%j', async (storeTxId) => {
    const request = { store: 'appStore', storeTxId, productId: 'sparks_5' } as const;

    await expect(callFunction('syncPurchase', await createUser(), request)).rejects.toMatchObject({
      reason: 'invalidRequest',
    });
  });

  it('a product that Nearlight does not sell', async () => {
    const user = await createUser();

    await expect(buyProduct(user, 'sparks_5', { productId: 'coins' })).rejects.toMatchObject({
      reason: 'purchaseNotFound',
    });
  });

  it.each([
    ['a refunded pack', 'sparks_5', { state: 'revoked' }],
    ['a refunded subscription', 'pro_1_month', { state: 'revoked' }],
    ['an expired subscription', 'pro_1_month', { expiresAt: 1 }],
  ] as const)('%s', async (_, productId, overrides) => {
    const user = await createUser();

    expect(await buyProduct(user, productId, overrides)).toMatchObject({ status: 'inactive' });
    await expectNoGrant(user);
  });

  it.each(['sparks_5', 'pro_1_month'] as const)('another account’s %s', async (productId) => {
    const [buyer, caller] = await Promise.all([createUser(), createUser()]);

    await expect(buyProduct(caller, productId, { accountId: buyer.id })).rejects.toMatchObject({
      reason: 'purchaseOtherAccount',
    });
    await expectNoGrant(caller);
  });

  it('an App Store transaction without an account', async () => {
    const request = { ...(await addStorePurchase(null, 'pro_1_month')), store: 'appStore' } as const;

    await expect(callFunction('syncPurchase', await createUser(), request)).rejects.toMatchObject({
      reason: 'purchaseOtherAccount',
    });
  });

  it('a store that does not respond', async () => {
    const user = await createUser();
    const getPurchase = () => Promise.reject(new ApiError('serviceUnavailable', 'status=503'));
    const adapters = createTestAdapters({ purchaseVerifier: { ...ledgerVerifier, getPurchase } });

    await expect(
      callFunction('syncPurchase', user, await addStorePurchase(user.id, 'sparks_5'), { adapters }),
    ).rejects.toMatchObject({ reason: 'serviceUnavailable' });
  });
});

describe('a subscription', () => {
  it('sets the tier until the store’s expiry', async () => {
    const user = await createUser();
    const expiresAt = Date.now() + 9 * DAY_MS;

    await buyProduct(user, 'plus_3_months', { expiresAt });

    expect(await getUser(user.id)).toMatchObject({ tier: 'plus', tierExpiresAt: expiresAt, tierWillRenew: true });
  });

  it('does not lower the tier of another active one', async () => {
    const user = await createUser();
    await buyProduct(user, 'pro_1_month');

    await buyProduct(user, 'plus_12_months');

    expect(await getUser(user.id)).toMatchObject({ tier: 'pro' });
  });

  it('ends the one that it replaces, even when that one is synced again', async () => {
    const user = await createUser();
    const { transaction } = await buyProduct(user, 'pro_1_month');

    await buyProduct(user, 'plus_1_month', { replacedStoreTxId: transaction.storeTxId });
    await callFunction('syncPurchase', user, transaction);

    expect(await getUser(user.id)).toMatchObject({ tier: 'plus' });
  });

  it('keeps a refund when an older look-up is applied after it', async () => {
    const user = await createUser();
    const transaction = await addStorePurchase(user.id, 'pro_1_month');
    const stalePurchase = await getStorePurchase(transaction.storeTxId);
    const adapters = createTestAdapters({
      purchaseVerifier: { ...ledgerVerifier, getPurchase: async () => stalePurchase },
    });
    await updateStorePurchase(transaction.storeTxId, { state: 'revoked' });
    const now = Date.now();
    await callFunction('syncPurchase', user, transaction, { now });

    await callFunction('syncPurchase', user, transaction, { adapters, now: now - 1 });

    await expectNoGrant(user);
  });

  it('moves to the caller when its account was deleted', async () => {
    const [buyer, caller] = await Promise.all([createUser(), createUser()]);
    const { transaction } = await buyProduct(buyer, 'pro_1_month');
    await deleteAccount(buyer);

    await callFunction('syncPurchase', caller, transaction);

    expect(await getUser(caller.id)).toMatchObject({ tier: 'pro' });
  });

  it('does not move again while its new account exists', async () => {
    const [buyer, second, third] = await Promise.all([createUser(), createUser(), createUser()]);
    const { transaction } = await buyProduct(buyer, 'pro_1_month');
    await deleteAccount(buyer);
    await callFunction('syncPurchase', second, transaction);

    await expect(callFunction('syncPurchase', third, transaction)).rejects.toMatchObject({
      reason: 'purchaseOtherAccount',
    });
  });

  it('follows the account that paid for it last', async () => {
    const [firstBuyer, secondBuyer] = await Promise.all([createUser(), createUser()]);
    const { transaction } = await buyProduct(firstBuyer, 'plus_1_month');
    await updateStorePurchase(transaction.storeTxId, { accountId: secondBuyer.id, productId: 'pro_1_month' });

    await callFunction('syncPurchase', secondBuyer, transaction);

    expect([await getUser(firstBuyer.id), await getUser(secondBuyer.id)]).toMatchObject([
      { tier: 'free' },
      { tier: 'pro' },
    ]);
  });
});
