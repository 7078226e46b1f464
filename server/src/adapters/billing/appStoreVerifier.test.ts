import { exportPKCS8, generateKeyPair, jwtVerify, type JWTPayload } from 'jose';
import { createAppStoreSigner } from '../../../test/appStoreSigner';
import { startJsonServer, type JsonResponse } from '../../../test/startJsonServer';
import { createAppStoreVerifier, type AppStoreConfig } from './appStoreVerifier';

const BUNDLE_ID = 'app.example.nearlight';
const ACCOUNT_ID = '7e3fb20b-4cdb-47cc-936d-99d65f608138';
const packTransaction = {
  transactionId: '2000',
  originalTransactionId: '2000',
  bundleId: BUNDLE_ID,
  productId: 'sparks_5',
  type: 'Consumable',
  quantity: 1,
  environment: 'Production',
  appAccountToken: ACCOUNT_ID.toUpperCase(),
};
const firstPeriod = { ...packTransaction, productId: 'plus_1_month', expiresDate: 1000 };

const responsesByPath = new Map<string, JsonResponse>();
let keys: Awaited<ReturnType<typeof generateKeyPair>>;
let signer: Awaited<ReturnType<typeof createAppStoreSigner>>;
let server: Awaited<ReturnType<typeof startJsonServer>>;
let config: AppStoreConfig;
let lastBearerToken: string;

async function addTransaction(transaction: JWTPayload, environment = 'production') {
  const body = { signedTransactionInfo: await signer.signPayload(transaction) };
  responsesByPath.set(`/${environment}/inApps/v1/transactions/2000`, { status: 200, body });
}

async function addSubscription(status: number, latestTransaction: JWTPayload, renewal: JWTPayload) {
  await addTransaction(firstPeriod);
  const lastTransaction = {
    status,
    originalTransactionId: '2000',
    signedTransactionInfo: await signer.signPayload({ ...firstPeriod, ...latestTransaction }),
    signedRenewalInfo: await signer.signPayload(renewal),
  };
  const body = { data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction] }] };
  responsesByPath.set('/production/inApps/v1/subscriptions/2000', { status: 200, body });
}

const getPurchase = (overrides: Partial<AppStoreConfig> = {}) =>
  createAppStoreVerifier({ ...config, ...overrides }).getPurchase({
    store: 'appStore',
    storeTxId: '2000',
    productId: 'sparks_40',
  });

beforeAll(async () => {
  keys = await generateKeyPair('ES256');
  signer = await createAppStoreSigner();
  server = await startJsonServer(({ url = '', headers }) => {
    lastBearerToken = headers.authorization?.replace('Bearer ', '') ?? '';
    return responsesByPath.get(url) ?? { status: 404, body: { errorCode: 4040010 } };
  });
  config = {
    bundleId: BUNDLE_ID,
    issuerId: 'issuer',
    keyId: 'KEY123',
    privateKey: await exportPKCS8(keys.privateKey),
    productionUrl: `${server.url}/production`,
    sandboxUrl: `${server.url}/sandbox`,
    rootFingerprint: signer.rootFingerprint,
  };
});
beforeEach(() => responsesByPath.clear());
afterAll(() => server.close());

it('authenticates with an ES256 token for the bundle', async () => {
  await getPurchase();

  const token = await jwtVerify(lastBearerToken, keys.publicKey, { issuer: 'issuer', audience: 'appstoreconnect-v1' });
  expect(token).toMatchObject({ payload: { bid: BUNDLE_ID }, protectedHeader: { kid: 'KEY123', typ: 'JWT' } });
});

it('returns the product and account that the store holds, not the claimed ones', async () => {
  await addTransaction(packTransaction);

  expect(await getPurchase()).toMatchObject({ productId: 'sparks_5', accountId: ACCOUNT_ID, state: 'purchased' });
});

it('returns null for an unknown transaction', async () => {
  expect(await getPurchase()).toBeNull();
});

it('returns null for a transaction of another app', async () => {
  await addTransaction({ ...packTransaction, bundleId: 'com.example.other' });

  expect(await getPurchase()).toBeNull();
});

it('marks a sandbox transaction as a test', async () => {
  await addTransaction({ ...packTransaction, environment: 'Sandbox' }, 'sandbox');

  expect(await getPurchase()).toMatchObject({ isTest: true });
});

it('finds a sandbox transaction while production returns status=401', async () => {
  responsesByPath.set('/production/inApps/v1/transactions/2000', { status: 401 });
  await addTransaction({ ...packTransaction, environment: 'Sandbox' }, 'sandbox');

  expect(await getPurchase()).toMatchObject({ productId: 'sparks_5' });
});

it('maps a refund to state=revoked', async () => {
  await addTransaction({ ...packTransaction, revocationDate: 500 });

  expect(await getPurchase()).toMatchObject({ state: 'revoked' });
});

it('returns the latest period of a subscription for the id of its first', async () => {
  await addSubscription(
    1,
    { transactionId: '2001', productId: 'pro_1_month', expiresDate: 2000 },
    { autoRenewStatus: 1 },
  );

  expect(await getPurchase()).toMatchObject({
    storeTxId: '2000',
    productId: 'pro_1_month',
    expiresAt: 2000,
    willRenew: true,
  });
});

it('names the product that starts at the next renewal', async () => {
  await addSubscription(1, { productId: 'pro_1_month' }, { autoRenewStatus: 1, autoRenewProductId: 'plus_1_month' });

  expect(await getPurchase()).toMatchObject({ productId: 'pro_1_month', nextProductId: 'plus_1_month' });
});

it('extends a subscription through its billing grace period', async () => {
  await addSubscription(4, {}, { autoRenewStatus: 1, gracePeriodExpiresDate: 1500 });

  expect(await getPurchase()).toMatchObject({ expiresAt: 1500 });
});

it.each([401, 429, 500])('rejects as retryable on status=%d', async (status) => {
  responsesByPath.set('/production/inApps/v1/transactions/2000', { status });

  await expect(getPurchase()).rejects.toMatchObject({ reason: 'serviceUnavailable' });
});

it('rejects as retryable when the store is unreachable', async () => {
  const closedServer = await startJsonServer(() => ({ status: 200 }));
  await closedServer.close();

  await expect(getPurchase({ productionUrl: closedServer.url })).rejects.toMatchObject({
    reason: 'serviceUnavailable',
  });
});

describe('a notification', () => {
  const isAuthentic = (body: unknown) =>
    createAppStoreVerifier(config).isAuthenticNotification({ store: 'appStore', authorization: undefined, body });

  it('is authentic with the App Store’s signature', async () => {
    expect(await isAuthentic({ signedPayload: await signer.signPayload({ notificationType: 'TEST' }) })).toBe(true);
  });

  it.each([undefined, { signedPayload: 'a.b.c' }])('is not authentic with body=%j', async (body) => {
    expect(await isAuthentic(body)).toBe(false);
  });
});
