import type { PasskeyConfig } from './passkeyConfig';

/** Returns the file by which iOS or Android learns that the app may use the domain's passkeys. */
export function getDomainAssociationFile(config: PasskeyConfig, requestPath: string): object | undefined {
  if (requestPath === '/.well-known/apple-app-site-association') {
    return { webcredentials: { apps: [config.appleAppId] } };
  }
  if (requestPath === '/.well-known/assetlinks.json') {
    const target = {
      namespace: 'android_app',
      package_name: config.androidPackageName,
      sha256_cert_fingerprints: config.androidFingerprints,
    };
    const relation = ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'];
    return [{ relation, target }];
  }
  return undefined;
}
