import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { PasskeyClient } from './auth/PasskeyClient';
import type { Billing } from './billing/Billing';
import type { Config } from './config';
import type { LocationSource } from './location/LocationSource';
import type { MediaStore } from './media/MediaStore';
import type { Push } from './push/Push';
import type { DepthScanner } from './verification/DepthScanner';
import type { SelfieCamera } from './verification/SelfieCamera';

/** Everything that an entry point hands to createApp. */
export interface Services {
  config: Config;
  auth: Auth;
  firestore: Firestore;
  /** Null in a build that cannot reach an app store. */
  billing: Billing | null;
  locationSource: LocationSource;
  mediaStore: MediaStore;
  push: Push;
  selfieCamera: SelfieCamera;
  depthScanner: DepthScanner;
  passkeyClient: PasskeyClient;
}

let currentServices: Services | null = null;

export function setServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  if (!currentServices) throw new Error('getServices was called before createApp.');
  return currentServices;
}
