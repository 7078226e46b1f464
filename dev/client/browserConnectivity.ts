import { Platform } from 'react-native';

// A computer without a network reports that it is offline, although it reaches the emulators on loopback. So the
// browser preview starts online, and then follows the online and offline events.
if (Platform.OS === 'web') {
  let isOnline = true;
  window.addEventListener('online', () => (isOnline = true));
  window.addEventListener('offline', () => (isOnline = false));
  // NetInfo uses those events only where navigator.connection is undefined.
  Object.defineProperties(navigator, { onLine: { get: () => isOnline }, connection: { value: undefined } });
}
