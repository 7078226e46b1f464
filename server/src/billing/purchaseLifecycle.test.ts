import {
  DAY_MS,
  DEFAULT_PAID_SETTINGS,
  getEffectiveTier,
  profileColourSchema,
  RENEWAL_LEEWAY_MS,
  type ProductId,
  type StoreName,
  type StoreTransaction,
} from '@nearlight/common';
import { FieldValue } from 'firebase-admin/firestore';
import { createTestAdapters } from '../../test/adapters';
import { callFunction, createPublicContext } from '../../test/context';
import { database } from '../../test/database';
import {
  addStorePurchase,
  createAppStoreNotification,
  createPlayChangeNotification,
  createPlayNotification,
  ledgerVerifier,
  updateStorePurchase,
} from '../../test/storeLedger';
import { createUser, getProfile, getUser, getWallet } from '../../test/users';
import type { StorePurchase } from '../adapters/billing/purchaseVerifier';
import { getWallets } from '../sparks/collections';
import { getPurchaseReference } from './collections';
import { expireSubscriptions } from './expireSubscriptions';
import { handleStoreNotification } from './storeNotifications';

const PAID_SETTINGS = {
  invisible: true,
  appearOffline: true,
  verifiedOnlySparks: true,
  colour: profileColourSchema.options[0],
};
const expiresAt = Date.now() + DAY_MS;

async function createBuyer(
  productId: ProductId,
  overrides: Partial<StorePurchase> = {},
  store: StoreName = 'googlePlay',
) {
  const user = await createUser({ profile: PAID_SETTINGS });
  const transaction = await addStorePurchase(user.id, productId, { expiresAt, ...overrides });
  await callFunction('syncPurchase', user, { ...transaction, store });
  return { userId: user.id, storeTxId: transaction.storeTxId };
}

function createOutageContext(now = Date.now()) {
  const getPurchase = jest.fn(() => Promise.reject(new Error('status=503')));
  const adapters = createTestAdapters({ purchaseVerifier: { ...ledgerVerifier, getPurchase } });
  return createPublicContext({ now, adapters });
}

const notifyFromPlay = (purchaseToken: string, context = createPublicContext()) =>
  handleStoreNotification(context, createPlayNotification({ subscriptionNotification: { purchaseToken } }));

describe('a store notification', () => {
  it.each([
    ['a renewal', { expiresAt: expiresAt + DAY_MS }, { tier: 'pro', tierExpiresAt: expiresAt + DAY_MS }],
    ['a cancellation', { willRenew: false }, { tier: 'pro', tierWillRenew: false }],
    ['a plan change', { productId: 'plus_12_months' }, { tier: 'plus' }],
    ['an expiry', { expiresAt: 1 }, { tier: 'free', tierExpiresAt: null }],
    ['a refund', { state: 'revoked' }, { tier: 'free' }],
  ] as const)('applies %s', async (_, change, expected) => {
    const { userId, storeTxId } = await createBuyer('pro_1_month');
    await updateStorePurchase(storeTxId, change);

    await notifyFromPlay(storeTxId);

    expect(await getUser(userId)).toMatchObject(expected);
  });

  it('from the App Store selects its original transaction', async () => {
    const { userId, storeTxId } = await createBuyer('pro_1_month', {}, 'appStore');
    await updateStorePurchase(storeTxId, { state: 'revoked' });

    await handleStoreNotification(createPublicContext(), createAppStoreNotification(storeTxId));

    expect(await getUser(userId)).toMatchObject({ tier: 'free' });
  });

  it('ends no subscription that the store still lists as active', async () => {
    const { userId, storeTxId } = await createBuyer('pro_1_month');

    const event = { voidedPurchaseNotification: { purchaseToken: storeTxId, productType: 1 } };

    await handleStoreNotification(createPublicContext(), createPlayNotification(event));

    expect(await getUser(userId)).toMatchObject({ tier: 'pro' });
  });

  it('switches only the Pro settings off at a change to Plus', async () => {
    const { userId, storeTxId } = await createBuyer('pro_1_month');
    await updateStorePurchase(storeTxId, { productId: 'plus_1_month' });

    await notifyFromPlay(storeTxId);

    expect(await getProfile(userId)).toMatchObject({ ...DEFAULT_PAID_SETTINGS, colour: PAID_SETTINGS.colour });
  });

  it('asks for a retry when the look-up fails', async () => {
    const { storeTxId } = await createBuyer('pro_1_month');

    expect(await notifyFromPlay(storeTxId, createOutageContext())).toBe(503);
  });

  it.each([
    createPlayNotification({ subscriptionNotification: { purchaseToken: 'invalid/token' } }),
    createPlayNotification({ testNotification: { version: '1.0' } }),
    { ...createPlayNotification({}), body: { message: { data: 'bm90IGpzb24=' } } },
    { ...createAppStoreNotification('1'), body: { signedPayload: 'a.b.c' } },
    { ...createAppStoreNotification('1'), body: undefined },
  ])('from $store that names no purchase causes no look-up (%#)', async (notification) => {
    const context = createOutageContext();

    expect(await handleStoreNotification(context, notification)).toBe(200);
    expect(context.adapters.purchaseVerifier.getPurchase).not.toHaveBeenCalled();
  });

  it('that fails authentication causes no look-up', async () => {
    const context = createOutageContext();
    const notification = { ...createAppStoreNotification('1'), authorization: undefined };

    expect(await handleStoreNotification(context, notification)).toBe(401);
    expect(context.adapters.purchaseVerifier.getPurchase).not.toHaveBeenCalled();
  });
});

