import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

// Jest's module loader cannot run the require hook of tsx.
jest.mock('tsx/cjs/api', () => ({ require: () => jest.requireActual('../client/src/core/config') }));
const withReleaseCheck = jest.requireActual('../client/plugins/withReleaseCheck');

const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };

/** Returns the config with the native files that `expo prebuild` would generate for `workspace`, and writes none. */
async function introspectProject(workspace: string) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type=introspect', '--json'],
    { cwd: path.resolve(__dirname, '..', workspace), env: { ...process.env, ...EXPO_ENVIRONMENT } },
  );
  return JSON.parse(stdout);
}

describe.each([
  ['client', 'app.nearlight', ['nearlight']],
  ['dev', 'app.nearlight.dev', ['nearlight-dev', 'exp+nearlight-dev']],
])('the native projects of %s/', (workspace, expectedAppId, expectedSchemes) => {
  let config;
  let nativeFiles;

  beforeAll(async () => {
    config = await introspectProject(workspace);
    nativeFiles = config._internal.modResults;
  });

  it(`have the app id ${expectedAppId}`, () => {
    expect([config.ios.bundleIdentifier, config.android.package]).toEqual([expectedAppId, expectedAppId]);
  });

  it(`open the URL schemes ${expectedSchemes}`, () => {
    const schemes = nativeFiles.ios.infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes);

    expect(schemes.filter((scheme) => scheme !== expectedAppId)).toEqual(expectedSchemes);
  });

  it('share one build number', () => {
    expect(nativeFiles.ios.infoPlist.CFBundleVersion).toBe(String(config.android.versionCode));
  });

  it('request only the documented Android permissions', () => {
    const names = nativeFiles.android.manifest.manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  it('remove the fine location permission that expo-location declares', () => {
    expect(nativeFiles.android.manifest.manifest['uses-permission']).toContainEqual({
      $: { 'android:name': 'android.permission.ACCESS_FINE_LOCATION', 'tools:node': 'remove' },
    });
  });

  it('turn useBoundsForWidth off in the Android theme', () => {
    const theme = nativeFiles.android.styles.resources.style.find(
      ({ $: attributes }) => attributes.name === 'AppTheme',
    );

    expect(theme.item).toContainEqual({ $: { name: 'android:useBoundsForWidth' }, _: 'false' });
  });

  it('have the Face ID purpose text', () => {
    expect(nativeFiles.ios.infoPlist.NSFaceIDUsageDescription).toMatch(/passkey/);
  });

  it('have the age range entitlement', () => {
    expect(nativeFiles.ios.entitlements['com.apple.developer.declared-age-range']).toBe(true);
  });
});

describe('the release check', () => {
  let projectRoot: string;

  function runCheck(platform: 'ios' | 'android') {
    const config = withReleaseCheck({});
    return config.mods[platform].dangerous({ ...config, modRequest: { projectRoot } });
  }

  function writeGoogleServicesFile(projectId: string) {
    writeFileSync(
      path.join(projectRoot, 'google-services.json'),
      JSON.stringify({ project_info: { project_id: projectId } }),
    );
  }

  beforeEach(() => {
    projectRoot = mkdtempSync(path.join(tmpdir(), 'nearlight-release-'));
    Object.assign(process.env, {
      EXPO_PUBLIC_APP_STORE_ID: '1000000000',
      EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
      EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-release',
      EXPO_PUBLIC_FUNCTIONS_URL: 'https://functions.nearlight.example',
      EXPO_PUBLIC_OPERATOR_NAME: 'Nearlight Test Ltd',
      EXPO_PUBLIC_PASSKEY_DOMAIN: 'nearlight.example',
      EXPO_PUBLIC_SUPPORT_EMAIL: 'support@nearlight.example',
    });
  });
  afterEach(() => rmSync(projectRoot, { recursive: true }));

  it('passes a complete configuration', async () => {
    writeGoogleServicesFile('demo-release');

    await expect(runCheck('android')).resolves.toBeDefined();
  });

  it.each(['ios', 'android'] as const)('names a missing setting on %s', async (platform) => {
    delete process.env.EXPO_PUBLIC_PASSKEY_DOMAIN;

    await expect(runCheck(platform)).rejects.toThrow('EXPO_PUBLIC_PASSKEY_DOMAIN');
  });

  it('fails without google-services.json', async () => {
    await expect(runCheck('android')).rejects.toThrow('google-services.json is missing');
  });

  it('fails on the google-services.json of another project', async () => {
    writeGoogleServicesFile('demo-other');

    await expect(runCheck('android')).rejects.toThrow('project_id=demo-other');
  });
});
