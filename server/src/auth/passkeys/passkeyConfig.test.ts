import { getDomainAssociationFile } from './domainAssociation';
import { readPasskeyConfig } from './passkeyConfig';

const FINGERPRINT = Array(32).fill('FB').join(':');

beforeEach(() => {
  Object.assign(process.env, {
    PASSKEY_DOMAIN: 'nearlight.example',
    APNS_TEAM_ID: 'TEAM123456',
    APP_STORE_BUNDLE_ID: 'app.nearlight',
    GOOGLE_PLAY_PACKAGE_NAME: 'app.nearlight',
    ANDROID_CERTIFICATE_FINGERPRINTS: ` ${FINGERPRINT.toLowerCase()}`,
  });
});

it('allows the origins of the iOS app and of each Android certificate', () => {
  expect(readPasskeyConfig().allowedOrigins).toEqual([
    'https://nearlight.example',
    `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`,
  ]);
});

it('names the variable of a malformed fingerprint', () => {
  process.env.ANDROID_CERTIFICATE_FINGERPRINTS = 'AB:CD';
  expect(readPasskeyConfig).toThrow('ANDROID_CERTIFICATE_FINGERPRINTS');
});

it('associates the iOS app with the domain', () => {
  expect(getDomainAssociationFile(readPasskeyConfig(), '/.well-known/apple-app-site-association')).toEqual({
    webcredentials: { apps: ['TEAM123456.app.nearlight'] },
  });
});

it('associates the Android app with the domain', () => {
  expect(getDomainAssociationFile(readPasskeyConfig(), '/.well-known/assetlinks.json')).toEqual([
    {
      relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
      target: { namespace: 'android_app', package_name: 'app.nearlight', sha256_cert_fingerprints: [FINGERPRINT] },
    },
  ]);
});
