import { Stack } from '../navigation/navigators';
import { VerificationCaptureScreen } from '../screens/verification/VerificationCaptureScreen';
import { VerificationScreen } from '../screens/verification/VerificationScreen';
import { subscribeToVerification } from '../services/verification/verificationFlow';
import type { Area } from './area';

export const verificationArea: Area = {
  screens: {
    active: (
      <>
        <Stack.Screen name="Verification" component={VerificationScreen} />
        <Stack.Screen
          name="VerificationCapture"
          component={VerificationCaptureScreen}
          options={{ animation: 'fade' }}
        />
      </>
    ),
  },
  startListeners: subscribeToVerification,
};
