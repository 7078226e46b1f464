import { DAY_MS, type User } from '@nearlight/common';
import { createTestAdapters } from '../../test/adapters';
import { callFunction, createPublicContext } from '../../test/context';
import { database } from '../../test/database';
import { startGooglePlayMock } from '../../test/startGooglePlayMock';
import { createPlayNotification } from '../../test/storeLedger';
import { createUser, getUser, getWallet } from '../../test/users';
import { getPurchaseReference } from './collections';
import { revokeVoidedPurchases } from './sparkPurchases';
import { handleStoreNotification } from './storeNotifications';

const PACK_PATH = 'products/sparks_5/tokens/pack';
const PACK_EVENT = { oneTimeProductNotification: { notificationType: 1, purchaseToken: 'pack', sku: 'sparks_5' } };
const VOIDED_PACK_EVENT = { voidedPurchaseNotification: { purchaseToken: 'pack', productType: 2, refundType: 1 } };

let play: Awaited<ReturnType<typeof startGooglePlayMock>>;
let user: User;

const createAdapters = () => createTestAdapters({ purchaseVerifier: play.verifier });

function addPack(fields: object = {}) {
  const body = { purchaseState: 0, consumptionState: 0, obfuscatedExternalAccountId: user.id, ...fields };
  play.responses.set(PACK_PATH, { status: 200, body });
}

function addSubscription(purchaseToken: string, fields: object) {
  const expiryTime = new Date(Date.now() + 30 * DAY_MS).toISOString();
  const body = {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [{ productId: 'pro_1_month', expiryTime, autoRenewingPlan: { autoRenewEnabled: true } }],
    ...fields,
  };
  play.responses.set(`subscriptionsv2/tokens/${purchaseToken}`, { status: 200, body });
  return { subscriptionNotification: { notificationType: 4, purchaseToken } };
}

async function sendNotification(event: object, authorization = play.createAuthorization()) {
  const notification = { ...createPlayNotification(event), authorization: await authorization };
  return handleStoreNotification(createPublicContext({ adapters: createAdapters() }), notification);
}

function syncPack() {
  const request = { store: 'googlePlay', storeTxId: 'pack', productId: 'sparks_5' } as const;
  return callFunction('syncPurchase', user, request, { adapters: createAdapters() });
}

beforeAll(async () => {
  play = await startGooglePlayMock();
});
beforeEach(async () => {
  play.reset();
  user = await createUser();
});
afterAll(() => play.close());

describe('a pack that the app never synced', () => {
  it('is granted from its notification', async () => {
    addPack();

    await sendNotification(PACK_EVENT);

    expect(await getWallet(user.id)).toMatchObject({ packBalance: 5 });
  });

  it('is consumed by the server', async () => {
    addPack();

    await sendNotification(PACK_EVENT);

    expect(play.postedPaths).toEqual([`${PACK_PATH}:consume`]);
  });

  it('is granted once when a failed acknowledgement makes Pub/Sub retry', async () => {
    addPack();
    play.responses.set(`${PACK_PATH}:consume`, { status: 503 });
    const firstStatus = await sendNotification(PACK_EVENT);
    play.responses.delete(`${PACK_PATH}:consume`);

    expect([firstStatus, await sendNotification(PACK_EVENT)]).toEqual([503, 200]);
    expect(await getWallet(user.id)).toMatchObject({ packBalance: 5 });
  });

  it.each([
    ['is unpaid', { purchaseState: 2 }],
    ['was consumed already', { consumptionState: 1 }],
    ['belongs to a deleted account', { obfuscatedExternalAccountId: 'deleted-user' }],
    ['names no account', { obfuscatedExternalAccountId: undefined }],
  ])('is not acknowledged when it %s', async (_, fields) => {
    addPack(fields);

    expect(await sendNotification(PACK_EVENT)).toBe(200);
    expect(play.postedPaths).toEqual([]);
  });

  it('is not granted from a notification of another service account', async () => {
    addPack();

    expect(await sendNotification(PACK_EVENT, play.createAuthorization({ email: 'other@example.com' }))).toBe(401);
    expect(await getWallet(user.id)).toMatchObject({ packBalance: 0 });
  });
});

describe('a subscription that the app never synced', () => {
  const createAccountFields = () => ({ externalAccountIdentifiers: { obfuscatedExternalAccountId: user.id } });

  it('is granted from its notification', async () => {
    await sendNotification(addSubscription('first', createAccountFields()));

    expect(await getUser(user.id)).toMatchObject({ tier: 'pro' });
  });

  it('is acknowledged by the server', async () => {
    await sendNotification(addSubscription('first', createAccountFields()));

    expect(play.postedPaths).toEqual(['subscriptions/pro_1_month/tokens/first:acknowledge']);
  });

  it.each([{ linkedPurchaseToken: 'first' }, { outOfAppPurchaseContext: { expiredPurchaseToken: 'first' } }])(
    'goes to the owner of the subscription that it continues through %j',
    async (fields) => {
      const expiredFields = { ...createAccountFields(), subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' };
      await sendNotification(addSubscription('first', expiredFields));

      await sendNotification(addSubscription('second', fields));

      expect(await getUser(user.id)).toMatchObject({ tier: 'pro' });
    },
  );
});

it('grants a test purchase to any account, and marks it', async () => {
  addPack({ purchaseType: 0 });

  expect(await syncPack()).toEqual({ status: 'granted' });
  expect((await getPurchaseReference(database, 'googlePlay', 'pack').get()).data()).toMatchObject({ isTest: true });
});

it('grants a promo code that was redeemed in the Play Store to the user who syncs it', async () => {
  addPack({ purchaseType: 1, obfuscatedExternalAccountId: undefined });

  await syncPack();

  expect(await getWallet(user.id)).toMatchObject({ packBalance: 5 });
});

it('rejects a consumed promo code whose purchase record has been erased', async () => {
  addPack({ purchaseType: 1, consumptionState: 1, obfuscatedExternalAccountId: undefined });

  await expect(syncPack()).rejects.toMatchObject({ reason: 'purchaseOtherAccount' });
});

describe('a refunded pack that was consumed, and still reads as paid', () => {
  beforeEach(async () => {
    addPack({ consumptionState: 1 });
    await syncPack();
  });

  it('is taken back by its notification', async () => {
    await sendNotification(VOIDED_PACK_EVENT);

    expect(await getWallet(user.id)).toMatchObject({ packBalance: 0 });
  });

  it('is not granted again by a later sync', async () => {
    await sendNotification(VOIDED_PACK_EVENT);

    expect(await syncPack()).toEqual({ status: 'inactive' });
    expect(await getWallet(user.id)).toMatchObject({ packBalance: 0 });
  });

  it('is taken back by the job, from any page of the voided purchases', async () => {
    const now = Date.now();
    const path = `voidedpurchases?startTime=${now - 7 * DAY_MS}`;
    const firstPage = { voidedPurchases: [{ purchaseToken: 'unknown' }], tokenPagination: { nextPageToken: 'next' } };
    play.responses.set(path, { status: 200, body: firstPage });
    play.responses.set(`${path}&token=next`, { status: 200, body: { voidedPurchases: [{ purchaseToken: 'pack' }] } });

    await revokeVoidedPurchases(createPublicContext({ now, adapters: createAdapters() }));

    expect(await getWallet(user.id)).toMatchObject({ packBalance: 0 });
  });
});
