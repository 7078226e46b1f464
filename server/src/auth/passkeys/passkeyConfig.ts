import * as z from 'zod';
import { readEnvironment } from '../../core/environment';

export interface PasskeyConfig {
  /** The domain that passkeys are bound to. Changing it invalidates every passkey. */
  relyingPartyId: string;
  allowedOrigins: string[];
  /** The team id and the bundle id, joined by a dot. */
  appleAppId: string;
  androidPackageName: string;
  androidFingerprints: string[];
}

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'Expected a SHA-256 fingerprint as 32 colon-separated hex bytes.');

const environmentSchema = z.object({
  PASSKEY_DOMAIN: z.hostname().toLowerCase(),
  APNS_TEAM_ID: z.string().length(10),
  APP_STORE_BUNDLE_ID: z.string().min(1),
  GOOGLE_PLAY_PACKAGE_NAME: z.string().min(1),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(fingerprintSchema)),
});

/** An Android app's origin names its signing certificate. An iOS app's origin is the associated domain. */
function getAndroidOrigin(fingerprint: string): string {
  return `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;
}

export function readPasskeyConfig(): PasskeyConfig {
  const environment = readEnvironment(environmentSchema);
  const androidFingerprints = environment.ANDROID_CERTIFICATE_FINGERPRINTS;
  return {
    relyingPartyId: environment.PASSKEY_DOMAIN,
    allowedOrigins: [`https://${environment.PASSKEY_DOMAIN}`, ...androidFingerprints.map(getAndroidOrigin)],
    appleAppId: `${environment.APNS_TEAM_ID}.${environment.APP_STORE_BUNDLE_ID}`,
    androidPackageName: environment.GOOGLE_PLAY_PACKAGE_NAME,
    androidFingerprints,
  };
}
