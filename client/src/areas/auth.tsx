import { PasskeyOfferSheet } from '../components/auth/PasskeyOfferSheet';
import { Stack } from '../navigation/navigators';
import { PasskeysScreen } from '../screens/auth/PasskeysScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInEmailScreen } from '../screens/auth/SignInEmailScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import type { Area } from './area';

export const authArea: Area = {
  screens: {
    signedOut: (
      <>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      </>
    ),
    active: <Stack.Screen name="Passkeys" component={PasskeysScreen} />,
  },
  overlay: <PasskeyOfferSheet />,
};
