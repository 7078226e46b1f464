import { registerRootComponent } from 'expo';
import * as ageRange from 'expo-age-range';
import * as passkeys from 'react-native-passkeys';
import { readConfig } from './src/core/config';
import { createFirebase } from './src/core/firebase';
import { createApp } from './src/createApp';
import { createDeviceAgeSignal } from './src/services/account/createDeviceAgeSignal';
import { createDevicePasskeyClient } from './src/services/auth/createDevicePasskeyClient';
import { deviceBilling } from './src/services/billing/deviceBilling';
import { deviceDateTimePicker } from './src/services/chat/deviceDateTimePicker';
import { deviceFileSystem } from './src/services/media/deviceFileSystem';
import { functionsMediaStore } from './src/services/media/functionsMediaStore';
import { expoPush } from './src/services/notifications/expoPush';
import { deviceLocationSource } from './src/services/pulse/deviceLocationSource';
import { deviceDepthScanner } from './src/services/verification/deviceDepthScanner';
import { deviceSelfieCamera } from './src/services/verification/deviceSelfieCamera';

const config = readConfig();

registerRootComponent(
  createApp({
    config,
    ...createFirebase(config.firebase),
    ageSignal: createDeviceAgeSignal(ageRange),
    billing: deviceBilling,
    dateTimePicker: deviceDateTimePicker,
    fileSystem: deviceFileSystem,
    locationSource: deviceLocationSource,
    mediaStore: functionsMediaStore,
    push: expoPush,
    selfieCamera: deviceSelfieCamera,
    depthScanner: deviceDepthScanner,
    passkeyClient: createDevicePasskeyClient(passkeys),
  }),
);
