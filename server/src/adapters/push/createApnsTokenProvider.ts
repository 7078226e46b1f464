import { MINUTE_MS, SECOND_MS } from '@nearlight/common';
import { importPKCS8, SignJWT } from 'jose';

export interface ApnsCredentials {
  teamId: string;
  keyId: string;
  /** The contents of the .p8 file. */
  privateKey: string;
}

// APNs rejects a provider token older than 60 minutes, and one that is renewed within 20 minutes.
const TOKEN_REUSE_MS = 40 * MINUTE_MS;

async function signProviderToken({ teamId, keyId, privateKey }: ApnsCredentials, now: number): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setIssuedAt(Math.floor(now / SECOND_MS))
    .sign(await importPKCS8(privateKey, 'ES256'));
}

export function createApnsTokenProvider(credentials: ApnsCredentials) {
  let cached: { token: Promise<string>; issuedAt: number } | null = null;

  return {
    getToken(): Promise<string> {
      const now = Date.now();
      if (cached === null || now - cached.issuedAt >= TOKEN_REUSE_MS) {
        cached = { token: signProviderToken(credentials, now), issuedAt: now };
      }
      return cached.token;
    },
    invalidateToken(): void {
      cached = null;
    },
  };
}
