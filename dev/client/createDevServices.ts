import { createFirebase } from '@nearlight/client/src/core/firebase';
import { deviceDateTimePicker } from '@nearlight/client/src/services/chat/deviceDateTimePicker';
import { deviceFileSystem } from '@nearlight/client/src/services/media/deviceFileSystem';
import { functionsMediaStore } from '@nearlight/client/src/services/media/functionsMediaStore';
import type { Services } from '@nearlight/client/src/services/services';
import { browserLocalPersistence, connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator, type FirestoreSettings } from 'firebase/firestore';
import { Platform } from 'react-native';
import { DEMO_CITY_CENTRE, getFunctionsUrl, PORTS, PROJECT_ID } from '../devApi';
import { browserDateTimePicker } from './browserDateTimePicker';
import { browserFileSystem } from './browserFileSystem';
import { createFakeAgeSignal } from './FakeAgeSignal';
import { createFakeBilling } from './FakeBilling';
import { createFakeDepthScanner } from './FakeDepthScanner';
import { createFakeLocationSource } from './FakeLocationSource';
import { createFakePasskeyClient } from './FakePasskeyClient';
import { createFakePush } from './FakePush';
import { createFakeSelfieCamera } from './FakeSelfieCamera';

/** The fakes of device and store services, shared by the dev entry and the phone tests. */
export function createFakes() {
  return {
    ageSignal: createFakeAgeSignal(),
    billing: createFakeBilling(),
    dateTimePicker: Platform.OS === 'web' ? browserDateTimePicker : deviceDateTimePicker,
    fileSystem: Platform.OS === 'web' ? browserFileSystem : deviceFileSystem,
    locationSource: createFakeLocationSource(DEMO_CITY_CENTRE),
    push: createFakePush(),
    selfieCamera: createFakeSelfieCamera(),
    depthScanner: createFakeDepthScanner(),
    passkeyClient: createFakePasskeyClient(),
  };
}

export type Fakes = ReturnType<typeof createFakes>;

export function connectToEmulators(
  host: string,
  ports: Pick<typeof PORTS, 'auth' | 'firestore' | 'functions'> = PORTS,
  firestoreSettings?: FirestoreSettings,
): Pick<Services, 'config' | 'auth' | 'firestore' | 'mediaStore'> {
  const config = {
    firebase: { apiKey: 'demo-api-key', projectId: PROJECT_ID },
    functionsUrl: getFunctionsUrl(host, ports.functions),
    appStoreId: '1000000000',
    operatorName: 'Nearlight Demo Ltd',
    supportEmail: 'support@nearlight.example',
  };
  // A browser has no Keychain.
  const persistence = Platform.OS === 'web' ? browserLocalPersistence : undefined;
  const { auth, firestore } = createFirebase(config.firebase, persistence, firestoreSettings);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  return { config, auth, firestore, mediaStore: functionsMediaStore };
}
