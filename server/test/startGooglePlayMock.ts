import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { createGooglePlayVerifier } from '../src/adapters/billing/googlePlayVerifier';
import { startJsonServer, type JsonResponse } from './startJsonServer';

const PACKAGE_NAME = 'app.example.nearlight';
const PUSH_SERVICE_ACCOUNT = 'play-push@example.iam.gserviceaccount.com';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases/`;

/** Starts a loopback mock of the Google Play Developer API and of Google's signing keys, with a verifier for it. */
export async function startGooglePlayMock() {
  const keys = await generateKeyPair('RS256');
  const keySet = { keys: [await exportJWK(keys.publicKey)] };
  /** By path below `purchases/`. Any other path returns 400, as an unknown token does. */
  const responses = new Map<string, JsonResponse>();
  const postedPaths: string[] = [];

  const server = await startJsonServer(({ url = '', method, headers }) => {
    if (url === '/certs') return { status: 200, body: keySet };
    if (headers.authorization !== 'Bearer access-token') return { status: 401 };
    const path = url.replace(PURCHASES_PATH, '');
    if (method === 'POST') postedPaths.push(path);
    return responses.get(path) ?? { status: method === 'POST' ? 200 : 400 };
  });

  return {
    ...server,
    responses,
    postedPaths,
    verifier: createGooglePlayVerifier({
      packageName: PACKAGE_NAME,
      pushServiceAccount: PUSH_SERVICE_ACCOUNT,
      apiUrl: server.url,
      signingKeysUrl: `${server.url}/certs`,
      getAccessToken: async () => 'access-token',
    }),
    /** Returns the Authorization header of an authenticated Pub/Sub push. */
    async createAuthorization(claims: JWTPayload = {}, privateKey = keys.privateKey) {
      const token = await new SignJWT({
        iss: 'https://accounts.google.com',
        aud: PACKAGE_NAME,
        exp: Date.now() / 1000 + 3600,
        email: PUSH_SERVICE_ACCOUNT,
        email_verified: true,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(privateKey);
      return `Bearer ${token}`;
    },
    reset() {
      responses.clear();
      postedPaths.length = 0;
    },
  };
}
