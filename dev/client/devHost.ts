import Constants from 'expo-constants';
import { LOOPBACK_HOST } from '../devApi';

/** The computer that runs `npm run dev`, as this device reaches it: the host that served the bundle. */
export const DEV_HOST = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location?.hostname ?? LOOPBACK_HOST;
