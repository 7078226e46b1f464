import { isSubscriptionProduct } from '@nearlight/common';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import {
  convertProductPurchase,
  convertSubscriptionPurchase,
  productPurchaseSchema,
  subscriptionPurchaseSchema,
  voidedPurchasesSchema,
} from './googlePlayResources';
import type { PurchaseVerifier } from './purchaseVerifier';
import { fetchStoreResource, sendStoreRequest } from './storeRequests';

export interface GooglePlayConfig {
  /** Also the audience of the Pub/Sub push subscription's tokens. */
  packageName: string;
  /** The address of the service account as which the Pub/Sub push subscription authenticates. */
  pushServiceAccount: string;
  apiUrl: string;
  /** The JWK set of Google's ID tokens. */
  signingKeysUrl: string;
  /** Returns an OAuth token with GOOGLE_PLAY_SCOPE. */
  getAccessToken(): Promise<string>;
}

export const GOOGLE_PLAY_URLS = {
  apiUrl: 'https://androidpublisher.googleapis.com',
  signingKeysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
};
export const GOOGLE_PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const ID_TOKEN_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

/** Uses the Google Play Developer API, which responds only for the package in the URL. */
export function createGooglePlayVerifier(config: GooglePlayConfig): PurchaseVerifier {
  const purchasesUrl = `${config.apiUrl}/androidpublisher/v3/applications/${config.packageName}/purchases`;
  const signingKeys = createRemoteJWKSet(new URL(config.signingKeysUrl));

  return {
    async getPurchase({ storeTxId, productId }) {
      const accessToken = await config.getAccessToken();
      if (productId === null || isSubscriptionProduct(productId)) {
        const url = `${purchasesUrl}/subscriptionsv2/tokens/${storeTxId}`;
        const purchase = await fetchStoreResource(url, accessToken, subscriptionPurchaseSchema);
        return purchase && convertSubscriptionPurchase(purchase, storeTxId);
      }
      const url = `${purchasesUrl}/products/${productId}/tokens/${storeTxId}`;
      const purchase = await fetchStoreResource(url, accessToken, productPurchaseSchema);
      return purchase && convertProductPurchase(purchase, storeTxId, productId);
    },

    async acknowledgePurchase(storeTxId, productId) {
      const path = isSubscriptionProduct(productId)
        ? `subscriptions/${productId}/tokens/${storeTxId}:acknowledge`
        : `products/${productId}/tokens/${storeTxId}:consume`;
      await sendStoreRequest('POST', `${purchasesUrl}/${path}`, await config.getAccessToken());
    },

    async listVoidedStoreTxIds(startTime) {
      const accessToken = await config.getAccessToken();
      const parameters = new URLSearchParams({ startTime: String(startTime) });
      const storeTxIds: string[] = [];
      for (;;) {
        const url = `${purchasesUrl}/voidedpurchases?${parameters}`;
        const page = await fetchStoreResource(url, accessToken, voidedPurchasesSchema);
        if (page === null) throw new Error(`Google Play has no app with packageName=${config.packageName}.`);
        storeTxIds.push(...page.voidedPurchases.map(({ purchaseToken }) => purchaseToken));
        const nextPageToken = page.tokenPagination?.nextPageToken;
        if (!nextPageToken) return storeTxIds;
        parameters.set('token', nextPageToken);
      }
    },

    async isAuthenticNotification({ authorization = '' }) {
      try {
        const { payload } = await jwtVerify(authorization.replace(/^Bearer /, ''), signingKeys, {
          algorithms: ['RS256'],
          issuer: ID_TOKEN_ISSUERS,
          audience: config.packageName,
        });
        // Google signs a token for any account and audience, so the account decides.
        return payload.email === config.pushServiceAccount && payload.email_verified === true;
      } catch (error) {
        if (error instanceof errors.JOSEError) return false;
        throw error;
      }
    },
  };
}
