import { screen } from '@testing-library/react-native';
import { renderEntry } from './test/renderEntry';

// The library throws on import without its native module.
jest.mock('react-native-passkeys', () => ({ isSupported: () => true }));
// jest-expo poses as Expo Go, and its generated notifications module returns malformed values.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  addPushTokenListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
}));

// jest-expo has no mock of these two Android modules.
Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
  ExpoNotificationChannelGroupManager: {},
});

it('boots the production entry to the Welcome screen', async () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_APP_STORE_ID: '1000000000',
    EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-production-entry',
    EXPO_PUBLIC_FUNCTIONS_URL: 'https://functions.nearlight.example',
    EXPO_PUBLIC_OPERATOR_NAME: 'Nearlight Test Ltd',
    EXPO_PUBLIC_PASSKEY_DOMAIN: 'nearlight.example',
    EXPO_PUBLIC_SUPPORT_EMAIL: 'support@nearlight.example',
  });

  renderEntry(() => jest.requireActual('./index'));

  expect(await screen.findByRole('button', { name: 'Continue with e-mail' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in with a passkey' })).toBeOnTheScreen();
});