describe('a pack of 15', () => {
  async function createBuyerWithBalance(packBalance: number) {
    const { userId, storeTxId } = await createBuyer('sparks_15');
    await getWallets(database).doc(userId).update({ packBalance });
    return { userId, pack: { storeTxId, productId: 'sparks_15' } as const };
  }

  async function setStoreState(pack: Omit<StoreTransaction, 'store'>, state: StorePurchase['state']) {
    await updateStorePurchase(pack.storeTxId, { state });
    await handleStoreNotification(createPublicContext(), createPlayChangeNotification(pack));
  }

  it.each([
    [20, 5],
    [3, 0],
  ])('is refunded once, from packBalance=%d to %d', async (packBalance, expected) => {
    const { userId, pack } = await createBuyerWithBalance(packBalance);

    await setStoreState(pack, 'revoked');
    await setStoreState(pack, 'revoked');

    expect(await getWallet(userId)).toMatchObject({ packBalance: expected });
  });

  it.each([0, 3, 20])('returns to packBalance=%d when its refund is reversed', async (packBalance) => {
    const { userId, pack } = await createBuyerWithBalance(packBalance);
    await setStoreState(pack, 'revoked');
    await setStoreState(pack, 'revoked');

    await setStoreState(pack, 'purchased');

    expect(await getWallet(userId)).toMatchObject({ packBalance });
  });

  it('is granted in full when a refund from before its first sync is reversed', async () => {
    const { userId, storeTxId } = await createBuyer('sparks_15', { state: 'revoked' });

    await setStoreState({ storeTxId, productId: 'sparks_15' }, 'purchased');

    expect(await getWallet(userId)).toMatchObject({ packBalance: 15 });
  });
});

describe('Pro, without a job or a notification', () => {
  it.each([
    ['pro', 'in the leeway of a renewal', {}, expiresAt + RENEWAL_LEEWAY_MS - 1],
    ['free', 'after the leeway of a renewal', {}, expiresAt + RENEWAL_LEEWAY_MS],
    ['free', 'at the end of a cancelled plan', { willRenew: false }, expiresAt],
    ['pro', 'at a change of term', { nextProductId: 'pro_12_months' }, expiresAt],
    ['pro', 'before a scheduled downgrade', { nextProductId: 'plus_1_month' }, expiresAt - 1],
    ['plus', 'at a scheduled downgrade', { nextProductId: 'plus_1_month' }, expiresAt],
    ['free', 'at a cancelled downgrade', { nextProductId: 'plus_1_month', willRenew: false }, expiresAt],
  ])('is %s %s', async (expectedTier, _, overrides, now) => {
    const { userId } = await createBuyer('pro_1_month', overrides);

    expect(getEffectiveTier(await getUser(userId), now)).toBe(expectedTier);
  });
});

