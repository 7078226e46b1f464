import { createFirebaseServices } from '@nearlight/admin/src/services/firebase';
import type { Services } from '@nearlight/admin/src/services/services';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { LOOPBACK_HOST, PORTS } from '../devApi';
import { DEV_WEB_CONFIG } from './devWebConfig';

export function createDevServices(): Services {
  const services = createFirebaseServices(DEV_WEB_CONFIG);
  connectAuthEmulator(services.auth, `http://${LOOPBACK_HOST}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(services.firestore, LOOPBACK_HOST, PORTS.firestore);
  return services;
}
