import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.nearlight';
// The tokens heroTop and heroCore. Expo loads this file without a bundler, so it cannot import them.
const HERO_COLOR = '#241A40';
const PRIMARY_COLOR = '#7D5BA6';
// Resolves from client/ and from any sibling project that extends this config.
const ASSET_DIRECTORY = '../client/assets';

const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Nearlight shows people near you. Your exact location never leaves your phone, and others see only a rough distance.',
    NSCameraUsageDescription:
      'The camera takes the selfie that verifies you are real. It is checked once and then deleted.',
    NSMicrophoneUsageDescription: 'The microphone records the voice messages that you send in a chat.',
    NSPhotoLibraryUsageDescription: 'Choose an image to send in a chat. Its location data is removed first.',
    NSMotionUsageDescription: 'Nearlight does not read your motion or fitness data, and never asks for it.',
  },
  de: {
    NSLocationWhenInUseUsageDescription:
      'Nearlight zeigt dir Menschen in deiner Nähe. Dein genauer Standort bleibt auf deinem Handy, andere sehen nur eine grobe Entfernung.',
    NSCameraUsageDescription:
      'Die Kamera nimmt das Selfie auf, das zeigt, dass du echt bist. Es wird einmal geprüft und dann gelöscht.',
    NSMicrophoneUsageDescription: 'Das Mikrofon nimmt die Sprachnachrichten auf, die du im Chat sendest.',
    NSPhotoLibraryUsageDescription: 'Wähle ein Bild für den Chat. Standortdaten werden vorher entfernt.',
    NSMotionUsageDescription: 'Nearlight liest deine Bewegungs- und Fitnessdaten nicht und fragt nie danach.',
  },
};

const passkeyDomain = process.env.EXPO_PUBLIC_PASSKEY_DOMAIN;
const cameraPermission = PERMISSION_TEXTS.en.NSCameraUsageDescription;
const microphonePermission = PERMISSION_TEXTS.en.NSMicrophoneUsageDescription;

const config: ExpoConfig = {
  name: 'Nearlight',
  slug: 'nearlight',
  scheme: 'nearlight',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${ASSET_DIRECTORY}/icon.png`,
  locales: { en: { ios: PERMISSION_TEXTS.en }, de: { ios: PERMISSION_TEXTS.de } },
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: passkeyDomain ? [`webcredentials:${passkeyDomain}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // Google Play refuses an upload whose versionCode it has seen, so each release raises it.
    versionCode: 2,
    // FCM issues no push token without it.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // Saved chats and profiles stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${ASSET_DIRECTORY}/adaptive-icon-foreground.png`,
      backgroundImage: `${ASSET_DIRECTORY}/adaptive-icon-background.png`,
      monochromeImage: `${ASSET_DIRECTORY}/adaptive-icon-monochrome.png`,
    },
    blockedPermissions: [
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
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never requested. expo-location links Core Motion, so App Store Connect refuses a build without this text.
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
  ],
};

export default config;
