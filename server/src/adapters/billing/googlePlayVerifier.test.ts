import type { ProductId } from '@nearlight/common';
import { startJsonServer, type JsonResponse } from '../../../test/startJsonServer';
import { createGooglePlayVerifier } from './googlePlayVerifier';
import { createPurchaseVerifier } from './purchaseVerifier';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.example.nearlight/purchases';
const PACK_PATH = `${PURCHASES_PATH}/products/sparks_5/tokens/token.1`;
const SUBSCRIPTION_PATH = `${PURCHASES_PATH}/subscriptionsv2/tokens/token.1`;
const pack = { kind: 'androidpublisher#productPurchase', purchaseState: 0, obfuscatedExternalAccountId: 'buyer' };
const subscription = {
  kind: 'androidpublisher#subscriptionPurchaseV2',
  subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
  externalAccountIdentifiers: { obfuscatedExternalAccountId: 'buyer' },
  lineItems: [
    { productId: 'plus_1_month', expiryTime: '2027-02-10T12:00:00.000Z', autoRenewingPlan: { autoRenewEnabled: true } },
  ],
};

const responsesByPath = new Map<string, JsonResponse>();
let server: Awaited<ReturnType<typeof startJsonServer>>;

function getPurchase(productId: ProductId, testerUserIds: string[] = []) {
  const googlePlay = createGooglePlayVerifier({
    packageName: 'app.example.nearlight',
    apiUrl: server.url,
    getAccessToken: async () => 'access-token',
  });
  const verifier = createPurchaseVerifier({ googlePlay, appStore: { getPurchase: jest.fn() } }, testerUserIds);
  return verifier.getPurchase({ store: 'googlePlay', storeTxId: 'token.1', productId });
}

beforeAll(async () => {
  server = await startJsonServer(({ url = '', headers }) =>
    headers.authorization === 'Bearer access-token' ? (responsesByPath.get(url) ?? { status: 400 }) : { status: 401 },
  );
});
beforeEach(() => responsesByPath.clear());
afterAll(() => server.close());

it.each([
  [{ purchaseState: 0 }, 'purchased'],
  [{ purchaseState: 1 }, 'revoked'],
  [{ purchaseState: 2 }, 'paymentPending'],
  [{ refundableQuantity: 0 }, 'revoked'],
])('maps a product with %j to state=%s', async (fields, state) => {
  responsesByPath.set(PACK_PATH, { status: 200, body: { ...pack, ...fields } });

  expect(await getPurchase('sparks_5')).toMatchObject({ state, productId: 'sparks_5', accountId: 'buyer' });
});

it('returns null for the token of another product', async () => {
  responsesByPath.set(PACK_PATH, { status: 200, body: pack });

  expect(await getPurchase('sparks_40')).toBeNull();
});

it('returns the subscription that the store holds, not the claimed one', async () => {
  responsesByPath.set(SUBSCRIPTION_PATH, { status: 200, body: subscription });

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
  responsesByPath.set(SUBSCRIPTION_PATH, { status: 200, body });

  expect(await getPurchase('plus_1_month')).toMatchObject({ state });
});

it('names the subscription that a plan change replaced', async () => {
  responsesByPath.set(SUBSCRIPTION_PATH, { status: 200, body: { ...subscription, linkedPurchaseToken: 'token.0' } });

  expect(await getPurchase('plus_1_month')).toMatchObject({ replacedStoreTxId: 'token.0' });
});

it('rejects as retryable on status=503', async () => {
  responsesByPath.set(PACK_PATH, { status: 503 });

  await expect(getPurchase('sparks_5')).rejects.toMatchObject({ reason: 'serviceUnavailable' });
});

it('logs a refusal of the credentials, without the purchase token', async () => {
  const logError = jest.spyOn(jest.requireActual('firebase-functions/logger'), 'error').mockImplementation();
  responsesByPath.set(PACK_PATH, { status: 403 });

  await expect(getPurchase('sparks_5')).rejects.toThrow();

  expect(logError.mock.calls).toEqual([
    [`host=${new URL(server.url).host} refused the store credentials with status=403.`],
  ]);
});

describe('a test purchase', () => {
  beforeEach(() => responsesByPath.set(PACK_PATH, { status: 200, body: { ...pack, purchaseType: 0 } }));

  it('is ignored by default', async () => {
    expect(await getPurchase('sparks_5')).toBeNull();
  });

  it('counts for a listed tester', async () => {
    expect(await getPurchase('sparks_5', ['buyer'])).toMatchObject({ state: 'purchased' });
  });
});
