import { setBackend, type Backend } from '../core/backend';
import type { AgeSignal } from './account/AgeSignal';
import type { PasskeyClient } from './auth/PasskeyClient';
import type { Billing } from './billing/Billing';
import type { DateTimePicker } from './chat/DateTimePicker';
import type { FileSystem } from './media/FileSystem';
import type { MediaStore } from './media/MediaStore';
import type { Push } from './notifications/Push';
import type { LocationSource } from './pulse/LocationSource';
import type { DepthScanner } from './verification/DepthScanner';
import type { SelfieCamera } from './verification/SelfieCamera';

/** Everything that an entry point hands to createApp. */
export interface Services extends Backend {
  ageSignal: AgeSignal;
  /** Null in a build that cannot reach an app store. */
  billing: Billing | null;
  dateTimePicker: DateTimePicker;
  fileSystem: FileSystem;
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
  setBackend(services);
}

export function getServices(): Services {
  if (!currentServices) throw new Error('getServices was called before createApp.');
  return currentServices;
}
