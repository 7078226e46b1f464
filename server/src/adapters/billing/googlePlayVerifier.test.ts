import type { ProductId } from '@nearlight/common';
import { generateKeyPair } from 'jose';
import { startGooglePlayMock } from '../../../test/startGooglePlayMock';

const PACK_PATH = 'products/sparks_5/tokens/token.1';
const SUBSCRIPTION_PATH = 'subscriptionsv2/tokens/token.1';
const pack = { kind: 'androidpublisher#productPurchase', purchaseState: 0, obfuscatedExternalAccountId: 'buyer' };
const subscription = {
  kind: 'androidpublisher#subscriptionPurchaseV2',
  subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
  externalAccountIdentifiers: { obfuscatedExternalAccountId: 'buyer' },
  lineItems: [
    { productId: 'plus_1_month', expiryTime: '2027-02-10T12:00:00.000Z', autoRenewingPlan: { autoRenewEnabled: true } },
  ],
};

let play: Awaited<ReturnType<typeof startGooglePlayMock>>;

const getPurchase = (productId: ProductId) =>
  play.verifier.getPurchase({ store: 'googlePlay', storeTxId: 'token.1', productId });

beforeAll(async () => {
  play = await startGooglePlayMock();
});
beforeEach(() => play.reset());
afterAll(() => play.close());

it.each([
  [{ purchaseState: 0 }, 'purchased'],
  [{ purchaseState: 1 }, 'revoked'],
  [{ purchaseState: 2 }, 'paymentPending'],
  [{ refundableQuantity: 0 }, 'revoked'],
])('maps a product with %j to state=%s', async (fields, state) => {
  play.responses.set(PACK_PATH, { status: 200, body: { ...pack, ...fields } });

  expect(await getPurchase('sparks_5')).toMatchObject({ state, productId: 'sparks_5', accountId: 'buyer' });
});

it('returns null for the token of another product', async () => {
  play.responses.set(PACK_PATH, { status: 200, body: pack });

  expect(await getPurchase('sparks_40')).toBeNull();
});

it('returns the subscription that the store holds, not the claimed one', async () => {
  play.responses.set(SUBSCRIPTION_PATH, { status: 200, body: subscription });

  expect(await getPurchase('pro_12_months')).toMatchObject({
    productId: 'plus_1_month',
    accountId: 'buyer',
    expiresAt: Date.UTC(2027, 1, 10, 12),
    willRenew: true,
  });
});

it.each([
  ['IN_GRACE_PERIOD', 'purchased'],
  ['CANCELED', 'purchased'],
  ['PENDING', 'paymentPending'],
  ['ON_HOLD', 'revoked'],
  ['PAUSED', 'revoked'],
  ['EXPIRED', 'revoked'],
])('maps SUBSCRIPTION_STATE_%s to state=%s', async (suffix, state) => {
  const body = { ...subscription, subscriptionState: `SUBSCRIPTION_STATE_${suffix}` };
  play.responses.set(SUBSCRIPTION_PATH, { status: 200, body });

  expect(await getPurchase('plus_1_month')).toMatchObject({ state });
});

it('names the subscription that a plan change replaced', async () => {
  play.responses.set(SUBSCRIPTION_PATH, { status: 200, body: { ...subscription, linkedPurchaseToken: 'token.0' } });

  expect(await getPurchase('plus_1_month')).toMatchObject({ replacedStoreTxId: 'token.0' });
});

it('rejects as retryable on status=503', async () => {
  play.responses.set(PACK_PATH, { status: 503 });

  await expect(getPurchase('sparks_5')).rejects.toMatchObject({ reason: 'serviceUnavailable' });
});

it('logs a rejection of the credentials, without the purchase token', async () => {
  const logError = jest.spyOn(jest.requireActual('firebase-functions/logger'), 'error').mockImplementation();
  play.responses.set(PACK_PATH, { status: 403 });

  await expect(getPurchase('sparks_5')).rejects.toThrow();

  expect(logError.mock.calls).toEqual([
    [`host=${new URL(play.url).host} rejected the store credentials with status=403.`],
  ]);
});

describe('a deferred plan change', () => {
  const oldItem = {
    productId: 'pro_1_month',
    expiryTime: '2027-02-10T12:00:00.000Z',
    autoRenewingPlan: {},
    deferredItemReplacement: { productId: 'plus_1_month' },
  };
  const newItem = { productId: 'plus_1_month', autoRenewingPlan: { autoRenewEnabled: true } };

  it.each([
    ['first', [oldItem, newItem]],
    ['last', [newItem, oldItem]],
  ])('keeps the old product, listed %s, until the renewal', async (_, lineItems) => {
    play.responses.set(SUBSCRIPTION_PATH, { status: 200, body: { ...subscription, lineItems } });

    expect(await getPurchase('plus_1_month')).toMatchObject({
      productId: 'pro_1_month',
      nextProductId: 'plus_1_month',
      willRenew: true,
    });
  });

  it('has the new product after the renewal', async () => {
    const lineItems = [oldItem, { ...newItem, expiryTime: '2027-03-10T12:00:00.000Z' }];
    play.responses.set(SUBSCRIPTION_PATH, { status: 200, body: { ...subscription, lineItems } });

    expect(await getPurchase('plus_1_month')).toMatchObject({ productId: 'plus_1_month', nextProductId: null });
  });
});

describe('a notification', () => {
  const isAuthentic = (authorization: string | undefined) =>
    play.verifier.isAuthenticNotification({ store: 'googlePlay', authorization, body: {} });

  it('is authentic with the token of the push service account', async () => {
    expect(await isAuthentic(await play.createAuthorization())).toBe(true);
  });

  it.each([
    { email: 'other@example.com' },
    { email_verified: false },
    { aud: 'com.example.other' },
    { iss: 'https://issuer.example' },
    { exp: 1 },
  ])('is not authentic with the claim %j', async (claims) => {
    expect(await isAuthentic(await play.createAuthorization(claims))).toBe(false);
  });

  it('is not authentic with a key that Google does not list', async () => {
    const { privateKey } = await generateKeyPair('RS256');

    expect(await isAuthentic(await play.createAuthorization({}, privateKey))).toBe(false);
  });

  it('is not authentic without a token', async () => {
    expect(await isAuthentic(undefined)).toBe(false);
  });
});
