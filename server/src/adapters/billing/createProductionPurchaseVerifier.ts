import * as z from 'zod';
import { readEnvironment } from '../../core/environment';
import type { PurchaseVerifier } from './purchaseVerifier';

const environmentSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string().min(1),
  APP_STORE_ISSUER_ID: z.string().min(1),
  APP_STORE_KEY_ID: z.string().min(1),
  APP_STORE_PRIVATE_KEY: z.string().includes('BEGIN PRIVATE KEY'),
  GOOGLE_PLAY_PACKAGE_NAME: z.string().min(1),
  GOOGLE_PLAY_PUSH_SERVICE_ACCOUNT: z.email(),
});

async function loadVerifiers(environment: z.output<typeof environmentSchema>) {
  const [appStore, googlePlay, { GoogleAuth }] = await Promise.all([
    import('./appStoreVerifier'),
    import('./googlePlayVerifier'),
    import('google-auth-library'),
  ]);
  const googleAuth = new GoogleAuth({ scopes: googlePlay.GOOGLE_PLAY_SCOPE });
  return {
    appStore: appStore.createAppStoreVerifier({
      ...appStore.APP_STORE_DEFAULTS,
      bundleId: environment.APP_STORE_BUNDLE_ID,
      issuerId: environment.APP_STORE_ISSUER_ID,
      keyId: environment.APP_STORE_KEY_ID,
      privateKey: environment.APP_STORE_PRIVATE_KEY,
    }),
    googlePlay: googlePlay.createGooglePlayVerifier({
      ...googlePlay.GOOGLE_PLAY_URLS,
      packageName: environment.GOOGLE_PLAY_PACKAGE_NAME,
      pushServiceAccount: environment.GOOGLE_PLAY_PUSH_SERVICE_ACCOUNT,
      getAccessToken: async () => z.string().parse(await googleAuth.getAccessToken()),
    }),
  };
}

export function createProductionPurchaseVerifier(): PurchaseVerifier {
  const environment = readEnvironment(environmentSchema);
  // Loaded on first use, to keep the libraries out of the cold start.
  let verifiers: ReturnType<typeof loadVerifiers> | undefined;
  const getVerifiers = () => (verifiers ??= loadVerifiers(environment));

  return {
    getPurchase: async (lookup) => (await getVerifiers())[lookup.store].getPurchase(lookup),
    isAuthenticNotification: async (notification) =>
      (await getVerifiers())[notification.store].isAuthenticNotification(notification),
    acknowledgePurchase: async (storeTxId, productId) =>
      (await getVerifiers()).googlePlay.acknowledgePurchase(storeTxId, productId),
    listVoidedStoreTxIds: async (startTime) => (await getVerifiers()).googlePlay.listVoidedStoreTxIds(startTime),
  };
}
