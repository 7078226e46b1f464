import { areas } from '../areas';
import { startClock } from '../hooks/useNow';
import { startDeviceListeners, subscribeToResume } from '../stores/deviceStore';
import { applyLanguage } from '../stores/languageStore';
import { hideToast } from '../stores/toastStore';
import { startPush } from './push/startPush';
import { startSession } from './session';
import { combineSubscriptions, type Unsubscribe } from './subscriptions';

function startAreaListeners(userId: string): Unsubscribe {
  return combineSubscriptions(Object.values(areas).map((area) => area.startListeners?.(userId)));
}

/** Starts everything that runs outside React. The result stops it, and leaves the saved state on the device. */
export function startApp(): Unsubscribe {
  return combineSubscriptions([
    startDeviceListeners(),
    startClock(),
    // Android keeps the process alive when the device's language changes.
    subscribeToResume(() => void applyLanguage()),
    startPush(),
    startSession(startAreaListeners),
    hideToast,
  ]);
}
