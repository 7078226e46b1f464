import {
  DAY_MS,
  DEFAULT_PAID_SETTINGS,
  getEffectiveTier,
  profileColourSchema,
  type ProductId,
} from '@nearlight/common';
import { FieldValue } from 'firebase-admin/firestore';
import { SignJWT, type JWTPayload } from 'jose';
import { createTestAdapters } from '../../test/adapters';
import { callFunction, createPublicContext } from '../../test/context';
import { database } from '../../test/database';
import { addStorePurchase, createPlayNotification, updateStorePurchase } from '../../test/storeLedger';
import { createUser, getProfile, getUser, getWallet } from '../../test/users';
import { getWallets } from '../sparks/collections';
import { expireSubscriptions } from './expireSubscriptions';
import { handleStoreNotification } from './storeNotifications';

const PAID_SETTINGS = {
  invisible: true,
  appearOffline: true,
  verifiedOnlySparks: true,
  colour: profileColourSchema.options[0],
};
const expiresAt = Date.now() + DAY_MS;

async function createBuyer(productId: ProductId, store: 'appStore' | 'googlePlay' = 'googlePlay') {
  const user = await createUser({ profile: PAID_SETTINGS });
  const transaction = await addStorePurchase(user.id, productId, { expiresAt });
  await callFunction('syncPurchase', user, { ...transaction, store });
  return { userId: user.id, storeTxId: transaction.storeTxId };
}

function createOutageContext(now = Date.now()) {
  const getPurchase = jest.fn(() => Promise.reject(new Error('status=503')));
  return createPublicContext({ now, adapters: createTestAdapters({ purchaseVerifier: { getPurchase } }) });
}

const notifyFromPlay = (storeTxId: string, eventName?: string, context = createPublicContext()) =>
  handleStoreNotification(context, 'googlePlay', createPlayNotification(storeTxId, eventName));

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
    const { userId, storeTxId } = await createBuyer('pro_1_month', 'appStore');
    await updateStorePurchase(storeTxId, { state: 'revoked' });
    const signPayload = (payload: JWTPayload) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.alloc(32));
    const signedTransactionInfo = await signPayload({ transactionId: '2', originalTransactionId: storeTxId });
    const signedPayload = await signPayload({ notificationType: 'REFUND', data: { signedTransactionInfo } });

    await handleStoreNotification(createPublicContext(), 'appStore', { signedPayload });

    expect(await getUser(userId)).toMatchObject({ tier: 'free' });
  });

  it('changes nothing that the store does not confirm', async () => {
    const { userId, storeTxId } = await createBuyer('pro_1_month');

    await notifyFromPlay(storeTxId, 'voidedPurchaseNotification');

    expect(await getUser(userId)).toMatchObject({ tier: 'pro' });
  });

  it('switches only the Pro settings off at a change to Plus', async () => {
    const { userId, storeTxId } = await createBuyer('pro_1_month');
    await updateStorePurchase(storeTxId, { productId: 'plus_1_month' });

    await notifyFromPlay(storeTxId);

    expect(await getProfile(userId)).toMatchObject({ ...DEFAULT_PAID_SETTINGS, colour: PAID_SETTINGS.colour });
  });

  it.each([
    [20, 5],
    [3, 0],
  ])('takes a refunded pack of 15 once, from packBalance=%d to %d', async (packBalance, expected) => {
    const { userId, storeTxId } = await createBuyer('sparks_15');
    await getWallets(database).doc(userId).update({ packBalance });
    await updateStorePurchase(storeTxId, { state: 'revoked' });

    await notifyFromPlay(storeTxId, 'voidedPurchaseNotification');
    await notifyFromPlay(storeTxId, 'voidedPurchaseNotification');

    expect(await getWallet(userId)).toMatchObject({ packBalance: expected });
  });

  it('asks for a retry when the look-up fails', async () => {
    const { storeTxId } = await createBuyer('pro_1_month');

    expect(await notifyFromPlay(storeTxId, undefined, createOutageContext())).toBe(503);
  });

  it.each([
    ['googlePlay', createPlayNotification('unknown/token')],
    ['googlePlay', createPlayNotification('token', 'testNotification')],
    ['googlePlay', { message: { data: 'bm90IGpzb24=' } }],
    ['appStore', { signedPayload: 'a.b.c' }],
    ['appStore', undefined],
  ] as const)('from %s that names no known purchase causes no look-up (%#)', async (store, body) => {
    const context = createOutageContext();

    expect(await handleStoreNotification(context, store, body)).toBe(200);
    expect(context.adapters.purchaseVerifier.getPurchase).not.toHaveBeenCalled();
  });
});

describe('Pro with a separate Plus subscription that lasts a day longer', () => {
  async function createBuyerOfBothTiers() {
    const { userId } = await createBuyer('pro_1_month', 'appStore');
    const transaction = await addStorePurchase(userId, 'plus_1_month', { expiresAt: expiresAt + DAY_MS });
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

describe('expireSubscriptions', () => {
  it('makes the user Free and switches the paid settings off', async () => {
    const { userId } = await createBuyer('pro_1_month');

    await expireSubscriptions(createPublicContext({ now: expiresAt }));

    expect(await getUser(userId)).toMatchObject({ tier: 'free', tierExpiresAt: null, tierWillRenew: false });
    expect(await getProfile(userId)).toMatchObject(DEFAULT_PAID_SETTINGS);
  });

  it('continues past an invalid user document', async () => {
    const invalidUser = await createUser({ tier: 'pro', tierExpiresAt: 1 });
    await database.doc(`users/${invalidUser.id}`).update({ status: 'invalid' });
    const { userId } = await createBuyer('pro_1_month');

    await expect(expireSubscriptions(createPublicContext({ now: expiresAt }))).rejects.toThrow();

    expect(await getUser(userId)).toMatchObject({ tier: 'free' });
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
