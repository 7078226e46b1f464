import { registerRootComponent } from 'expo';
import * as passkeys from 'react-native-passkeys';
import { createApp } from './src/createApp';
import { createDevicePasskeyClient } from './src/services/auth/createDevicePasskeyClient';
import { deviceBilling } from './src/services/billing/deviceBilling';
import { readConfig } from './src/services/config';
import { createFirebase } from './src/services/firebase';
import { deviceLocationSource } from './src/services/location/deviceLocationSource';
import { functionsMediaStore } from './src/services/media/functionsMediaStore';
import { expoPush } from './src/services/push/expoPush';
import { deviceDepthScanner } from './src/services/verification/deviceDepthScanner';
import { deviceSelfieCamera } from './src/services/verification/deviceSelfieCamera';

const config = readConfig();

registerRootComponent(
  createApp({
    config,
    ...createFirebase(config.firebase),
    billing: deviceBilling,
    locationSource: deviceLocationSource,
    mediaStore: functionsMediaStore,
    push: expoPush,
    selfieCamera: deviceSelfieCamera,
    depthScanner: deviceDepthScanner,
    passkeyClient: createDevicePasskeyClient(passkeys),
  }),
);
