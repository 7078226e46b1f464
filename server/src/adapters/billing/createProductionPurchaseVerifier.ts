import * as z from 'zod';
import { readEnvironment } from '../../core/environment';
import { createPurchaseVerifier, type PurchaseVerifier } from './purchaseVerifier';

const environmentSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string().min(1),
  APP_STORE_ISSUER_ID: z.string().min(1),
  APP_STORE_KEY_ID: z.string().min(1),
  APP_STORE_PRIVATE_KEY: z.string().includes('BEGIN PRIVATE KEY'),
  GOOGLE_PLAY_PACKAGE_NAME: z.string().min(1),
  STORE_TESTER_USER_IDS: z.string().default(''),
});

export function createProductionPurchaseVerifier(): PurchaseVerifier {
  const environment = readEnvironment(environmentSchema);
  let verifier: Promise<PurchaseVerifier> | undefined;

  // Loaded on first use, to keep the libraries out of the other functions' cold start.
  async function loadVerifier() {
    const [{ APP_STORE_URLS, createAppStoreVerifier }, googlePlay, { GoogleAuth }] = await Promise.all([
      import('./appStoreVerifier'),
      import('./googlePlayVerifier'),
      import('google-auth-library'),
    ]);
    const googleAuth = new GoogleAuth({ scopes: googlePlay.GOOGLE_PLAY_SCOPE });
    return createPurchaseVerifier(
      {
        appStore: createAppStoreVerifier({
          ...APP_STORE_URLS,
          bundleId: environment.APP_STORE_BUNDLE_ID,
          issuerId: environment.APP_STORE_ISSUER_ID,
          keyId: environment.APP_STORE_KEY_ID,
          privateKey: environment.APP_STORE_PRIVATE_KEY,
        }),
        googlePlay: googlePlay.createGooglePlayVerifier({
          apiUrl: googlePlay.GOOGLE_PLAY_API_URL,
          packageName: environment.GOOGLE_PLAY_PACKAGE_NAME,
          getAccessToken: async () => z.string().parse(await googleAuth.getAccessToken()),
        }),
      },
      environment.STORE_TESTER_USER_IDS.split(',').map((userId) => userId.trim()),
    );
  }

  return { getPurchase: async (transaction) => (await (verifier ??= loadVerifier())).getPurchase(transaction) };
}