describe('Pro with a separate Plus subscription that lasts a day longer', () => {
  async function createBuyerOfBothTiers() {
    const { userId } = await createBuyer('pro_1_month', { willRenew: false }, 'appStore');
    const transaction = await addStorePurchase(userId, 'plus_1_month', {
      expiresAt: expiresAt + DAY_MS,
      willRenew: false,
    });
    await callFunction('syncPurchase', { id: userId }, { ...transaction, store: 'googlePlay' });
    return { userId, plusStoreTxId: transaction.storeTxId };
  }

  it.each([
    ['pro', 'before Pro ends', expiresAt - 1],
    ['plus', 'when Pro ends', expiresAt],
    ['free', 'when Plus ends', expiresAt + DAY_MS],
  ])('is %s %s, without a job', async (expectedTier, _, now) => {
    const { userId } = await createBuyerOfBothTiers();

    expect(getEffectiveTier(await getUser(userId), now)).toBe(expectedTier);
  });

  it('is Free when Pro ends after Plus has been refunded', async () => {
    const { userId, plusStoreTxId } = await createBuyerOfBothTiers();
    await updateStorePurchase(plusStoreTxId, { state: 'revoked' });

    await notifyFromPlay(plusStoreTxId);

    expect(getEffectiveTier(await getUser(userId), expiresAt)).toBe('free');
  });

  it('is stored as Plus by the next job', async () => {
    const { userId } = await createBuyerOfBothTiers();

    await expireSubscriptions(createPublicContext({ now: expiresAt }));

    expect(await getUser(userId)).toMatchObject({ tier: 'plus', fallbackPlan: null });
  });
});

it('reads a user of release 1.0.0, which has no fallbackPlan', async () => {
  const { userId } = await createBuyer('pro_1_month');
  await database.doc(`users/${userId}`).update({ fallbackPlan: FieldValue.delete() });

  expect(await getUser(userId)).toMatchObject({ tier: 'pro', fallbackPlan: null });
});

it('reads a purchase of release 1.1.0, which lacks the newer fields', async () => {
  const { storeTxId } = await createBuyer('sparks_5');
  const reference = getPurchaseReference(database, 'googlePlay', storeTxId);
  const defaults = { nextProductId: null, isTest: false, isVoided: false, reclaimedSparkCount: null };
  await database
    .doc(reference.path)
    .update(Object.fromEntries(Object.keys(defaults).map((name) => [name, FieldValue.delete()])));

  expect((await reference.get()).data()).toMatchObject(defaults);
});

describe('expireSubscriptions', () => {
  it('makes the user Free and switches the paid settings off', async () => {
    const { userId } = await createBuyer('pro_1_month', { willRenew: false });

    await expireSubscriptions(createPublicContext({ now: expiresAt }));

    expect(await getUser(userId)).toMatchObject({ tier: 'free', tierExpiresAt: null, tierWillRenew: false });
    expect(await getProfile(userId)).toMatchObject(DEFAULT_PAID_SETTINGS);
  });

  it('continues past an invalid user document', async () => {
    const invalidUser = await createUser({ tier: 'pro', tierExpiresAt: 1 });
    await database.doc(`users/${invalidUser.id}`).update({ status: 'invalid' });
    const { userId } = await createBuyer('pro_1_month', { willRenew: false });

    await expect(expireSubscriptions(createPublicContext({ now: expiresAt }))).rejects.toThrow();

    expect(await getUser(userId)).toMatchObject({ tier: 'free' });
  });

  it('keeps the settings while the store has not reported the renewal', async () => {
    const { userId } = await createBuyer('pro_1_month');

    await expireSubscriptions(createPublicContext({ now: expiresAt }));

    expect(await getProfile(userId)).toMatchObject(PAID_SETTINGS);
  });

  it('finds a renewal whose notification was lost, and keeps the settings', async () => {
    const { userId, storeTxId } = await createBuyer('pro_1_month');
    await updateStorePurchase(storeTxId, { expiresAt: expiresAt + DAY_MS });

    await expireSubscriptions(createPublicContext({ now: expiresAt }));

    expect(await getUser(userId)).toMatchObject({ tier: 'pro', tierExpiresAt: expiresAt + DAY_MS });
    expect(await getProfile(userId)).toMatchObject(PAID_SETTINGS);
  });

  it.each([
    ['keeps the settings in the first day of', expiresAt, PAID_SETTINGS],
    ['switches the settings off after a day of', expiresAt + DAY_MS, DEFAULT_PAID_SETTINGS],
  ])('%s a store outage', async (_, now, expected) => {
    const { userId } = await createBuyer('pro_1_month');

    await expireSubscriptions(createOutageContext(now));

    expect(await getProfile(userId)).toMatchObject(expected);
  });
});
