import type { ExpoConfig } from 'expo/config';
import { existsSync } from 'node:fs';
import { version } from './package.json';

const APP_ID = 'app.nearlight';
/** Both stores reject an upload whose build number they have seen, so each upload raises it. */
const BUILD_NUMBER = 3;
// The tokens heroTop and heroCore. Expo loads this file without a bundler, so it cannot import them.
const HERO_COLOR = '#241A40';
const PRIMARY_COLOR = '#7D5BA6';
// These resolve from client/ and from any sibling project that extends this config.
const ASSET_DIRECTORY = '../client/assets';
const PLUGIN_DIRECTORY = '../client/plugins';

const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Nearlight shows people near you. Your exact location never leaves your phone, and others see only a rough distance.',
    NSCameraUsageDescription:
      'The camera takes the selfie that verifies you are real. It is checked once and then deleted.',
    NSMicrophoneUsageDescription: 'The microphone records the voice messages that you send in a chat.',
    NSPhotoLibraryUsageDescription: 'Choose an image to send in a chat. Its location data is removed first.',
    NSFaceIDUsageDescription: 'Face ID confirms that it’s you when you sign in with a passkey.',
    NSMotionUsageDescription: 'Nearlight does not read your motion or fitness data, and never asks for it.',
  },
  de: {
    NSLocationWhenInUseUsageDescription:
      'Nearlight zeigt dir Menschen in deiner Nähe. Dein genauer Standort bleibt auf deinem Handy, andere sehen nur eine grobe Entfernung.',
    NSCameraUsageDescription:
      'Die Kamera nimmt das Selfie auf, das zeigt, dass du echt bist. Es wird einmal geprüft und dann gelöscht.',
    NSMicrophoneUsageDescription: 'Das Mikrofon nimmt die Sprachnachrichten auf, die du im Chat sendest.',
    NSPhotoLibraryUsageDescription: 'Wähle ein Bild für den Chat. Standortdaten werden vorher entfernt.',
    NSFaceIDUsageDescription: 'Face ID bestätigt, dass du es bist, wenn du dich mit einem Passkey anmeldest.',
    NSMotionUsageDescription: 'Nearlight liest deine Bewegungs- und Fitnessdaten nicht und fragt nie danach.',
  },
};

const cameraPermission = PERMISSION_TEXTS.en.NSCameraUsageDescription;
const microphonePermission = PERMISSION_TEXTS.en.NSMicrophoneUsageDescription;

/** What the release and the development build share. */
export const baseConfig: ExpoConfig = {
  name: 'Nearlight',
  slug: 'nearlight',
  scheme: 'nearlight',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: `${ASSET_DIRECTORY}/icon.png`,
  locales: { en: { ios: PERMISSION_TEXTS.en }, de: { ios: PERMISSION_TEXTS.de } },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    entitlements: { 'com.apple.developer.declared-age-range': true },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    // Saved chats and profiles stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${ASSET_DIRECTORY}/adaptive-icon-foreground.png`,
      backgroundImage: `${ASSET_DIRECTORY}/adaptive-icon-background.png`,
      monochromeImage: `${ASSET_DIRECTORY}/adaptive-icon-monochrome.png`,
    },
    blockedPermissions: [
      // expo-location declares it. A grid cell needs only the approximate position.
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // NetInfo needs it only for the details of a Wi-Fi network.
      'android.permission.ACCESS_WIFI_STATE',
      // expo-notifications needs it only for scheduled notifications.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
  },
  plugins: [
    // An app built with Xcode 27 does not launch without the scene life cycle. Expo SDK 58 adopts it by default.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: `${ASSET_DIRECTORY}/splash-icon.png`, imageWidth: 200, backgroundColor: HERO_COLOR },
    ],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    // react-native-passkeys uses LocalAuthentication, and has no plugin of its own for the purpose text.
    ['expo-secure-store', { faceIDPermission: PERMISSION_TEXTS.en.NSFaceIDUsageDescription }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never requested. expo-location links Core Motion, so App Store Connect rejects a build without this text.
        motionUsagePermission: PERMISSION_TEXTS.en.NSMotionUsageDescription,
      },
    ],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    [
      'expo-image-picker',
      { photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription, cameraPermission, microphonePermission },
    ],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false, enableBackgroundRecording: false }],
    ['expo-notifications', { icon: `${ASSET_DIRECTORY}/notification-icon.png`, color: PRIMARY_COLOR }],
    `${PLUGIN_DIRECTORY}/withAndroidTheme`,
  ],
};

// FCM issues no push token without it. `expo export` does not need it, and warns about a path that does not exist.
const googleServicesFile = existsSync(`${__dirname}/google-services.json`) ? './google-services.json' : undefined;

const releaseConfig: ExpoConfig = {
  ...baseConfig,
  ios: { ...baseConfig.ios, associatedDomains: [`webcredentials:${process.env.EXPO_PUBLIC_PASSKEY_DOMAIN}`] },
  android: { ...baseConfig.android, googleServicesFile },
  plugins: [
    ...(baseConfig.plugins ?? []),
    `${PLUGIN_DIRECTORY}/withoutDevClient`,
    `${PLUGIN_DIRECTORY}/withReleaseCheck`,
  ],
};

export default releaseConfig;
