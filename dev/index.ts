import '@expo/metro-runtime';
import './client/browserConnectivity';
import './client/browserScreenLayout';
import './client/browserShareSheet';
import { createApp } from '@nearlight/client/src/createApp';
import { registerRootComponent } from 'expo';
import { exposeAutomationHandle } from './client/automationHandle';
import { createDevRoot } from './client/createDevRoot';
import { connectToEmulators, createFakes } from './client/createDevServices';
import { DEV_HOST } from './client/devHost';
import { persistPushPermission } from './client/persistPushPermission';
import { createSelectedLocationSource } from './client/selectedLocationSource';
import { createSelectedVerificationDevices } from './client/selectedVerificationDevices';
import { createSelectedPasskeyClient } from './client/selectedPasskeyClient';

const fakes = createFakes();

const App = createApp({
  ...connectToEmulators(DEV_HOST),
  ...fakes,
  locationSource: createSelectedLocationSource(fakes.locationSource),
  ...createSelectedVerificationDevices(fakes),
  passkeyClient: createSelectedPasskeyClient(fakes.passkeyClient),
});

void persistPushPermission(fakes.push);
exposeAutomationHandle(fakes);
registerRootComponent(createDevRoot(App, fakes));
